import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/ui';
import {useSession, useSyncStatus} from '../../../session/hooks';

interface Props {
  hasPendingWork: boolean;
}

export function SendNowButton({hasPendingWork}: Props): ReactElement {
  const {t} = useTranslation();
  const session = useSession();
  const {isOnline, isSessionExpired, isSyncing} = useSyncStatus();
  const isDisabled = isSessionExpired || !isOnline;
  const disabledLabel = t(
    isSessionExpired
      ? 'syncStatus.signInToSend'
      : 'syncStatus.waitingForSignal',
  );
  const enabledLabel = t(
    hasPendingWork ? 'syncStatus.sendNow' : 'syncStatus.checkNow',
  );
  return (
    <Button
      isFlexible
      variant={hasPendingWork ? 'primary' : 'secondary'}
      icon={isDisabled ? undefined : 'refreshCw'}
      label={isDisabled ? disabledLabel : enabledLabel}
      isDisabled={isDisabled}
      isLoading={isSyncing}
      onPress={() => session.requestSync()}
    />
  );
}
