import {useTranslation} from 'react-i18next';
import {
  type PdfAttaching,
  useAttachPdf,
} from '../../components/attachments/useAttachPdf';
import {showToast, useErrorToast} from '../../components/ui';
import type {VisitRow} from '../../database/visits/table';
import {editVisit} from '../../database/visits/writes';
import {usePermission, useSession} from '../../session/hooks';
import type {Attachment} from '../../types';

export interface VisitActions extends PdfAttaching {
  /** A voided visit has to be restored first. */
  canEdit: boolean;
  canVoid: boolean;
  removeAttachment: (attachment: Attachment) => void;
  /** Rejects when the change is not saved. */
  voidVisit: (reason: string) => Promise<void>;
  restoreVisit: () => void;
}

/** The changes to a visit that need no runner. Each makes one revision. */
export function useVisitActions(visit: VisitRow): VisitActions {
  const {t} = useTranslation();
  const session = useSession();
  const showError = useErrorToast();
  const canEditAnyVisit = usePermission('editAnyVisit', visit.companyId);
  const canLogVisits = usePermission('logVisits', visit.companyId);
  const isOwnVisit = canLogVisits && visit.userId === session.userId;

  function setAttachment(key: string, value: Attachment | null): Promise<void> {
    return editVisit(session, visit.id, [{kind: 'attachment', key, value}]);
  }

  function setVoidReason(value: string | null): Promise<void> {
    return editVisit(session, visit.id, [
      {kind: 'header', key: 'voidReason', value},
    ]);
  }

  async function removeAttachment(attachment: Attachment): Promise<void> {
    await setAttachment(attachment.id, null);
    showToast({
      message: t('attachments.removed', {fileName: attachment.fileName}),
      onUndo: () => setAttachment(attachment.id, attachment).catch(showError),
    });
  }

  async function restoreVisit(): Promise<void> {
    await setVoidReason(null);
    showToast({message: t('visits.void.restored')});
  }

  const attaching = useAttachPdf({
    draftId: null,
    countAttachments: () => visit.record.content.attachments.length,
    savePdf: pdf =>
      setAttachment(pdf.id, {...pdf, fieldId: null, instanceId: null}),
  });

  return {
    ...attaching,
    canEdit: (canEditAnyVisit || isOwnVisit) && !visit.isVoid,
    canVoid: canEditAnyVisit,
    removeAttachment: attachment =>
      removeAttachment(attachment).catch(showError),
    voidVisit: setVoidReason,
    restoreVisit: () => restoreVisit().catch(showError),
  };
}
