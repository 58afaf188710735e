import type {ReactElement} from 'react';
import {type DimensionValue, StyleSheet, View} from 'react-native';
import {colors, radii} from '../../theme';

interface Props {
  width?: DimensionValue;
  height: number;
}

export function Skeleton({width = '100%', height}: Props): ReactElement {
  return <View style={[styles.block, {width, height}]} />;
}

const styles = StyleSheet.create({
  block: {borderRadius: radii.control, backgroundColor: colors.divider},
});
