import {Q} from '@nozbe/watermelondb';

const IGNORED_CHARACTERS = /[^\p{L}\p{N}%]/gu;

/** Drops case, accents, spaces and punctuation, so that `wo1042` equals `WO-1042`. */
export function normalizeSearchText(text: string): string {
  return text.normalize('NFD').toLowerCase().replace(IGNORED_CHARACTERS, '');
}

/** Builds a `searchText` column. The separator keeps a match inside one value. */
export function buildSearchText(...values: (string | null)[]): string {
  return values.map(value => normalizeSearchText(value ?? '')).join(' ');
}

export function splitSearchTerms(text: string): string[] {
  return text.split(/\s+/).map(normalizeSearchText).filter(Boolean);
}

/** Matches rows whose `searchText` column contains every word of `text`. */
export function buildSearchClauses(text: string): Q.Where[] {
  return splitSearchTerms(text).map(term =>
    Q.where('searchText', Q.includes(term)),
  );
}
