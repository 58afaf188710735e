import {Observable} from 'rxjs';

/**
 * Emits the result of `fetchResult` on subscription and after each change.
 * Changes that arrive during a fetch cause one more fetch, not one each.
 */
export function refetchOnChange<Result>(
  changes: Observable<unknown>,
  fetchResult: () => Promise<Result>,
): Observable<Result> {
  return new Observable(subscriber => {
    let isFetching = false;
    let isStale = false;

    async function refetchResult(): Promise<void> {
      isStale = true;
      if (isFetching) {
        return;
      }
      isFetching = true;
      try {
        while (isStale && !subscriber.closed) {
          isStale = false;
          subscriber.next(await fetchResult());
        }
      } catch (error) {
        subscriber.error(error);
      }
      isFetching = false;
    }

    void refetchResult();
    return changes.subscribe(refetchResult);
  });
}
