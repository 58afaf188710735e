import EventSource from 'react-native-sse';
import {
  catchError,
  defer,
  ignoreElements,
  Observable,
  repeat,
  startWith,
  takeUntil,
  tap,
  timeout,
  timer,
} from 'rxjs';
import {formatAuthorization} from '../api/createApi';
import type {Api} from '../api/createApi';
import {computeBackoffDelay} from './backoff';

/** The server sends a heartbeat every 15 s, and the library reports no closed stream. */
const IDLE_TIMEOUT_MS = 35_000;
/** The library keeps a connection's whole response in memory. */
const MAX_CONNECTION_AGE_MS = 15 * 60 * 1000;
/** The app is in the foreground, so this is far below the queue's limit. */
const MAX_RECONNECT_DELAY_MS = 30_000;

/** Opens one connection, which emits the company's change counter until it fails. */
export type ConnectEvents = (api: Api, companyId: string) => Observable<number>;

export const connectEventSource: ConnectEvents = (api, companyId) =>
  new Observable(subscriber => {
    const source = new EventSource<'counter' | 'heartbeat' | 'end'>(
      api.baseUrl + api.client.getStreamEventsUrl(companyId),
      {
        headers: {Authorization: formatAuthorization(api.getToken())},
        // The library's own polling would retry a 401 for ever.
        pollingInterval: 0,
        timeoutBeforeConnection: 0,
      },
    );
    for (const type of ['counter', 'heartbeat'] as const) {
      source.addEventListener(type, event =>
        subscriber.next(Number(event.data)),
      );
    }
    for (const type of ['error', 'end'] as const) {
      source.addEventListener(type, event => subscriber.error(event));
    }
    return () => source.close();
  });

/** Emits each counter of `connection` and null when it drops, and reconnects with backoff. */
export function keepConnected(
  connection: Observable<number>,
): Observable<number | null> {
  return defer(() => {
    let failureCount = 0;
    return connection.pipe(
      timeout({each: IDLE_TIMEOUT_MS}),
      takeUntil(timer(MAX_CONNECTION_AGE_MS)),
      tap(() => {
        failureCount = 0;
      }),
      catchError(() => {
        failureCount += 1;
        const delayMs = Math.min(
          computeBackoffDelay(failureCount),
          MAX_RECONNECT_DELAY_MS,
        );
        return timer(delayMs).pipe(ignoreElements(), startWith(null));
      }),
      repeat(),
    );
  });
}
