import {Children} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

export const TILE_GAP = 6;

interface Props {
  columnCount: number;
  children: ReactNode;
}

/** Lays tiles out in equal columns, without measuring. */
export function TileGrid({columnCount, children}: Props): ReactElement {
  // Rounding down keeps the last column from wrapping.
  const width = `${Math.floor(10_000 / columnCount - 1) / 100}%` as const;
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        child => child && <View style={[styles.cell, {width}]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_GAP / 2},
  cell: {padding: TILE_GAP / 2},
});
