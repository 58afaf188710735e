import {useIsFocused} from '@react-navigation/native';
import {NEVER, type Observable} from 'rxjs';
import {observeVisitDrafts} from '../../database/drafts/queries';
import type {VisitDraft} from '../../database/drafts/table';
import type {LocalDatabase} from '../../database/LocalDatabase';
import {useRetainedLiveQuery} from '../../hooks/useLiveQuery';

function observeDraftsWhile(
  database: LocalDatabase,
  isEnabled: boolean,
): Observable<VisitDraft[]> {
  return isEnabled ? observeVisitDrafts(database) : NEVER;
}

/**
 * Returns the drafts of all the user's companies, last changed first. It pauses
 * under the runner, where it would otherwise render again for every answer.
 */
export function useVisitDrafts(): VisitDraft[] {
  return useRetainedLiveQuery(observeDraftsWhile, useIsFocused()) ?? [];
}
