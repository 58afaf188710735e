import {startTransition, useCallback, useDeferredValue, useState} from 'react';
import {spacing} from '../../../theme';
import {
  buildCardSlots,
  type CardSlot,
  findCardIndex,
  getWindowStart,
  WINDOW_SIZE,
} from '../cardWindow';
import type {QuestionGroup} from '../questions';

export const CARD_GAP = spacing.md;
/** The height of a pass/fail card, which stands in for a card that was never mounted. */
export const ESTIMATED_CARD_HEIGHT = 120;
/** Fills a phone's screen. The rest of the window mounts after the page's first paint. */
const INITIAL_CARD_COUNT = 6;

interface CardWindow {
  slots: CardSlot[];
  /** Takes the key of the card's first question. */
  recordHeight: (key: string, height: number) => void;
  followScroll: (offset: number) => void;
}

/** Chooses the cards to mount: those around the viewport, and the one that has the focus. */
export function useCardWindow(groups: QuestionGroup[]): CardWindow {
  const focusedIndex = groups.findIndex(group =>
    group.some(item => item.focus),
  );
  const focus = groups[focusedIndex]?.find(item => item.focus)?.focus;
  const [heightsByKey] = useState(() => new Map<string, number>());
  const [visibleIndex, setVisibleIndex] = useState(focusedIndex);
  const [previousFocus, setPreviousFocus] = useState(focus);
  const deferredCount = useDeferredValue(WINDOW_SIZE, INITIAL_CARD_COUNT);
  // A scroll to the focused card needs the real heights of the cards above it.
  const mountedCount = focus ? WINDOW_SIZE : deferredCount;
  const startIndex = getWindowStart(visibleIndex, groups.length);

  function isInWindow(index: number): boolean {
    return index >= startIndex && index < startIndex + mountedCount;
  }

  function listHeights(): number[] {
    return groups.map(
      ([{key}]) => heightsByKey.get(key) ?? ESTIMATED_CARD_HEIGHT,
    );
  }

  // The window moves before the scroll to a distant card, so that its position is final.
  if (focus !== previousFocus) {
    setPreviousFocus(focus);
    if (focus && !isInWindow(focusedIndex)) {
      setVisibleIndex(focusedIndex);
    }
  }

  const mountedIndexes = Array.from(groups.keys()).filter(
    index => isInWindow(index) || index === focusedIndex,
  );
  return {
    slots: buildCardSlots(listHeights(), CARD_GAP, mountedIndexes),
    recordHeight: useCallback(
      (key, height) => heightsByKey.set(key, height),
      [heightsByKey],
    ),
    followScroll: offset => {
      const index = findCardIndex(listHeights(), CARD_GAP, offset);
      startTransition(() => setVisibleIndex(index));
    },
  };
}
