import {type ReactElement, type ReactNode, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';
import {colors, durations, radii, spacing} from '../../theme';

const HIDDEN_OFFSET = 320;
const CLOSE_DISTANCE = 80;
const DRAG_ACTIVATION_DISTANCE = 10;
const SLIDE_TIMING = {
  duration: durations.medium,
  easing: Easing.out(Easing.cubic),
};

interface Props {
  isVisible: boolean;
  onClose: () => void;
  /** Dragging it down closes the sheet. */
  header: ReactNode;
  children: ReactNode;
}

/** The sliding surface of a bottom sheet. */
export function SheetPanel({
  isVisible,
  onClose,
  header,
  children,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(HIDDEN_OFFSET);
  useEffect(() => {
    offset.set(withTiming(isVisible ? 0 : HIDDEN_OFFSET, SLIDE_TIMING));
  }, [isVisible, offset]);

  const dragGesture = usePanGesture({
    activeOffsetY: DRAG_ACTIVATION_DISTANCE,
    onUpdate: event => {
      'worklet';
      offset.set(Math.max(event.translationY, 0));
    },
    onDeactivate: event => {
      'worklet';
      offset.set(withTiming(0, SLIDE_TIMING));
      if (event.translationY > CLOSE_DISTANCE) {
        scheduleOnRN(onClose);
      }
    },
  });
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{translateY: offset.get()}],
  }));

  return (
    <Animated.View
      style={[styles.panel, {paddingBottom: insets.bottom}, slideStyle]}>
      <GestureDetector gesture={dragGesture}>
        <View style={styles.header}>
          <View style={styles.handle} />
          {header}
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: {paddingHorizontal: spacing.lg, paddingTop: 10, gap: spacing.xs},
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    borderRadius: radii.full,
    backgroundColor: colors.track,
  },
});
