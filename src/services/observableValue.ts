import type {Unsubscribe} from './system';

export interface ObservableValue<Value> {
  get(): Value;
  /** Notifies the listeners, unless `value` is the current one. */
  set(value: Value): void;
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

export function createObservableValue<Value>(
  initialValue: Value,
): ObservableValue<Value> {
  let currentValue = initialValue;
  const listeners = new Set<(value: Value) => void>();
  return {
    get: () => currentValue,
    set(value) {
      if (value !== currentValue) {
        currentValue = value;
        [...listeners].forEach(listener => listener(value));
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
