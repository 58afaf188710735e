import type {Tone} from '../../types';
import type {IconName} from './Icon';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
  /** Shows the initials of `label` instead of an icon. */
  hasAvatar?: boolean;
}

/** The props of a control that picks one of several options. */
export interface ChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
}

/** Returns `values` without `value` if it is among them, and otherwise with it. */
export function toggleValue<Value>(
  values: readonly Value[],
  value: Value,
): Value[] {
  return values.includes(value)
    ? values.filter(other => other !== value)
    : [...values, value];
}
