import {useState} from 'react';

export const PAGE_SIZE = 30;

interface PageLimit {
  limit: number;
  /** Raises `limit` by one page, unless `loadedCount` shows that no rows remain. */
  loadNextPage: (loadedCount: number | undefined) => void;
}

/** The row limit of a list that grows as it scrolls. A new `queryKey` resets it to one page. */
export function usePageLimit(queryKey: string): PageLimit {
  const [page, setPage] = useState({queryKey, limit: PAGE_SIZE});
  const limit = page.queryKey === queryKey ? page.limit : PAGE_SIZE;

  return {
    limit,
    loadNextPage: loadedCount => {
      if (loadedCount === limit) {
        setPage({queryKey, limit: limit + PAGE_SIZE});
      }
    },
  };
}
