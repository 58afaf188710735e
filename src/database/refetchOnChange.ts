import {Observable} from 'rxjs';

/**
 * Emits the result of `fetchResult` on subscription, and of `refetchResult` after each change.
 * Changes that arrive during a fetch cause one more fetch, not one each.
 */
export function refetchOnChange<Result>(
  changes: Observable<unknown>,
  fetchResult: () => Promise<Result>,
  refetchResult: () => Promise<Result>,
): Observable<Result> {
  return new Observable(subscriber => {
    let isFetching = false;
    let isStale = false;

    async function emitResults(
      fetchFirstResult: () => Promise<Result>,
    ): Promise<void> {
      isFetching = true;
      try {
        subscriber.next(await fetchFirstResult());
        while (isStale && !subscriber.closed) {
          isStale = false;
          subscriber.next(await refetchResult());
        }
      } catch (error) {
        subscriber.error(error);
      }
      isFetching = false;
    }

    void emitResults(fetchResult);
    return changes.subscribe(() => {
      if (isFetching) {
        isStale = true;
      } else {
        void emitResults(refetchResult);
      }
    });
  });
}
