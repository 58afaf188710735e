import {memo, type ReactElement, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {
  Defs,
  Ellipse,
  LinearGradient,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import {gradients} from '../../theme';

function PageGradient(): ReactElement {
  const pageId = useId();
  const washId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={pageId} x1="0" y1="0" x2="0" y2="1">
            {gradients.page.map(({offset, color}) => (
              <Stop key={offset} offset={offset} stopColor={color} />
            ))}
          </LinearGradient>
          <RadialGradient id={washId}>
            <Stop
              offset="0"
              stopColor={gradients.pageWash}
              stopOpacity="0.55"
            />
            <Stop offset="1" stopColor={gradients.pageWash} stopOpacity="0" />
          </RadialGradient>
        </Defs>
        <Rect width="100" height="100" fill={`url(#${pageId})`} />
        <Ellipse cx="105" cy="34" rx="65" ry="32" fill={`url(#${washId})`} />
      </Svg>
    </View>
  );
}

export const PageBackground = memo(PageGradient);

const styles = StyleSheet.create({
  layer: {pointerEvents: 'none'},
});
