import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {colors, radii, shadows, sizes} from '../../theme';
import {GradientFill} from './GradientFill';
import {Icon, type IconName} from './Icon';
import {surfaces} from './surfaces';
import {Touchable} from './Touchable';

interface Props {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: 'card' | 'plain' | 'primary';
  color?: string;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'card',
  color = variant === 'primary' ? colors.textOnAccent : colors.text,
  isDisabled = false,
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        variant === 'card' && surfaces.card,
        styles.button,
        variant === 'primary' && styles.primary,
        isDisabled && surfaces.disabled,
      ]}>
      {variant === 'primary' && <GradientFill borderRadius={radii.button} />}
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  primary: {
    width: sizes.button,
    height: sizes.button,
    borderRadius: radii.button,
    boxShadow: shadows.accent,
  },
});
