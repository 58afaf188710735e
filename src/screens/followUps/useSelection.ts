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
  /** Adds or removes a group. After `markShared` it replaces the selection instead. */
  toggleGroup: (followUpIds: string[]) => void;
  /** Keeps one trade's items out of the PDF for the next, without losing the selection. */
  markShared: () => void;
  /** Covers every match, also those on pages that are not loaded. */
  toggleAll: () => void;
  startSelection: () => void;
  endSelection: () => void;
}

export function useSelection(filter: FollowUpFilter): Selection {
  const [checkedIds, setCheckedIds] = useState<ReadonlySet<string> | null>(
    null,
  );
  const [sharedIds, setSharedIds] = useState<ReadonlySet<string> | null>(null);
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

  function toggleGroup(groupIds: string[]): void {
    if (groupIds.every(id => selectedIds.includes(id))) {
      setCheckedIds(new Set(selectedIds.filter(id => !groupIds.includes(id))));
    } else {
      const keptIds = checkedIds === sharedIds ? [] : selectedIds;
      setCheckedIds(new Set([...keptIds, ...groupIds]));
    }
  }

  useSystemBack(checkedIds !== null, endSelection);

  return {
    isActive: checkedIds !== null,
    selectedIds,
    isAllSelected,
    toggleId,
    toggleGroup,
    markShared: () => setSharedIds(checkedIds),
    toggleAll: () => setCheckedIds(new Set(isAllSelected ? [] : matchingIds)),
    startSelection: () => setCheckedIds(new Set()),
    endSelection,
  };
}
