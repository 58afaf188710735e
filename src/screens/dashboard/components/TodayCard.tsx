import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDownloadState} from '../../../components/sync/useDownloadState';
import {Column, HeroCard, Row, Text} from '../../../components/ui';
import {useSubmittedRange} from '../../../components/visits/useSubmittedRange';
import {observeBadResultCount} from '../../../database/dashboard/queries';
import {observeOpenFollowUpCount} from '../../../database/followUps/queries';
import type {VisitFilter} from '../../../database/visits/filter';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {useToday} from '../../../hooks/useToday';
import {useFormatters} from '../../../i18n';
import {
  useCurrentCompanyId,
  usePermission,
  useSyncStatus,
} from '../../../session/hooks';
import {colors, spacing} from '../../../theme';
import {useWeekCounts} from '../useWeekCounts';
import {Figure} from './Figure';
import {LivePill} from './LivePill';
import {WeekChart} from './WeekChart';

/** The whole company's figures, whatever the filters below it. */
export function TodayCard(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatCalendarDate, formatTime, formatShortDate, toCalendarDate} =
    useFormatters();
  const {isLive, lastSyncedAt} = useSyncStatus();
  const companyId = useCurrentCompanyId();
  const canViewFollowUps = usePermission('viewFollowUps');
  const today = useToday();
  const todayFilter = {
    companyId,
    ...useSubmittedRange({start: today, end: today}),
  };
  const days = useWeekCounts(today);
  const badResultCount = useLiveQuery(observeBadResultCount, todayFilter);
  const openCount = useLiveQuery(observeOpenFollowUpCount, companyId);
  const isDownloaded = useDownloadState(companyId, 'visits') === 'complete';

  /** A zero says nothing until every visit has been downloaded. */
  function getKnownCount(count: number | undefined): number | undefined {
    return count === 0 && !isDownloaded ? undefined : count;
  }

  function openVisits(date: string, filter: VisitFilter): void {
    navigation.navigate('DashboardVisits', {
      title: t(
        filter.hasBadResult ? 'dashboard.badResults' : 'dashboard.visits',
      ),
      subtitle: formatCalendarDate(date),
      filter,
    });
  }

  return (
    <HeroCard style={styles.card}>
      <Row>
        <Text role="heading" variant="card" color={colors.textOnAccent}>
          {t('common.today')}
        </Text>
        <Column isFlexible>
          {!isLive && lastSyncedAt !== null && (
            <Text
              variant="label"
              color={colors.textOnAccentSecondary}
              align="right">
              {t('dashboard.updated', {
                time:
                  toCalendarDate(lastSyncedAt) === today
                    ? formatTime(lastSyncedAt)
                    : formatShortDate(lastSyncedAt),
              })}
            </Text>
          )}
        </Column>
        <View accessible role="status">
          <LivePill />
        </View>
      </Row>
      <Row gap="md" align="flex-end" isWrapping>
        <Row
          gap="md"
          align="flex-start"
          justify="space-between"
          style={styles.figures}>
          <Figure
            label={t('dashboard.visits')}
            count={getKnownCount(days?.at(-1)?.visitCount)}
            onPress={() => openVisits(today, todayFilter)}
          />
          <Figure
            label={t('dashboard.badResultsShort')}
            count={getKnownCount(badResultCount)}
            onPress={() =>
              openVisits(today, {...todayFilter, hasBadResult: true})
            }
          />
          <Figure
            label={t('dashboard.openShort')}
            accessibleLabel={t('dashboard.openFollowUps')}
            count={getKnownCount(openCount)}
            onPress={
              canViewFollowUps
                ? () => navigation.navigate('FollowUpList', {})
                : undefined
            }
          />
        </Row>
        <WeekChart
          days={days ?? []}
          onOpenDay={({date, filter}) => openVisits(date, filter)}
        />
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  figures: {flexGrow: 1, flexShrink: 1},
});
