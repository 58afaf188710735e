import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ConfirmDialog,
  ListRow,
  RowGroup,
  useActionAfterClose,
  useDisclosure,
} from '../../../components/ui';
import type {MemberRow} from '../../../database/members/table';
import {inviteMember, removeMember} from '../../../database/members/writes';
import {useExclusiveAction} from '../../../hooks/useExclusiveAction';
import {useQueuedToast} from '../../../hooks/useQueuedToast';
import {useSession} from '../../../session/hooks';
import type {MembershipStatus} from '../../../types';

interface Props {
  member: MemberRow;
  status: Exclude<MembershipStatus, 'removed'>;
}

/** Resends or revokes an invitation, denies a join request, or removes a member. */
export function MemberActions({member, status}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const showQueuedToast = useQueuedToast();
  const dialog = useDisclosure();
  const {closeThenRun, runPendingAction} = useActionAfterClose(dialog.close);
  const {displayName: name, email, role} = member.record;

  const resendInvitation = useExclusiveAction(async (address: string) => {
    await inviteMember(session, member.companyId, {email: address, role});
    showQueuedToast(t('members.invite.sent', {email: address}));
  });
  const removeAndClose = useExclusiveAction(async () => {
    await removeMember(session, member.id);
    showQueuedToast(t(`members.removal.${status}.done`, {name}));
    navigation.goBack();
  });

  return (
    <>
      <RowGroup>
        {status === 'invited' && email ? (
          <ListRow
            icon="send"
            title={t('members.resend')}
            hasChevron={false}
            onPress={() => resendInvitation(email)}
          />
        ) : null}
        <ListRow
          isDestructive
          icon="ban"
          title={t(`members.removal.${status}.action`)}
          onPress={dialog.open}
        />
      </RowGroup>
      <ConfirmDialog
        isVisible={dialog.isVisible}
        onClose={dialog.close}
        onClosed={runPendingAction}
        title={t(`members.removal.${status}.title`, {name})}
        message={t(`members.removal.${status}.message`)}
        confirmLabel={t(`members.removal.${status}.confirm`)}
        isDestructive
        onConfirm={() => closeThenRun(removeAndClose)}
      />
    </>
  );
}
