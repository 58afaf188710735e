import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {getSyncHeadline} from '../../../components/sync/syncHeadline';
import {ListRow, RowGroup} from '../../../components/ui';
import {observeSyncOverview} from '../../../database/syncOverview/queries';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {radii, spacing} from '../../../theme';
import {useIsSending} from '../../syncStatus/useIsSending';

interface Props {
  /** Attaches it to the bottom edge of the card above. */
  isUnderCard: boolean;
}

export function UnsentWork({isUnderCard}: Props): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isSending = useIsSending();
  const overview = useLiveQuery(observeSyncOverview);
  const failedCount = overview?.failedEntries.length ?? 0;
  const pendingCount = overview?.pendingEntries.length ?? 0;
  if (!overview || failedCount + pendingCount === 0) {
    return null;
  }

  const openSyncStatus = (): void => navigation.navigate('SyncStatus');
  return (
    <RowGroup style={isUnderCard && styles.attached}>
      {failedCount > 0 && (
        <ListRow
          icon="triangleAlert"
          tone="red"
          title={t('home.needsAttention', {count: failedCount})}
          subtitle={t('home.notSent')}
          onPress={openSyncStatus}
        />
      )}
      {pendingCount > 0 && (
        <ListRow
          icon="cloudUpload"
          tone={isSending ? 'blue' : 'amber'}
          title={getSyncHeadline(t, overview, isSending)}
          subtitle={t('syncStatus.summary.safe')}
          onPress={openSyncStatus}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  attached: {
    marginTop: -spacing.md - radii.card,
    marginHorizontal: spacing.md,
    paddingTop: radii.card,
    paddingBottom: 0,
    paddingHorizontal: spacing.md,
  },
});
