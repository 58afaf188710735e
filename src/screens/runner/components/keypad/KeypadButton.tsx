import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Icon, type IconName, Text, Touchable} from '../../../../components/ui';
import {colors, radii, sizes, tones} from '../../../../theme';

export const KEY_GAP = 6;

/** A key cannot grow sideways, so its text is enlarged by at most this much. */
const MAX_FONT_SCALE = 1.1;

const VARIANTS = {
  digit: {fill: colors.page, text: colors.text},
  mark: tones.blue,
  action: {fill: colors.accent, text: colors.textOnAccent},
};

interface Props {
  label: string;
  /** Shown in place of the label. The accessible name holds both. */
  symbol?: string;
  icon?: IconName;
  variant: keyof typeof VARIANTS;
  columnSpan?: number;
  onPress: () => void;
}

export function KeypadButton({
  label,
  symbol = label,
  icon,
  variant,
  columnSpan = 1,
  onPress,
}: Props): ReactElement {
  const {fill, text} = VARIANTS[variant];
  return (
    <Touchable
      aria-label={symbol === label ? label : `${label}: ${symbol}`}
      haptic="selection"
      onPress={() => onPress()}
      style={[
        styles.key,
        {
          backgroundColor: fill,
          flexGrow: columnSpan,
          flexBasis: (columnSpan - 1) * KEY_GAP,
        },
      ]}>
      {icon ? (
        <Icon name={icon} size={22} color={text} />
      ) : (
        <Text
          variant={symbol.length > 2 ? 'card' : 'section'}
          color={text}
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {symbol}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  key: {
    minHeight: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
