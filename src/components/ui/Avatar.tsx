import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, tones} from '../../theme';
import {Text} from './Text';

const BACKGROUND_COLORS = [
  colors.accent,
  tones.teal.text,
  tones.violet.text,
  tones.pink.text,
  tones.green.text,
  tones.amber.text,
];
const LARGE_TEXT_MIN_SIZE = 40;

interface Props {
  name: string;
  size?: number;
  /** Defaults to a color that is always the same for `name`. */
  color?: string;
}

export function getInitials(name: string): string {
  return name
    .split(/\s+/)
    .flatMap(word => word.match(/[\p{L}\p{N}]/u) ?? [])
    .slice(0, 2)
    .join('')
    .toUpperCase();
}

function getBackgroundColor(name: string): string | undefined {
  const checksum = Array.from(name).reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return BACKGROUND_COLORS[checksum % BACKGROUND_COLORS.length];
}

export function Avatar({
  name,
  size = 32,
  color = getBackgroundColor(name),
}: Props): ReactElement {
  return (
    <View
      aria-hidden
      testID="avatar"
      style={[
        styles.circle,
        {width: size, height: size, backgroundColor: color},
      ]}>
      <Text
        variant={size >= LARGE_TEXT_MIN_SIZE ? 'button' : 'pill'}
        color={colors.textOnAccent}
        allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
