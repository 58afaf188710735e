import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Icon, Text, Touchable} from '../../../components/ui';
import type {IconName} from '../../../components/ui';
import {colors, radii, spacing} from '../../../theme';
import {mediaColors} from '../../../theme/media';

interface Props {
  icon: IconName;
  label: string;
  /** Makes the button one of a radio group. */
  isSelected?: boolean;
  onPress: () => void;
}

export function ToolButton({
  icon,
  label,
  isSelected,
  onPress,
}: Props): ReactElement {
  const color = isSelected ? colors.dark : mediaColors.text;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.button, isSelected && styles.selected]}>
      <Icon name={icon} size={22} color={color} />
      <Text variant="label" align="center" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 64,
    borderRadius: radii.button,
    backgroundColor: mediaColors.surface,
  },
  selected: {backgroundColor: mediaColors.text},
});
