import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip, showToast} from '../../../components/ui';
import {replaceValues} from '../draftChanges';
import type {Question} from '../questions';
import {useRunnerActions} from '../RunnerContext';

interface Props {
  questions: Question[];
}

export function PassRemainingButton({questions}: Props): ReactElement | null {
  const {t} = useTranslation();
  const {saveChange} = useRunnerActions();
  const checks = questions.filter(({field}) => field.type === 'passFail');
  // A question with a note or a photo has caught someone's eye, so it needs their own answer.
  const keys = checks
    .filter(
      item => item.value === null && !item.note && item.photos.length === 0,
    )
    .map(item => item.key);

  function passRemaining(): void {
    saveChange(replaceValues(keys, null, 'pass'));
    showToast({
      message: t('runner.passedRemaining', {count: keys.length}),
      onUndo: () => saveChange(replaceValues(keys, 'pass', null)),
    });
  }

  return checks.length > 0 ? (
    <Chip
      icon="checkCheck"
      label={t('runner.passRemaining')}
      isDisabled={keys.length === 0}
      onPress={passRemaining}
    />
  ) : null;
}
