import {
  createContext,
  type ReactElement,
  type ReactNode,
  type RefObject,
  useCallback,
  useContext,
  useEffect,
  useRef,
} from 'react';
import {type ScrollView, StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {ScreenScrollView} from '../../../../components/ui';
import {spacing} from '../../../../theme';
import type {QuestionFocus} from '../../questions';

const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

interface Props {
  children: ReactNode;
}

export function QuestionScrollView({children}: Props): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const isMotionReduced = useReducedMotion();
  const scrollToView = useCallback(
    (view: View) => {
      if (contentRef.current) {
        view.measureLayout(contentRef.current, (_left, top) =>
          scrollViewRef.current?.scrollTo({
            y: Math.max(top - spacing.xl, 0),
            animated: !isMotionReduced,
          }),
        );
      }
    },
    [isMotionReduced],
  );
  return (
    <ScreenScrollView ref={scrollViewRef}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <ScrollToViewContext value={scrollToView}>
          {children}
        </ScrollToViewContext>
      </View>
    </ScreenScrollView>
  );
}

/** Returns the ref of a question's view, which scrolls to the top when it gets `focus`. */
export function useScrollOnFocus(
  focus: QuestionFocus | null,
): RefObject<View | null> {
  const viewRef = useRef<View>(null);
  const scrollToView = useContext(ScrollToViewContext);
  useEffect(() => {
    // The scroll view follows the system keyboard of a note by itself.
    if (!focus || focus.target === 'note') {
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

const styles = StyleSheet.create({
  content: {gap: spacing.md},
});
