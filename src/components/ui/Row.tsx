import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps, type ViewStyle} from 'react-native';
import {type Spacing, spacing} from '../../theme';

interface Props extends ViewProps {
  gap?: Spacing;
  justify?: ViewStyle['justifyContent'];
  align?: ViewStyle['alignItems'];
  isWrapping?: boolean;
}

export function Row({
  gap = 'sm',
  justify,
  align = 'center',
  isWrapping,
  style,
  ...viewProps
}: Props): ReactElement {
  return (
    <View
      {...viewProps}
      style={[
        styles.row,
        {gap: spacing[gap], justifyContent: justify, alignItems: align},
        isWrapping && styles.wrapping,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  wrapping: {flexWrap: 'wrap'},
});
