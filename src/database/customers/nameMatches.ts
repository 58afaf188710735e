import {distance as getEditDistance} from 'fastest-levenshtein';
import {normalizeSearchText, splitSearchTerms} from '../searchText';
import type {MergeableRow} from './table';

/** A shorter name is similar only to itself. */
const MIN_FUZZY_LENGTH = 4;
const CHARACTERS_PER_EDIT = 4;
const MAX_EDIT_COUNT = 2;

function getNormalizedName({searchText}: MergeableRow): string {
  return searchText.split(' ', 1)[0] ?? '';
}

/** "Lot 14" and "Lot 18" are one edit apart, but name different places. */
function hasDifferentNumbers(left: string, right: string): boolean {
  const [leftDigits, rightDigits] = [left, right].map(name =>
    name.replace(/\D/g, ''),
  );
  return leftDigits !== '' && rightDigits !== '' && leftDigits !== rightDigits;
}

/** Compares prefixes too, so that a suffix such as "LLC" hides no duplicate. */
function isSimilarName(left: string, right: string): boolean {
  const length = Math.min(left.length, right.length);
  if (length < MIN_FUZZY_LENGTH || hasDifferentNumbers(left, right)) {
    return length > 0 && left === right;
  }
  const editCount = Math.min(
    getEditDistance(left, right),
    getEditDistance(left.slice(0, length), right.slice(0, length)),
  );
  return (
    editCount <= Math.min(length / CHARACTERS_PER_EDIT, MAX_EDIT_COUNT) ||
    left.includes(right) ||
    right.includes(left)
  );
}

/** Returns the rows that `name` may duplicate, closest first. */
export function findSimilarRows<Row extends MergeableRow>(
  rows: Row[],
  name: string,
): Row[] {
  const normalizedName = normalizeSearchText(name);
  const getRowDistance = (row: Row): number =>
    getEditDistance(getNormalizedName(row), normalizedName);
  return rows
    .filter(row => isSimilarName(getNormalizedName(row), normalizedName))
    .sort((left, right) => getRowDistance(left) - getRowDistance(right));
}

/** Returns the rows that contain every word of `text`, then those with a similar name. */
export function findMatchingRows<Row extends MergeableRow>(
  rows: Row[],
  text: string,
): Row[] {
  const terms = splitSearchTerms(text);
  const literalMatches = rows.filter(row =>
    terms.every(term => row.searchText.includes(term)),
  );
  return [...new Set([...literalMatches, ...findSimilarRows(rows, text)])];
}
