import {Observable} from 'rxjs';

/**
 * Emits the result of `fetchResult` on subscription and after each change. Changes
 * that arrive while a refetch waits share it. `queueRefetch` must run one at a time.
 */
export function refetchOnChange<Result>(
  changes: Observable<unknown>,
  fetchResult: () => Promise<Result>,
  queueRefetch: (refetchResult: () => Promise<void>) => void,
): Observable<Result> {
  return new Observable(subscriber => {
    async function emitResult(): Promise<void> {
      try {
        subscriber.next(await fetchResult());
      } catch (error) {
        subscriber.error(error);
      }
    }

    const firstEmission = emitResult();
    let isQueued = false;

    async function refetchResult(): Promise<void> {
      await firstEmission;
      isQueued = false;
      if (!subscriber.closed) {
        await emitResult();
      }
    }

    return changes.subscribe(() => {
      if (!isQueued) {
        isQueued = true;
        queueRefetch(refetchResult);
      }
    });
  });
}
