import type {ReactElement} from 'react';
import type {FieldFrameProps} from './FieldFrame';
import type {ChoiceProps} from './option';
import {PickerField} from './PickerField';
import {SelectSheet} from './SelectSheet';
import {useDisclosure} from './useDisclosure';

interface Props<Value> extends FieldFrameProps, ChoiceProps<Value> {
  placeholder?: string;
}

export function SelectField<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: Props<Value>): ReactElement {
  const sheet = useDisclosure();
  const selectedOption = options.find(option => option.value === value);
  return (
    <>
      <PickerField
        {...fieldProps}
        text={selectedOption?.label}
        onPress={sheet.open}
      />
      <SelectSheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        title={fieldProps.label}
        options={options}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}
