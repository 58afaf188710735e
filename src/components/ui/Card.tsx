import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {colors, type Spacing, spacing} from '../../theme';
import {surfaces} from './surfaces';
import {Touchable} from './Touchable';

interface Props extends ViewProps {
  onPress?: () => void;
  /** The accessible name of a pressable card. Defaults to its text. */
  label?: string;
  /** Outlines the card in red. */
  isAlert?: boolean;
  gap?: Spacing;
}

export function Card({
  onPress,
  label,
  isAlert,
  gap = 'md',
  style,
  ...viewProps
}: Props): ReactElement {
  const cardStyle = [
    surfaces.card,
    styles.content,
    {gap: spacing[gap]},
    isAlert && styles.alert,
    style,
  ];
  return onPress ? (
    <Touchable
      aria-label={label}
      {...viewProps}
      onPress={() => onPress()}
      style={cardStyle}
    />
  ) : (
    <View {...viewProps} style={cardStyle} />
  );
}

const styles = StyleSheet.create({
  content: {padding: spacing.lg},
  alert: {borderColor: colors.dangerBorder},
});
