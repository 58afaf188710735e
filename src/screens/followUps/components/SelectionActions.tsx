import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ShareFollowUpsSheet} from '../../../components/reports/ShareFollowUpsSheet';
import {
  Button,
  showToast,
  useActionAfterClose,
  useDisclosure,
  useErrorToast,
} from '../../../components/ui';
import {editFollowUps} from '../../../database/followUps/writes';
import {useExclusiveAction} from '../../../hooks/useExclusiveAction';
import {usePermission, useSession} from '../../../session/hooks';
import type {FollowUpChanges} from '../../../types';
import {AssigneeSheet} from './AssigneeSheet';

interface Props {
  companyId: string;
  followUpIds: string[];
  onEdited: () => void;
  onShared: () => void;
}

/** The bottom bar's actions on the selected follow-ups. */
export function SelectionActions({
  companyId,
  followUpIds,
  onEdited,
  onShared,
}: Props): ReactElement {
  const {t} = useTranslation();
  const session = useSession();
  const showError = useErrorToast();
  const canAssign = usePermission('manageFollowUps', companyId);
  const shareSheet = useDisclosure();
  const assigneeSheet = useDisclosure();
  const {closeThenRun, runPendingAction} = useActionAfterClose(
    assigneeSheet.close,
  );
  const count = followUpIds.length;

  const editSelected = useExclusiveAction(
    async (changes: FollowUpChanges, message: string) => {
      const undoEdit = await editFollowUps(session, followUpIds, changes);
      onEdited();
      showToast({message, onUndo: () => void undoEdit().catch(showError)});
    },
  );

  function assignSelected(assigneeId: string | null): void {
    const message = t(
      assigneeId ? 'followUps.assigned' : 'followUps.unassigned',
      {count},
    );
    closeThenRun(() => editSelected({assigneeId}, message));
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="share"
        label="PDF"
        accessibleName={t('reports.sharePdf')}
        isDisabled={count === 0}
        onPress={shareSheet.open}
      />
      {canAssign && (
        <Button
          variant="secondary"
          isFlexible
          label={t('followUps.assign')}
          isDisabled={count === 0}
          onPress={assigneeSheet.open}
        />
      )}
      <Button
        isFlexible
        label={t('followUps.closeCount', {total: count})}
        isDisabled={count === 0}
        onPress={() =>
          editSelected({state: 'closed'}, t('followUps.closed', {count}))
        }
      />
      <ShareFollowUpsSheet
        companyId={companyId}
        followUpIds={followUpIds}
        isVisible={shareSheet.isVisible}
        onClose={shareSheet.close}
        onShared={onShared}
      />
      <AssigneeSheet
        companyId={companyId}
        isVisible={assigneeSheet.isVisible}
        onClose={assigneeSheet.close}
        onClosed={runPendingAction}
        onSelect={assignSelected}
      />
    </>
  );
}
