import {defineTable} from '../table';

/** How far the pull of one company has come. */
export interface PullState {
  /** The company's id. */
  id: string;
  cursor: string | null;
  changeCounter: number;
  hasMore: boolean;
  /** Everything but older visits has arrived. */
  isBackfilling: boolean;
  /** The server's count for a viewer, who receives no follow-ups. */
  openFollowUpCount: number | null;
}

export const pullStatesTable = defineTable<PullState>({
  name: 'pullStates',
  columns: {
    cursor: 'nullableString',
    changeCounter: 'number',
    hasMore: 'boolean',
    isBackfilling: 'boolean',
    openFollowUpCount: 'nullableNumber',
  },
});
