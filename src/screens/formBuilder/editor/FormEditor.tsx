import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useEffect, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import Sortable from 'react-native-sortables';
import {shallowEqual} from 'react-redux';
import {Button, Screen} from '../../../components/ui';
import {
  getNextVersion,
  observePublicationState,
} from '../../../database/formDrafts/queries';
import {useObservable} from '../../../hooks/useObservable';
import {
  selectDefinition,
  selectEditor,
  selectPublication,
} from '../../../redux/formEditor/selectors';
import {publicationChanged} from '../../../redux/formEditor/slice';
import {
  useAppDispatch,
  useAppSelector,
  useAppStore,
} from '../../../redux/hooks';
import {useSession} from '../../../session/hooks';
import {TryItButton} from '../components/TryItButton';
import {EditorSheets} from '../sheets/EditorSheets';
import {DraftAutosave} from './DraftAutosave';
import {EditorHeader} from './EditorHeader';
import {EditorToolbar} from './EditorToolbar';
import {usePublishBlocker} from './hooks';
import {StepList} from './StepList';

function EditorFooter(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const store = useAppStore();
  const version = getNextVersion(useAppSelector(selectPublication));
  const blockedReason = usePublishBlocker();
  return (
    <>
      <TryItButton getDefinition={() => selectDefinition(store.getState())} />
      <Button
        isFlexible
        isDisabled={blockedReason !== null}
        label={blockedReason ?? t('formBuilder.publish.open', {version})}
        onPress={() => navigation.navigate('PublishForm')}
      />
    </>
  );
}

/** Keeps the store's copy of the form's server state current. */
function usePublicationUpdates(): void {
  const {database} = useSession();
  const dispatch = useAppDispatch();
  const origin = useAppSelector(state => {
    const {id, baseVersion, queuedVersionId} = selectEditor(state).draft;
    return {id, baseVersion, queuedVersionId};
  }, shallowEqual);
  // A live query would pause under the editor's other screens, which read this copy.
  const publication = useObservable(
    useMemo(
      () => observePublicationState(database, origin),
      [database, origin],
    ),
  );
  useEffect(() => {
    if (publication) {
      dispatch(publicationChanged(publication));
    }
  }, [publication, dispatch]);
}

/** Each part selects its own state, so an edit renders only what it changed. */
export function FormEditor(): ReactElement {
  usePublicationUpdates();
  return (
    <Sortable.MultiZoneProvider>
      <Screen header={<EditorHeader />} footer={<EditorFooter />}>
        <EditorToolbar />
        <DraftAutosave />
        <StepList />
        <EditorSheets />
      </Screen>
    </Sortable.MultiZoneProvider>
  );
}
