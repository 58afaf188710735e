import type {ReactElement} from 'react';
import {
  Chip,
  type IconName,
  type Option,
  SelectSheet,
  useDisclosure,
} from '../ui';

interface Props<Value> {
  /** The chip's text while `value` is undefined. */
  label: string;
  /** The sheet's title. Defaults to `label`. */
  title?: string;
  /** The option that clears the filter. */
  anyLabel: string;
  /** Aligns that option with others that have an icon or an avatar. */
  anyIcon?: IconName;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

export function FilterChip<Value>({
  label,
  title = label,
  anyLabel,
  anyIcon,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const sheet = useDisclosure();
  const selectedOption = options.find(option => option.value === value);
  return (
    <>
      <Chip
        label={selectedOption?.label ?? label}
        hasDropdown
        isSelected={value !== undefined}
        onPress={sheet.open}
      />
      <SelectSheet<Value | undefined>
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        title={title}
        options={[
          {value: undefined, label: anyLabel, icon: anyIcon, tone: 'gray'},
          ...options,
        ]}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}
