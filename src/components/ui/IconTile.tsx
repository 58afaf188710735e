import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {tones} from '../../theme';
import type {Tone} from '../../types';
import {Icon, type IconName} from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({
  icon,
  tone = 'blue',
  size = 42,
}: Props): ReactElement {
  const {fill, text} = tones[tone];
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.31,
          backgroundColor: fill,
        },
      ]}>
      <Icon name={icon} size={Math.round(size * 0.52)} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
