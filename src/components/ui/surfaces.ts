import {StyleSheet} from 'react-native';
import {colors, radii, shadows, sizes, spacing} from '../../theme';

/** Styles that several parts of the kit share. */
export const surfaces = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radii.card,
    boxShadow: shadows.card,
  },
  bar: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.bar,
  },
  header: {
    minHeight: sizes.touch + 2 * spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  input: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  focused: {borderColor: colors.accent, boxShadow: shadows.focus},
  invalid: {borderColor: colors.fail},
  selected: {backgroundColor: colors.accentSoft, borderColor: colors.accent},
  disabled: {opacity: 0.45},
});
