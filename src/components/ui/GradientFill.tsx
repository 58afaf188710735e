import {memo, type ReactElement, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {gradients} from '../../theme';

interface Props {
  borderRadius: number;
}

function GradientFillContent({borderRadius}: Props): ReactElement {
  const gradientId = useId();
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.clip, {borderRadius}]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={gradients.accent.start} />
            <Stop offset="1" stopColor={gradients.accent.end} />
          </LinearGradient>
        </Defs>
        <Rect width="100" height="100" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

/** Fills its parent with the accent gradient, behind the siblings that follow it. */
export const GradientFill = memo(GradientFillContent);

const styles = StyleSheet.create({
  clip: {overflow: 'hidden', pointerEvents: 'none'},
});
