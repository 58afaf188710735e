import {startTransition, useOptimistic} from 'react';

/**
 * Returns the value that a control displays, and its change handler. The handler calls
 * `onChange` at once, but only the control renders before the next paint. The rest of
 * the runner follows in a transition, which the next tap or keystroke can interrupt.
 */
export function useOptimisticInput<Value>(
  value: Value,
  onChange: (value: Value) => void,
): [Value, (value: Value) => void] {
  const [optimisticValue, setOptimisticValue] = useOptimistic(value);

  function handleChange(nextValue: Value): void {
    startTransition(() => {
      setOptimisticValue(nextValue);
      onChange(nextValue);
    });
  }

  return [optimisticValue, handleChange];
}
