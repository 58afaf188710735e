import type {ReactElement} from 'react';
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import {
  Icon,
  type IconName,
  surfaces,
  Text,
  Touchable,
} from '../../../../components/ui';
import {colors, sizes, spacing, tones} from '../../../../theme';

/** A generous estimate for one letter of a label, in points at the default text size. */
export const CHARACTER_WIDTH = 9;

interface Props {
  label: string;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  /** The fill while selected. */
  color: string;
  /** Always shown. Without one, a check mark appears while selected. */
  icon?: IconName;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function AnswerButton({
  label,
  role,
  isSelected,
  color,
  icon = isSelected ? 'check' : undefined,
  onPress,
  style,
}: Props): ReactElement {
  const contentColor = isSelected ? colors.textOnAccent : tones.gray.text;
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      haptic="selection"
      onPress={() => onPress()}
      style={[
        surfaces.input,
        styles.button,
        isSelected && {backgroundColor: color, borderColor: color},
        style,
      ]}>
      {icon && <Icon name={icon} size={18} color={contentColor} />}
      <Text variant="card" color={contentColor}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minWidth: sizes.touch,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
  },
});
