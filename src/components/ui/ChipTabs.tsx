import type {ReactElement} from 'react';
import {Chip} from './Chip';
import {ChipGroup} from './ChipGroup';
import type {ChoiceProps} from './option';

export function ChipTabs<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <ChipGroup role="tablist" label={label}>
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
    </ChipGroup>
  );
}
