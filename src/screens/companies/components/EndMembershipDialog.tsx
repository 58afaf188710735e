import type {ReactElement} from 'react';
import {
  ConfirmDialog,
  type Disclosure,
  ErrorBanner,
} from '../../../components/ui';
import {useEndMembership} from '../useEndMembership';

interface Props {
  membershipId: string;
  disclosure: Disclosure;
  title: string;
  message: string;
  confirmLabel: string;
}

export function EndMembershipDialog({
  membershipId,
  disclosure,
  ...dialogProps
}: Props): ReactElement {
  const mutation = useEndMembership(membershipId);
  return (
    <ConfirmDialog
      {...dialogProps}
      isVisible={disclosure.isVisible}
      onClose={disclosure.close}
      onClosed={mutation.reset}
      isDestructive
      isLoading={mutation.isPending}
      onConfirm={() => mutation.mutate()}>
      <ErrorBanner error={mutation.error} />
    </ConfirmDialog>
  );
}
