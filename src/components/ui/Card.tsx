import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {colors, spacing} from '../../theme';
import {surfaces} from './surfaces';
import {Touchable} from './Touchable';

interface Props extends ViewProps {
  onPress?: () => void;
  /** The accessible name of a pressable card. Defaults to its text. */
  label?: string;
  /** Outlines the card in red. */
  isAlert?: boolean;
}

export function Card({
  onPress,
  label,
  isAlert,
  style,
  ...viewProps
}: Props): ReactElement {
  const cardStyle = [
    surfaces.card,
    styles.content,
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
  content: {padding: spacing.lg, gap: spacing.md},
  alert: {borderColor: colors.dangerBorder},
});
