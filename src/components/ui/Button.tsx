import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {colors, radii, shadows, sizes, spacing, tones} from '../../theme';
import {GradientFill} from './GradientFill';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useScaledWidth} from './useScaledWidth';

/** Below this scaled width, the label needs the icon's room. */
const MIN_WIDTH_FOR_ICON = 290;

const CONTENT_COLORS = {
  primary: colors.textOnAccent,
  secondary: colors.accentText,
  text: colors.accentText,
  danger: colors.textOnAccent,
  dangerSecondary: colors.danger,
  dashed: colors.accentText,
  /** Looks disabled, but takes a press in order to show what blocks it. */
  blocked: tones.gray.text,
};

export interface Action {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

interface Props extends Action {
  variant?: keyof typeof CONTENT_COLORS;
  isCompact?: boolean;
  /** In a row, takes the width that its siblings leave. */
  isFlexible?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  /** For screen readers, where `label` alone is ambiguous. */
  accessibleName?: string;
}

export function Button({
  label,
  icon,
  onPress,
  variant = 'primary',
  isCompact = variant === 'text' || variant === 'dashed',
  isFlexible = false,
  isDisabled = false,
  isLoading = false,
  accessibleName,
}: Props): ReactElement {
  const color = CONTENT_COLORS[isDisabled ? 'blocked' : variant];
  const hasRoomForIcon = useScaledWidth() >= MIN_WIDTH_FOR_ICON;
  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      haptic={variant === 'primary' ? 'impact' : undefined}
      onPress={() => onPress()}
      style={[
        styles.button,
        isDisabled && variant !== 'text' ? styles.blocked : styles[variant],
        isCompact && styles.compact,
        isFlexible && styles.flexible,
      ]}>
      {variant === 'primary' && !isDisabled && (
        <GradientFill borderRadius={radii.button} />
      )}
      {isLoading ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && hasRoomForIcon && <Icon name={icon} color={color} />
      )}
      <Text
        variant={variant === 'text' ? 'body' : 'button'}
        color={color}
        align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    minWidth: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 5,
    borderRadius: radii.button,
  },
  compact: {minHeight: sizes.touch},
  flexible: {flex: 1, paddingHorizontal: spacing.sm},
  blocked: {backgroundColor: colors.disabled},
  primary: {backgroundColor: colors.accent, boxShadow: shadows.accent},
  secondary: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
  },
  text: {paddingHorizontal: spacing.xs},
  danger: {backgroundColor: colors.fail},
  dangerSecondary: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.dangerBorder,
  },
  dashed: {
    backgroundColor: colors.accentWash,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accentBorder,
  },
});
