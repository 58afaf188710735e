import {filter, firstValueFrom} from 'rxjs';
import type {Observable} from 'rxjs';

/** Resolves with the first value of `source` that satisfies `isExpected`. */
export function waitUntil<Value>(
  source: Observable<Value>,
  isExpected: (value: Value) => boolean,
) {
  return firstValueFrom(source.pipe(filter(isExpected)));
}
