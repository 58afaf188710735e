import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ListSkeleton,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  SectionHeader,
} from '../../components/ui';
import {observeSyncOverview} from '../../database/syncOverview/queries';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {useFormatters} from '../../i18n';
import {useSyncStatus} from '../../session/hooks';
import {ConnectionBanner} from './components/ConnectionBanner';
import {FailedEntryCard} from './components/FailedEntryCard';
import {PendingEntries} from './components/PendingEntries';
import {SendNowButton} from './components/SendNowButton';
import {SentVisits} from './components/SentVisits';
import {SyncSummaryCard} from './components/SyncSummaryCard';

export function SyncStatusScreen(): ReactElement {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const {lastSyncedAt} = useSyncStatus();
  const overview = useLiveQuery(observeSyncOverview);
  const hasPendingWork = Boolean(overview?.pendingEntries.length);
  const subtitle = lastSyncedAt
    ? t('syncStatus.lastSynced', {time: formatDateTime(lastSyncedAt)})
    : undefined;

  return (
    <Screen
      header={
        <ScreenHeader title={t('syncStatus.title')} subtitle={subtitle} />
      }
      footer={<SendNowButton hasPendingWork={hasPendingWork} />}>
      <ScreenScrollView>
        {overview ? (
          <>
            <SyncSummaryCard overview={overview} />
            <ConnectionBanner />
            {overview.failedEntries.length > 0 && (
              <SectionHeader title={t('syncStatus.needsAttention')} />
            )}
            {overview.failedEntries.map(entry => (
              <FailedEntryCard key={entry.key} entry={entry} />
            ))}
            {hasPendingWork && (
              <PendingEntries entries={overview.pendingEntries} />
            )}
            <SentVisits overview={overview} />
          </>
        ) : (
          <ListSkeleton />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
