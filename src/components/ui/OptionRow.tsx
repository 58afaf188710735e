import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii} from '../../theme';
import {Icon} from './Icon';
import {RowContent, type RowContentProps} from './RowContent';
import {Touchable} from './Touchable';

interface Props extends RowContentProps {
  isSelected: boolean;
  /** A checkbox instead of a radio button. */
  isMultiple?: boolean;
  onPress: () => void;
}

export function OptionRow({
  isSelected,
  isMultiple = false,
  onPress,
  ...contentProps
}: Props): ReactElement {
  return (
    <Touchable
      role={isMultiple ? 'checkbox' : 'radio'}
      aria-checked={isSelected}
      haptic="selection"
      onPress={() => onPress()}>
      <RowContent
        {...contentProps}
        titleColor={isSelected ? colors.accentText : undefined}>
        <View
          style={[
            styles.mark,
            isMultiple && styles.square,
            isSelected && styles.selected,
          ]}>
          {isSelected && (
            <Icon name="check" size={16} color={colors.textOnAccent} />
          )}
        </View>
      </RowContent>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.controlOff,
    borderRadius: radii.full,
  },
  square: {borderRadius: 7},
  selected: {borderColor: colors.accent, backgroundColor: colors.accent},
});
