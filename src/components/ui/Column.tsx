import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps, type ViewStyle} from 'react-native';
import {type Spacing, spacing} from '../../theme';

interface Props extends ViewProps {
  gap?: Spacing;
  align?: ViewStyle['alignItems'];
  /** Takes the space that its siblings leave. */
  isFlexible?: boolean;
}

export function Column({
  gap = 'none',
  align,
  isFlexible,
  style,
  ...viewProps
}: Props): ReactElement {
  return (
    <View
      {...viewProps}
      style={[
        {gap: spacing[gap], alignItems: align},
        isFlexible && styles.flexible,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  flexible: {flex: 1},
});
