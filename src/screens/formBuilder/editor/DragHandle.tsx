import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Sortable from 'react-native-sortables';
import {Icon} from '../../../components/ui';
import {colors, sizes, spacing} from '../../../theme';

interface Props {
  elementId: string;
}

/** Hidden from screen readers, which use Move up and Move down in the element's sheet. */
export function DragHandle({elementId}: Props): ReactElement {
  return (
    <Sortable.Handle style={styles.overhang}>
      <View aria-hidden testID={`drag-${elementId}`} style={styles.handle}>
        <Icon name="gripVertical" color={colors.textSecondary} />
      </View>
    </Sortable.Handle>
  );
}

const styles = StyleSheet.create({
  overhang: {marginHorizontal: -spacing.md, zIndex: 1},
  handle: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
