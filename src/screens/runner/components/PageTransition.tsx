import {
  type ReactElement,
  type ReactNode,
  useLayoutEffect,
  useRef,
} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import {durations, spacing} from '../../../theme';

interface Props {
  /** The children are mounted anew when this changes. */
  pageKey: string;
  /** Decides from which side the page slides in. */
  pageIndex: number;
  children: ReactNode;
}

export function PageTransition({
  pageKey,
  pageIndex,
  children,
}: Props): ReactElement {
  const offset = useSharedValue(0);
  const previous = useRef({pageKey, pageIndex});
  useLayoutEffect(() => {
    if (previous.current.pageKey !== pageKey) {
      const direction = pageIndex < previous.current.pageIndex ? -1 : 1;
      offset.set(
        withSequence(
          withTiming(direction * spacing.xxxl, {duration: 0}),
          withTiming(0, {duration: durations.medium}),
        ),
      );
    }
    previous.current = {pageKey, pageIndex};
  }, [pageKey, pageIndex, offset]);
  const slide = useAnimatedStyle(() => ({
    transform: [{translateX: offset.get()}],
  }));

  return (
    <View style={styles.viewport}>
      <Animated.View style={[styles.page, slide]}>
        <View key={pageKey} style={styles.page}>
          {children}
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: {flex: 1, overflow: 'hidden'},
  page: {flex: 1},
});
