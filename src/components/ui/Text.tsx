import {memo, type ReactElement} from 'react';
import {Text as NativeText, StyleSheet, type TextProps} from 'react-native';
import {type TextVariant, textVariants} from '../../theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: string;
  align?: 'left' | 'center' | 'right';
}

function TextContent({
  variant = 'body',
  color,
  align,
  style,
  ...textProps
}: Props): ReactElement {
  return (
    <NativeText
      {...textProps}
      style={[
        styles[variant],
        styles.shrinkable,
        color !== undefined && {color},
        align !== undefined && {textAlign: align},
        style,
      ]}
    />
  );
}

export const Text = memo(TextContent);

const styles = StyleSheet.create({
  ...textVariants,
  // Text in a row wraps instead of pushing its neighbors off the screen.
  shrinkable: {flexShrink: 1},
});
