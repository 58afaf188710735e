type Properties = Record<string, unknown>;

/** The server writes out the defaults that the editor omits. */
function isDefault(value: unknown): boolean {
  return !value && value !== 0;
}

function isObject(value: unknown): value is object {
  return typeof value === 'object' && value !== null;
}

/** Compares JSON values deeply; undefined, null, false and '' are all equal. */
export function isSameValue(left: unknown, right: unknown): boolean {
  if (left === right || (isDefault(left) && isDefault(right))) {
    return true;
  }
  return (
    isObject(left) &&
    isObject(right) &&
    listChangedKeys(left, right).length === 0
  );
}

export function listChangedKeys(
  left: object,
  right: object,
  ignoredKey?: string,
): string[] {
  if (left === right) {
    return [];
  }
  return Object.keys({...left, ...right}).filter(
    key =>
      key !== ignoredKey &&
      !isSameValue((left as Properties)[key], (right as Properties)[key]),
  );
}

export function indexById<Item extends {id: string}>(
  items: Item[],
): Map<string, Item> {
  return new Map(items.map(item => [item.id, item]));
}

interface Subsequence {
  id: string;
  baseIndex: number;
  previous?: Subsequence;
}

/**
 * Returns the fewest ids whose moves explain the order of `items`: those outside
 * the longest subsequence that is still in the order of `baseItems`.
 */
export function findMovedIds(
  baseItems: {id: string}[],
  items: {id: string}[],
): Set<string> {
  const baseIndexes = new Map(baseItems.map(({id}, index) => [id, index]));
  const movedIds = new Set<string>();
  const tails: Subsequence[] = [];
  for (const {id} of items) {
    const baseIndex = baseIndexes.get(id);
    if (baseIndex !== undefined) {
      let length = tails.length;
      while ((tails[length - 1]?.baseIndex ?? -1) > baseIndex) {
        length -= 1;
      }
      tails[length] = {id, baseIndex, previous: tails[length - 1]};
      movedIds.add(id);
    }
  }
  for (let link = tails[tails.length - 1]; link; link = link.previous) {
    movedIds.delete(link.id);
  }
  return movedIds;
}
