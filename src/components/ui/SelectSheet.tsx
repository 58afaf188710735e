import type {ReactElement} from 'react';
import {BottomSheet, type SheetProps} from './BottomSheet';
import type {Option} from './option';
import {OptionList} from './OptionList';

interface Props<Value> extends SheetProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onSelect: (value: NoInfer<Value>) => void;
}

export function SelectSheet<Value>({
  options,
  value,
  onSelect,
  ...sheetProps
}: Props<Value>): ReactElement {
  return (
    <BottomSheet {...sheetProps}>
      <OptionList
        label={sheetProps.title}
        options={options}
        selectedValues={[value]}
        onPress={pressedValue => {
          onSelect(pressedValue);
          sheetProps.onClose();
        }}
      />
    </BottomSheet>
  );
}
