import type Animated from 'react-native-reanimated';
import type {AnimatedRef} from 'react-native-reanimated';

/** What the step cards share while a question is dragged from one to another. */
export interface FieldDrag {
  /** Null unless a question is being dragged. */
  sourceStepId: string | null;
  /** The other step that the question is over. */
  targetStepId: string | null;
}

export interface DragProps {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  fieldDrag: {current: FieldDrag};
}

export const SORTABLE_PROPS = {
  customHandle: true,
  overDrag: 'vertical',
  dragActivationDelay: 0,
  // A touch on a handle is never a scroll, so a fast start must not cancel the drag.
  dragActivationFailOffset: Infinity,
  enableActiveItemSnap: false,
  activeItemScale: 1.02,
  inactiveItemOpacity: 0.7,
  itemEntering: null,
  itemExiting: null,
  itemsLayoutTransitionMode: 'reorder',
} as const;
