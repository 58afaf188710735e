import {memo, type ReactElement} from 'react';
import {Text as NativeText, StyleSheet, type TextProps} from 'react-native';
import {type TextVariant, textVariants} from '../../theme';
import {addEmailBreaks} from './lineBreaks';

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
  children,
  ...textProps
}: Props): ReactElement {
  // Copied text must not gain invisible characters.
  const isBreakable = typeof children === 'string' && !textProps.selectable;
  return (
    <NativeText
      {...textProps}
      style={[
        styles[variant],
        styles.shrinkable,
        color !== undefined && {color},
        align !== undefined && {textAlign: align},
        style,
      ]}>
      {isBreakable ? addEmailBreaks(children) : children}
    </NativeText>
  );
}

export const Text = memo(TextContent);

const styles = StyleSheet.create({
  ...textVariants,
  // Text in a row wraps instead of pushing its neighbors off the screen.
  shrinkable: {flexShrink: 1},
});
