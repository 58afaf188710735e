import type {ReactElement} from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {type HapticEffect, useServices} from '../../services';

interface Props extends Omit<PressableProps, 'style'> {
  haptic?: HapticEffect;
  style?: StyleProp<ViewStyle>;
}

export function Touchable({
  haptic,
  onPress,
  style,
  ...pressableProps
}: Props): ReactElement {
  const {haptics} = useServices();
  const isMotionReduced = useReducedMotion();

  function handlePress(event: GestureResponderEvent): void {
    if (haptic) {
      haptics.play(haptic);
    }
    onPress?.(event);
  }

  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={handlePress}
      style={({pressed}) => [
        style,
        pressed && styles.dimmed,
        pressed && !isMotionReduced && styles.scaled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: {opacity: 0.72},
  scaled: {transform: [{scale: 0.985}]},
});
