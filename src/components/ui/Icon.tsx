import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {colors} from '../../theme';
import * as icons from './icons';

export type IconName = keyof typeof icons;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

function IconContent({
  name,
  size = 20,
  color = colors.text,
}: Props): ReactElement {
  const Glyph = icons[name];
  return (
    <View aria-hidden>
      <Glyph size={size} color={color} />
    </View>
  );
}

/** Decorative: the control or the text beside it carries the meaning. */
export const Icon = memo(IconContent);
