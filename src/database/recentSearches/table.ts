import {defineTable} from '../table';

export interface RecentSearchesRow {
  /** The company's id. */
  id: string;
  /** Newest first. */
  texts: string[];
}

export const recentSearchesTable = defineTable<RecentSearchesRow>({
  name: 'recentSearches',
  columns: {texts: 'json'},
});
