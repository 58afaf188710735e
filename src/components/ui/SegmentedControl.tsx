import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {colors, spacing, tones} from '../../theme';
import {Icon} from './Icon';
import type {ChoiceProps} from './option';
import {Row} from './Row';
import {surfaces} from './surfaces';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useScaledWidth} from './useScaledWidth';

/** Below this scaled width, a long label takes room from short ones. */
const MIN_WIDTH_FOR_EQUAL_SEGMENTS = 380;

interface Props<Value> extends ChoiceProps<Value> {
  isDisabled?: boolean;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  isDisabled = false,
}: Props<Value>): ReactElement {
  const hasEqualSegments = useScaledWidth() >= MIN_WIDTH_FOR_EQUAL_SEGMENTS;
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      align="stretch"
      isWrapping
      style={isDisabled && surfaces.disabled}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? colors.accentText : tones.gray.text;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            haptic="selection"
            onPress={() => onChange(option.value)}
            style={[
              surfaces.input,
              styles.segment,
              hasEqualSegments && styles.equalSegment,
              isSelected && surfaces.selected,
            ]}>
            {option.icon && <Icon name={option.icon} size={18} color={color} />}
            <Text variant="card" color={color} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: {
    flexGrow: 1,
    minWidth: 72,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
  equalSegment: {flexBasis: 0},
});
