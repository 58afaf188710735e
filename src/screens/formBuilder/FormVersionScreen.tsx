import {type ReactElement, useState} from 'react';
import {
  Button,
  ChipTabs,
  List,
  Screen,
  ScreenHeader,
} from '../../components/ui';
import {observeFormVersions} from '../../database/forms/queries';
import {listDefinitionChanges} from '../../forms/editing/changes';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import type {RootScreenProps} from '../../navigation/routes';
import {selectEditor} from '../../redux/formEditor/selectors';
import {useAppSelector} from '../../redux/hooks';
import {ChangeRow, getChangeKey} from './components/ChangeRow';
import {LoadingScreen} from './components/LoadingScreen';
import {StepOutline} from './components/StepOutline';
import {TryItButton} from './components/TryItButton';
import {getFormName, useWording} from './descriptions';
import {useEditWithUndo} from './editor/hooks';

const VIEWS = ['questions', 'changes'] as const;

export function FormVersionScreen({
  route,
  navigation,
}: RootScreenProps<'FormVersion'>): ReactElement {
  const wording = useWording();
  const {t} = wording;
  const {version} = route.params;
  const editWithUndo = useEditWithUndo();
  const formId = useAppSelector(state => selectEditor(state).draft.id);
  const versions = useLiveQuery(observeFormVersions, formId);
  const [view, setView] = useState<(typeof VIEWS)[number]>('questions');
  const definition = versions?.find(row => row.version === version)?.record
    .definition;
  const previousDefinition = versions?.find(row => row.version < version)
    ?.record.definition;
  if (!definition) {
    return <LoadingScreen />;
  }

  const restoreVersion = (): void => {
    editWithUndo(
      {kind: 'replaceDefinition', definition},
      t('formBuilder.versions.restored', {version}),
    );
    navigation.popTo('FormEditor', {formId});
  };

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('formBuilder.version', {version})}
          subtitle={getFormName(wording, definition)}
        />
      }
      footer={
        <>
          <TryItButton getDefinition={() => definition} />
          <Button
            isFlexible
            label={t('formBuilder.versions.restore')}
            onPress={restoreVersion}
          />
        </>
      }>
      <List
        items={
          view === 'changes' && previousDefinition
            ? listDefinitionChanges(previousDefinition, definition)
            : []
        }
        keyExtractor={getChangeKey}
        renderItem={({item}) => <ChangeRow change={item} />}
        header={
          <>
            {previousDefinition && (
              <ChipTabs
                label={t('formBuilder.view')}
                options={VIEWS.map(value => ({
                  value,
                  label: t(`formBuilder.versions.${value}`),
                }))}
                value={view}
                onChange={setView}
              />
            )}
            {view === 'questions' && <StepOutline definition={definition} />}
          </>
        }
      />
    </Screen>
  );
}
