import {type ReactElement, useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner, DiscardGuard} from '../../../components/ui';
import {saveFormDraft} from '../../../database/formDrafts/writes';
import {
  selectDefinition,
  selectEditor,
} from '../../../redux/formEditor/selectors';
import {useAppStore} from '../../../redux/hooks';
import {useSession} from '../../../session/hooks';
import {spacing} from '../../../theme';

/** Saves the draft on every change, and says so when that fails. */
export function DraftAutosave(): ReactElement {
  const {t} = useTranslation();
  const session = useSession();
  const store = useAppStore();
  const [hasFailed, setHasFailed] = useState(false);

  const saveDraft = useCallback(() => {
    saveFormDraft(session, selectEditor(store.getState()).draft).then(
      () => setHasFailed(false),
      () => setHasFailed(true),
    );
  }, [session, store]);

  useEffect(() => {
    let savedDefinition = selectDefinition(store.getState());
    return store.subscribe(() => {
      const definition = selectDefinition(store.getState());
      if (definition !== savedDefinition) {
        savedDefinition = definition;
        saveDraft();
      }
    });
  }, [store, saveDraft]);

  return (
    <>
      {hasFailed && (
        <View style={styles.banner}>
          <Banner
            tone="red"
            message={t('formBuilder.editor.notSaved')}
            action={{label: t('common.retry'), onPress: saveDraft}}
          />
        </View>
      )}
      <DiscardGuard hasUnsavedChanges={hasFailed} />
    </>
  );
}

const styles = StyleSheet.create({
  banner: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
});
