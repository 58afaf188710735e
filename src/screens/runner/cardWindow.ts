import {sumNumbers} from '../../forms/calculations';

/** The most cards that a step mounts: a screenful, with one more above and below it. */
export const WINDOW_SIZE = 20;
/** The cards of the window that precede the first visible one. */
const LEADING_CARD_COUNT = 7;

/** A mounted card, or the space of consecutive unmounted cards from `index` on. */
export interface CardSlot {
  index: number;
  spacerHeight: number | null;
}

/** Returns the first index of the window whose first visible card is `visibleIndex`. */
export function getWindowStart(
  visibleIndex: number,
  cardCount: number,
): number {
  return Math.max(
    Math.min(visibleIndex - LEADING_CARD_COUNT, cardCount - WINDOW_SIZE),
    0,
  );
}

/** Returns the index of the card at `offset`, or the card count if it is past the last. */
export function findCardIndex(
  heights: number[],
  gap: number,
  offset: number,
): number {
  let bottom = 0;
  const index = heights.findIndex(height => (bottom += height + gap) > offset);
  return index < 0 ? heights.length : index;
}

/** `mountedIndexes` must be in ascending order. */
export function buildCardSlots(
  heights: number[],
  gap: number,
  mountedIndexes: number[],
): CardSlot[] {
  function buildSpacer(index: number, endIndex: number): CardSlot[] {
    const covered = heights.slice(index, endIndex);
    return covered.length > 0
      ? [
          {
            index,
            spacerHeight: sumNumbers(covered) + gap * (covered.length - 1),
          },
        ]
      : [];
  }

  return [
    ...buildSpacer(0, mountedIndexes[0] ?? heights.length),
    ...mountedIndexes.flatMap((index, position) => [
      {index, spacerHeight: null},
      ...buildSpacer(index + 1, mountedIndexes[position + 1] ?? heights.length),
    ]),
  ];
}
