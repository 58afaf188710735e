import {useCallback, useState} from 'react';
import {updateDraft} from '../../../database/drafts/writes';
import {useSession} from '../../../session/hooks';
import type {DraftChange} from '../draftChanges';

interface DraftSaving {
  saveChange: (change: DraftChange) => void;
  /** The last save failed. Its change is still in memory, and goes with the next one. */
  hasSaveFailed: boolean;
}

export function useDraftSaving(draftId: string): DraftSaving {
  const session = useSession();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const saveChange = useCallback(
    (change: DraftChange) => {
      updateDraft(session, draftId, change).then(
        () => setHasSaveFailed(false),
        () => setHasSaveFailed(true),
      );
    },
    [session, draftId],
  );
  return {saveChange, hasSaveFailed};
}
