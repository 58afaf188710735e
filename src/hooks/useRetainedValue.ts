import {useState} from 'react';

/** Returns `value`, or its last defined value while it is undefined. */
export function useRetainedValue<Value>(
  value: Value | undefined,
): Value | undefined {
  const [retainedValue, setRetainedValue] = useState(value);
  if (value !== undefined && value !== retainedValue) {
    setRetainedValue(value);
  }
  return value === undefined ? retainedValue : value;
}
