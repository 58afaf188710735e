import {
  createContext,
  type RefObject,
  useContext,
  useEffect,
  useRef,
} from 'react';
import type {View} from 'react-native';
import type {QuestionFocus} from '../questions';

export const ScrollToViewContext = createContext<((view: View) => void) | null>(
  null,
);

/** Returns the ref of a question's view, which scrolls to the top when it gets `focus`. */
export function useScrollOnFocus(
  focus: QuestionFocus | null,
): RefObject<View | null> {
  const viewRef = useRef<View>(null);
  const scrollToView = useContext(ScrollToViewContext);
  useEffect(() => {
    // The scroll view follows the system keyboard by itself.
    if (!focus || focus.target === 'note' || focus.target === 'input') {
      return undefined;
    }
    const frame = requestAnimationFrame(() => {
      if (viewRef.current) {
        scrollToView?.(viewRef.current);
      }
    });
    return () => cancelAnimationFrame(frame);
  }, [focus, scrollToView]);
  return viewRef;
}
