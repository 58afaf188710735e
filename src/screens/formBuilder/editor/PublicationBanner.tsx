import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, showToast} from '../../../components/ui';
import {hasVersionConflict} from '../../../database/formDrafts/queries';
import {saveRebasedFormDraft} from '../../../database/formDrafts/writes';
import {mergeDefinitions} from '../../../forms/editing/merge';
import {useExclusiveAction} from '../../../hooks/useExclusiveAction';
import {
  selectEditor,
  selectPublication,
} from '../../../redux/formEditor/selectors';
import {draftRebased} from '../../../redux/formEditor/slice';
import {useAppSelector, useAppStore} from '../../../redux/hooks';
import {useSession} from '../../../session/hooks';
import type {FormVersionRecord} from '../../../types';

/** Says why the draft cannot be published yet, and offers the merge that ends a conflict. */
export function PublicationBanner(): ReactElement | null {
  const {t} = useTranslation();
  const session = useSession();
  const store = useAppStore();
  const publication = useAppSelector(selectPublication);
  const {baseVersion, currentVersion, refusalCode, isWaiting} = publication;

  const mergeVersion = useExclusiveAction(
    async ({version, definition: remote}: FormVersionRecord) => {
      const {draft} = selectEditor(store.getState());
      const base = baseVersion?.definition ?? {...remote, steps: []};
      const definition = mergeDefinitions({
        base,
        local: draft.definition,
        remote,
      });
      const rebasedDraft = {
        ...draft,
        baseVersion: version,
        queuedVersionId: null,
        definition,
      };
      await saveRebasedFormDraft(session, rebasedDraft);
      store.dispatch(draftRebased(rebasedDraft));
      showToast({message: t('formBuilder.conflict.combined')});
    },
  );

  if (isWaiting) {
    return (
      <Banner
        tone="amber"
        icon="cloudUpload"
        message={t('formBuilder.publish.waiting')}
      />
    );
  }
  if (currentVersion && hasVersionConflict(publication)) {
    return (
      <Banner
        tone="amber"
        icon="users"
        title={t('formBuilder.conflict.title', {
          version: currentVersion.version,
        })}
        message={t('formBuilder.conflict.message')}
        action={{
          label: t('formBuilder.conflict.combine'),
          onPress: () => mergeVersion(currentVersion),
        }}
      />
    );
  }
  return (
    refusalCode && (
      <Banner
        tone="red"
        title={t('formBuilder.forms.refused')}
        message={t(`errors.${refusalCode}`)}
      />
    )
  );
}
