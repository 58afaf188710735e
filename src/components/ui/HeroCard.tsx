import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {colors, radii, shadows, spacing} from '../../theme';
import {GradientFill} from './GradientFill';

export function HeroCard({
  children,
  style,
  ...viewProps
}: ViewProps): ReactElement {
  return (
    <View {...viewProps} style={[styles.card, style]}>
      <GradientFill borderRadius={radii.card} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    gap: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.accent,
    boxShadow: shadows.accent,
  },
});
