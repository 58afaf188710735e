import {useState} from 'react';
import type {VisitListItem} from '../../database/visits/queries';

interface FeedState {
  queryKey: string;
  loadedItems: VisitListItem[];
  shownItems: VisitListItem[];
}

interface StableFeed {
  /** Undefined until the first result. They stay while another query loads. */
  items: VisitListItem[] | undefined;
  /** The number of loaded visits that `items` leaves out. */
  withheldCount: number;
}

/** Updates the shown visits in place and appends older pages, but inserts and removes nothing. */
function mergeInPlace(
  shownItems: VisitListItem[],
  loadedItems: VisitListItem[],
): VisitListItem[] {
  const oldestTime = shownItems.at(-1)?.visit.submittedAt ?? Infinity;
  const itemsById = new Map(shownItems.map(item => [item.visit.id, item]));
  for (const item of loadedItems) {
    if (itemsById.has(item.visit.id) || item.visit.submittedAt <= oldestTime) {
      itemsById.set(item.visit.id, item);
    }
  }
  return [...itemsById.values()];
}

/** Withholds arriving visits while `isScrolled`, so that no card moves under its reader. */
export function useStableFeed(
  queryKey: string,
  loadedItems: VisitListItem[] | undefined,
  isScrolled: boolean,
): StableFeed {
  const [feed, setFeed] = useState<FeedState>();
  const isWithholding = isScrolled && feed?.queryKey === queryKey;
  const processedItems = isWithholding ? feed.loadedItems : feed?.shownItems;
  if (loadedItems && loadedItems !== processedItems) {
    setFeed({
      queryKey,
      loadedItems,
      shownItems: isWithholding
        ? mergeInPlace(feed.shownItems, loadedItems)
        : loadedItems,
    });
  }

  const shownIds = new Set(feed?.shownItems.map(({visit}) => visit.id));
  return {
    items: feed?.shownItems,
    withheldCount:
      feed?.loadedItems.filter(({visit}) => !shownIds.has(visit.id)).length ??
      0,
  };
}
