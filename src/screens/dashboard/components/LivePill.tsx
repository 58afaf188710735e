import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pill} from '../../../components/ui';
import {useSyncStatus} from '../../../session/hooks';

/** Says whether new visits arrive by themselves, and otherwise why not. */
export function LivePill(): ReactElement {
  const {t} = useTranslation();
  const {isOnline, isLive, isSessionExpired} = useSyncStatus();
  if (!isOnline) {
    return <Pill tone="amber" icon="cloudOff" label={t('common.noSignal')} />;
  }
  if (isSessionExpired) {
    return <Pill tone="amber" icon="lock" label={t('dashboard.paused')} />;
  }
  return isLive ? (
    <Pill tone="green" icon="circleDot" label={t('dashboard.live')} />
  ) : (
    <Pill tone="amber" icon="refreshCw" label={t('dashboard.connecting')} />
  );
}
