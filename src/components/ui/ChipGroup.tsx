import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';

interface Props {
  role: 'tablist' | 'radiogroup' | 'group';
  label: string;
  children: ReactNode;
}

/** Chips that wrap onto further lines. */
export function ChipGroup({role, label, children}: Props): ReactElement {
  return (
    <View role={role} aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // The chips' touch areas keep the lines apart, and extend into the gaps around them.
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
});
