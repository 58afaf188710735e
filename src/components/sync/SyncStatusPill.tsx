import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {observeSyncOverview} from '../../database/syncOverview/queries';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {Pill} from '../ui';
import {getSyncHeadline} from './syncHeadline';

export function SyncStatusPill(): ReactElement {
  const {t} = useTranslation();
  const overview = useLiveQuery(observeSyncOverview);
  if (!overview) {
    return <Pill label={t('common.loading')} />;
  }
  const failedCount = overview.failedEntries.length;
  if (failedCount > 0) {
    return (
      <Pill
        tone="red"
        icon="triangleAlert"
        label={t('syncStatus.summary.failed', {count: failedCount})}
      />
    );
  }
  const label = getSyncHeadline(t, overview, false);
  return overview.pendingEntries.length > 0 ? (
    <Pill tone="amber" icon="clock" label={label} />
  ) : (
    <Pill tone="green" icon="check" label={label} />
  );
}
