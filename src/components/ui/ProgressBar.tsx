import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii} from '../../theme';

interface Props {
  /** From 0 to 1. */
  progress: number;
  /** The accessible name. */
  label: string;
  isOnAccent?: boolean;
}

export function ProgressBar({
  progress,
  label,
  isOnAccent = false,
}: Props): ReactElement {
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, isOnAccent && styles.trackOnAccent]}>
      <View
        style={[
          styles.fill,
          isOnAccent && styles.fillOnAccent,
          {width: `${percent}%`},
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {height: 6, borderRadius: radii.full, backgroundColor: colors.track},
  trackOnAccent: {backgroundColor: colors.trackOnAccent},
  fill: {
    height: '100%',
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
  fillOnAccent: {backgroundColor: colors.surface},
});
