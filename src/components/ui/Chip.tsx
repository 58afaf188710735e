import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {colors, radii, shadows, sizes, spacing} from '../../theme';
import type {Action} from './Button';
import {Icon} from './Icon';
import {Row} from './Row';
import {surfaces} from './surfaces';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props extends Action {
  role?: 'button' | 'radio' | 'checkbox' | 'tab';
  isSelected?: boolean;
  isDisabled?: boolean;
  hasDropdown?: boolean;
  /** Shows only `icon`. Screen readers still get `label`. */
  isLabelHidden?: boolean;
  right?: ReactNode;
}

export function Chip({
  label,
  icon,
  onPress,
  role = 'button',
  isSelected = false,
  isDisabled = false,
  hasDropdown = false,
  isLabelHidden = false,
  right,
}: Props): ReactElement {
  const color = isSelected ? colors.accentText : colors.text;
  return (
    <Touchable
      role={role}
      aria-label={isLabelHidden ? label : undefined}
      aria-checked={
        role === 'radio' || role === 'checkbox' ? isSelected : undefined
      }
      aria-selected={role === 'tab' ? isSelected : undefined}
      disabled={isDisabled}
      haptic="selection"
      onPress={() => onPress()}
      style={[styles.touchArea, isDisabled && surfaces.disabled]}>
      <Row
        style={[
          styles.chip,
          hasDropdown && styles.dropdown,
          isSelected && surfaces.selected,
        ]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        {!isLabelHidden && (
          <Text variant="chip" color={color}>
            {label}
          </Text>
        )}
        {right}
        {hasDropdown && <Icon name="chevronDown" size={16} color={color} />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchArea: {
    minWidth: sizes.touch,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
  },
  chip: {
    minHeight: sizes.touch - 2 * spacing.xs,
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.control,
    backgroundColor: colors.card,
    boxShadow: shadows.control,
  },
  dropdown: {gap: spacing.xs, paddingRight: spacing.sm},
});
