import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Chip} from './Chip';
import {ChipGroup} from './ChipGroup';
import type {ChoiceProps} from './option';
import {useScaledWidth} from './useScaledWidth';

/** Below this scaled width, four tabs do not fit one line. */
const MIN_WIDTH_FOR_ONE_LINE = 340;

interface Props<Value> extends ChoiceProps<Value> {
  /** Fills the width, with two tabs a line in a narrow window. */
  isStretched?: boolean;
}

export function ChipTabs<Value>({
  label,
  options,
  value,
  onChange,
  isStretched = false,
}: Props<Value>): ReactElement {
  const stretchStyle =
    useScaledWidth() >= MIN_WIDTH_FOR_ONE_LINE
      ? styles.stretched
      : styles.paired;
  return (
    <ChipGroup role="tablist" label={label}>
      {options.map(option => (
        <View key={String(option.value)} style={isStretched && stretchStyle}>
          <Chip
            role="tab"
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        </View>
      ))}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  stretched: {flexGrow: 1},
  paired: {flexGrow: 1, flexBasis: '40%'},
});
