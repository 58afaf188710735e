import type {ReactElement} from 'react';
import {Chip} from './Chip';
import {ChipRow} from './ChipRow';
import type {ChoiceProps} from './option';

export function ChipTabs<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <ChipRow role="tablist" label={label}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          role="tab"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}
