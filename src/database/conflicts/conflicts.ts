import type {RevisionEntry, VisitRecord} from '../../types';

/** The authors of two concurrent edits of one value. */
export interface Conflict {
  winnerId: string;
  loserId: string;
}

/** `editedBy` is the author of the entry's revision, which reached the server second. */
export function getConflict(
  {isApplied, conflictingUserId}: RevisionEntry,
  editedBy: string,
): Conflict | null {
  if (conflictingUserId === null) {
    return null;
  }
  return isApplied
    ? {winnerId: editedBy, loserId: conflictingUserId}
    : {winnerId: conflictingUserId, loserId: editedBy};
}

/** Returns the receive time of the visit's last conflict, or of the last that `loserId` lost. */
export function findLastConflictTime(
  {revisions}: VisitRecord,
  loserId?: string,
): number | null {
  const revision = revisions
    .filter(({entries, editedBy}) =>
      entries.some(entry => {
        const conflict = getConflict(entry, editedBy);
        return conflict && (!loserId || conflict.loserId === loserId);
      }),
    )
    .at(-1);
  return revision ? Date.parse(revision.receivedAt) : null;
}
