import {memo} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {G, Path, Text as SvgText} from 'react-native-svg';
import type {ImageSize} from '../../services/images';
import {colors, fonts} from '../../theme';
import {markupColors} from '../../theme/media';
import type {MarkupShape} from '../../types';
import {
  buildShapePath,
  computeTextLayout,
  getStrokeWidth,
} from './markupGeometry';

/** A dark outline keeps every color visible on any background. */
const OUTLINE_SCALE = 1.5;

const Shape = memo(function ShapeContent({
  shape,
  ...size
}: ImageSize & {shape: MarkupShape}) {
  const color = markupColors[shape.color];
  const strokeWidth = getStrokeWidth(size);
  if (shape.kind === 'text') {
    const textProps = {
      ...computeTextLayout(shape, size),
      fontFamily: fonts.black,
      textAnchor: 'middle',
      children: shape.text,
    } as const;
    return (
      <G>
        <SvgText
          {...textProps}
          stroke={colors.dark}
          strokeWidth={strokeWidth}
          strokeLinejoin="round"
        />
        <SvgText {...textProps} fill={color} />
      </G>
    );
  }
  const path = buildShapePath(shape, size);
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path
        d={path}
        stroke={colors.backdrop}
        strokeWidth={strokeWidth * OUTLINE_SCALE}
      />
      <Path d={path} stroke={color} strokeWidth={strokeWidth} />
    </G>
  );
});

interface Props extends ImageSize {
  shapes: MarkupShape[];
  /** The `resizeMode` of the image underneath. */
  resizeMode: 'cover' | 'contain';
}

/** Draws shapes over the photo that fills the same parent. */
export function MarkupOverlay({
  shapes,
  width,
  height,
  resizeMode,
}: Props): ReactElement {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${width} ${height}`}
        preserveAspectRatio={`xMidYMid ${resizeMode === 'cover' ? 'slice' : 'meet'}`}>
        {shapes.map((shape, index) => (
          <Shape key={index} shape={shape} width={width} height={height} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({overlay: {pointerEvents: 'none'}});
