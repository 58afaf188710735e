import {useMemo} from 'react';
import type {VisitDraft} from '../database/drafts/table';
import {useSession} from '../session/hooks';
import {useObservable} from './useObservable';

/** Returns undefined while the draft loads, and null once it is submitted or discarded. */
export function useDraft(draftId: string): VisitDraft | null | undefined {
  const {drafts} = useSession();
  return useObservable(
    useMemo(() => drafts.observeDraft(draftId), [drafts, draftId]),
  );
}
