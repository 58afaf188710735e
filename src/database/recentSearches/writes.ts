import type {LocalDatabase} from '../LocalDatabase';
import {normalizeSearchText} from '../searchText';
import {recentSearchesTable} from './table';

const MAX_RECENT_SEARCH_COUNT = 8;

/** Puts `text` first, in place of any other spelling of the same search. */
export async function saveRecentSearch(
  database: LocalDatabase,
  companyId: string,
  text: string,
): Promise<void> {
  const normalizedText = normalizeSearchText(text);
  if (normalizedText === '') {
    return;
  }
  await database.writeBatch(async batch => {
    const row = await database.findRow(recentSearchesTable, companyId);
    const otherTexts = (row?.texts ?? []).filter(
      otherText => normalizeSearchText(otherText) !== normalizedText,
    );
    batch.putRow(recentSearchesTable, {
      id: companyId,
      texts: [text.trim(), ...otherTexts].slice(0, MAX_RECENT_SEARCH_COUNT),
    });
  });
}

export function clearRecentSearches(
  database: LocalDatabase,
  companyId: string,
): Promise<void> {
  return database.writeBatch(batch =>
    batch.deleteRow(recentSearchesTable, companyId),
  );
}
