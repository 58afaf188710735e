import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SessionExpiredBanner} from '../../../components/account/SessionExpiredBanner';
import {Banner} from '../../../components/ui';
import {useFormatters} from '../../../i18n';
import {useSyncStatus} from '../../../session/hooks';

/** Says why nothing is being sent, or renders nothing. */
export function ConnectionBanner(): ReactElement | null {
  const {t} = useTranslation();
  const {formatTime} = useFormatters();
  const {isOnline, isSessionExpired, errorCode, nextRetryAt} = useSyncStatus();
  if (isSessionExpired) {
    return <SessionExpiredBanner />;
  }
  if (!isOnline) {
    return (
      <Banner
        tone="amber"
        icon="cloudOff"
        title={t('common.noSignal')}
        message={t('syncStatus.offlineMessage')}
      />
    );
  }
  if (errorCode) {
    return (
      <Banner
        tone="amber"
        icon="refreshCw"
        title={
          nextRetryAt
            ? t('syncStatus.nextRetry', {time: formatTime(nextRetryAt)})
            : undefined
        }
        message={t('syncStatus.retryMessage')}
      />
    );
  }
  return null;
}
