import {defineTable} from '../table';

export interface SeenConflictRow {
  /** The visit's id. */
  id: string;
  /** The receive time of the last lost change that the user has seen in the history. */
  lostAt: number | null;
}

export const seenConflictsTable = defineTable<SeenConflictRow>({
  name: 'seenConflicts',
  columns: {lostAt: 'nullableNumber'},
});
