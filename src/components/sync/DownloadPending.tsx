import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSession} from '../../session/hooks';
import {EmptyState, ListSkeleton} from '../ui';
import type {DownloadState} from './useDownloadState';

interface Props {
  state: DownloadState;
}

/** Stands in for the records that this phone has not pulled yet. */
export function DownloadPending({state}: Props): ReactElement | null {
  const {t} = useTranslation();
  const {requestSync} = useSession();

  if (state === 'complete') {
    return null;
  }
  return state === 'loading' ? (
    <ListSkeleton />
  ) : (
    <EmptyState
      icon="cloudOff"
      tone="amber"
      title={t('lists.stalledTitle')}
      message={t('lists.stalledMessage')}
      action={{label: t('common.retry'), onPress: requestSync}}
    />
  );
}
