import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ViewProps} from 'react-native';
import {radii, tones} from '../../theme';

interface Props extends ViewProps {
  /** Defaults to the parent's width. */
  size?: number;
}

/** The rounded square that holds a thumbnail, a count or an icon. */
export function PhotoTile({size, style, ...viewProps}: Props): ReactElement {
  return (
    <View
      {...viewProps}
      style={[styles.tile, size !== undefined && {width: size}, style]}
    />
  );
}

const styles = StyleSheet.create({
  tile: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.small,
    backgroundColor: tones.gray.fill,
  },
});
