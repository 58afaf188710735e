import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {colors, durations, radii, shadows} from '../../theme';
import {RowContent, type RowContentProps} from './RowContent';
import {surfaces} from './surfaces';
import {Touchable} from './Touchable';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

interface Props extends RowContentProps {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch, so that a gloved thumb cannot miss it. */
export function SwitchRow({
  value,
  onChange,
  isDisabled = false,
  ...contentProps
}: Props): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(value ? THUMB_TRAVEL : 0, {
          duration: durations.short,
        }),
      },
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={isDisabled}
      haptic="selection"
      onPress={() => onChange(!value)}>
      <RowContent {...contentProps}>
        <View
          style={[
            styles.track,
            value && styles.trackOn,
            isDisabled && surfaces.disabled,
          ]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      </RowContent>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.full,
    backgroundColor: colors.controlOff,
  },
  trackOn: {backgroundColor: colors.accent},
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
});
