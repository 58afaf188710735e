import {Children, Fragment, isValidElement, type ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {spacing} from '../../theme';
import {Divider} from './Divider';
import {surfaces} from './surfaces';

/** A card of rows, with a divider between each child and the next. */
export function RowGroup({
  children,
  style,
  ...viewProps
}: ViewProps): ReactElement {
  return (
    <View {...viewProps} style={[surfaces.card, styles.group, style]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {paddingHorizontal: spacing.lg, paddingVertical: spacing.xs},
});
