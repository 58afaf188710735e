import {useNavigation} from '@react-navigation/native';
import type {FlashListRef} from '@shopify/flash-list';
import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useRef,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';
import Animated, {FadeInUp} from 'react-native-reanimated';
import {observeMemberNames} from '../../database/members/queries';
import type {VisitFilter} from '../../database/visits/filter';
import {observeVisits, type VisitListItem} from '../../database/visits/queries';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {usePageLimit} from '../../hooks/usePageLimit';
import {durations, spacing} from '../../theme';
import {SyncedList} from '../lists/SyncedList';
import {useDownloadState} from '../sync/useDownloadState';
import {Column, type EmptyStateProps, Text} from '../ui';
import {NewVisitsButton} from './NewVisitsButton';
import {useStableFeed} from './useStableFeed';
import {VisitCard} from './VisitCard';

const ARRIVAL_ANIMATION = FadeInUp.duration(durations.medium);

interface Props {
  filter: VisitFilter;
  emptyState?: EmptyStateProps;
  /** Scrolls with the visits, and stays in every state. */
  header?: ReactNode;
  /** Shows the number of matches below `header`. */
  hasCount?: boolean;
  /** An empty list then says that nothing matches. */
  isFiltered?: boolean;
  onClearFilters?: () => void;
  /** Runs before a visit opens. */
  onOpenVisit?: () => void;
}

/** The visits that match `filter`, newest first, loaded a page at a time. */
export function VisitList({
  filter,
  header,
  hasCount,
  onOpenVisit,
  ...listProps
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [mountedAt] = useState(Date.now);
  const list = useRef<FlashListRef<VisitListItem>>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const queryKey = JSON.stringify(filter);
  const {limit, loadNextPage} = usePageLimit(queryKey);
  const loadedItems = useLiveQuery(observeVisits, filter, limit);
  const {items, withheldCount} = useStableFeed(
    queryKey,
    loadedItems,
    isScrolled,
  );
  const memberNames = useLiveQuery(observeMemberNames, filter.companyId);
  const downloadState = useDownloadState(filter.companyId, 'visits');

  const openVisit = useCallback(
    (visitId: string) => {
      onOpenVisit?.();
      navigation.navigate('VisitDetail', {visitId});
    },
    [navigation, onOpenVisit],
  );

  function showNewVisits(): void {
    setIsScrolled(false);
    list.current?.scrollToTop();
  }

  function renderItem({item}: {item: VisitListItem}): ReactElement {
    const {id, userId, record} = item.visit;
    const card = (
      <VisitCard
        item={item}
        authorName={memberNames?.get(userId)}
        isCustomerHidden={filter.customerId !== undefined}
        onPress={openVisit}
      />
    );
    // The list recycles its cells, so only a new key replays the animation.
    return Date.parse(record.receivedAt) > mountedAt ? (
      <Animated.View key={id} entering={ARRIVAL_ANIMATION}>
        {card}
      </Animated.View>
    ) : (
      card
    );
  }

  // The exact count of a longer list would cost a scan of every visit.
  const count =
    hasCount && items?.length ? (
      <Text role="status" variant="caption">
        {items.length < limit
          ? t('visitList.count', {count: items.length})
          : t('visitList.minCount', {minCount: items.length})}
      </Text>
    ) : null;
  return (
    <Column isFlexible>
      <SyncedList
        {...listProps}
        ref={list}
        onScroll={event =>
          setIsScrolled(event.nativeEvent.contentOffset.y > spacing.sm)
        }
        header={
          (header || count) && (
            <>
              {header}
              {count}
            </>
          )
        }
        items={items}
        downloadState={downloadState}
        loadNextPage={() => loadNextPage(loadedItems?.length)}
        renderItem={renderItem}
        keyExtractor={item => item.visit.id}
      />
      {withheldCount > 0 && (
        <NewVisitsButton count={withheldCount} onPress={showNewVisits} />
      )}
    </Column>
  );
}
