import {useCallback, useState} from 'react';
import {
  type FollowUpFilter,
  observeFollowUpIds,
} from '../../database/followUps/queries';
import {useRetainedLiveQuery} from '../../hooks/useLiveQuery';
import {useSystemBack} from '../../hooks/useSystemBack';

export interface Selection {
  isActive: boolean;
  /** In the list's order. A follow-up that `filter` hides is never among them. */
  selectedIds: string[];
  isAllSelected: boolean;
  toggleId: (followUpId: string) => void;
  setSelectedIds: (followUpIds: string[]) => void;
  /** Covers every match, also those on pages that are not loaded. */
  toggleAll: () => void;
  startSelection: () => void;
  endSelection: () => void;
}

export function useSelection(filter: FollowUpFilter): Selection {
  const [checkedIds, setCheckedIds] = useState<ReadonlySet<string> | null>(
    null,
  );
  const matchingIds =
    useRetainedLiveQuery(observeFollowUpIds, checkedIds && filter) ?? [];
  const selectedIds = matchingIds.filter(id => checkedIds?.has(id));
  const isAllSelected =
    selectedIds.length > 0 && selectedIds.length === matchingIds.length;

  const toggleId = useCallback((followUpId: string) => {
    setCheckedIds(previousIds => {
      const ids = new Set(previousIds);
      if (!ids.delete(followUpId)) {
        ids.add(followUpId);
      }
      return ids;
    });
  }, []);
  const endSelection = (): void => setCheckedIds(null);

  useSystemBack(checkedIds !== null, endSelection);

  return {
    isActive: checkedIds !== null,
    selectedIds,
    isAllSelected,
    toggleId,
    setSelectedIds: ids => setCheckedIds(new Set(ids)),
    toggleAll: () => setCheckedIds(new Set(isAllSelected ? [] : matchingIds)),
    startSelection: () => setCheckedIds(new Set()),
    endSelection,
  };
}
