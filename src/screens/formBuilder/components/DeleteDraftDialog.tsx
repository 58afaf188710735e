import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ConfirmDialog,
  type Disclosure,
  useActionAfterClose,
} from '../../../components/ui';
import {deleteFormDraft} from '../../../database/formDrafts/writes';
import {useExclusiveAction} from '../../../hooks/useExclusiveAction';
import {useSession} from '../../../session/hooks';

interface Props {
  formId: string;
  title: string;
  dialog: Disclosure;
  onDeleted?: () => void;
}

export function DeleteDraftDialog({
  formId,
  title,
  dialog,
  onDeleted,
}: Props): ReactElement {
  const {t} = useTranslation();
  const session = useSession();
  const {closeThenRun, runPendingAction} = useActionAfterClose(dialog.close);
  const deleteDraft = useExclusiveAction(async () => {
    await deleteFormDraft(session, formId);
    onDeleted?.();
  });
  return (
    <ConfirmDialog
      isVisible={dialog.isVisible}
      onClose={dialog.close}
      onClosed={runPendingAction}
      title={t('formBuilder.forms.deleteDraftTitle')}
      message={t('formBuilder.forms.deleteDraftMessage', {title})}
      confirmLabel={t('common.delete')}
      isDestructive
      onConfirm={() => closeThenRun(deleteDraft)}
    />
  );
}
