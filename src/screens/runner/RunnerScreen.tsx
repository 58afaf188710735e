import {type ReactElement, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {MissingRecordScreen} from '../../components/lists/MissingRecordScreen';
import {useDraft} from '../../hooks/useDraft';
import {useRetainedValue} from '../../hooks/useRetainedValue';
import type {RootScreenProps} from '../../navigation/routes';
import {Runner} from './components/Runner';
import {useDraftSaving} from './hooks/useDraftSaving';
import type {LengthText} from './hooks/useLengthText';
import type {QuestionFocus} from './questions';
import {RunnerContext} from './RunnerContext';

export function RunnerScreen({route}: RootScreenProps<'Runner'>): ReactElement {
  const {draftId} = route.params;
  const {t} = useTranslation();
  const storedDraft = useDraft(draftId);
  // A submitted or discarded draft stays on screen while the runner slides away.
  const draft = useRetainedValue(storedDraft ?? undefined);
  const {saveChange, hasSaveFailed} = useDraftSaving(draftId);
  const [focus, setFocus] = useState<QuestionFocus | null>(null);
  const activeLengthRef = useRef<LengthText>(null);
  const actions = useMemo(
    () => ({draftId, saveChange, setFocus, activeLengthRef}),
    [draftId, saveChange],
  );

  if (draft) {
    return (
      <RunnerContext value={actions}>
        <Runner draft={draft} focus={focus} hasSaveFailed={hasSaveFailed} />
      </RunnerContext>
    );
  }
  return (
    <MissingRecordScreen
      title={t('runner.title')}
      isLoading={storedDraft === undefined}
    />
  );
}
