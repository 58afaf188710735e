import {useEffect, useState} from 'react';
import type {Observable} from 'rxjs';

type Emission<Value> = {source: Observable<Value>} & (
  {value: Value} | {error: unknown}
);

/**
 * Returns the last value of `source`, which must be memoized, or undefined before its
 * first. An error of `source` is thrown to the nearest error boundary.
 */
export function useObservable<Value>(
  source: Observable<Value>,
): Value | undefined {
  const [emission, setEmission] = useState<Emission<Value>>();

  useEffect(() => {
    const subscription = source.subscribe({
      next: value => setEmission({source, value}),
      error: (error: unknown) => setEmission({source, error}),
    });
    return () => subscription.unsubscribe();
  }, [source]);

  if (emission?.source !== source) {
    return undefined;
  }
  if ('error' in emission) {
    throw emission.error;
  }
  return emission.value;
}
