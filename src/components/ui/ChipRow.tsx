import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {spacing} from '../../theme';

interface Props {
  role?: 'radiogroup' | 'group';
  label?: string;
  children: ReactNode;
}

/** Scrolls sideways, from one edge of the screen to the other. */
export function ChipRow({
  role = 'group',
  label,
  children,
}: Props): ReactElement {
  return (
    <ScrollView
      horizontal
      role={role}
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  content: {gap: spacing.sm, paddingHorizontal: spacing.lg},
});
