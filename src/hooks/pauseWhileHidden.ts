import {
  distinctUntilChanged,
  Observable,
  repeat,
  switchMap,
  takeUntil,
} from 'rxjs';
import {isSameResult} from '../database/isSameResult';

type FocusEventType = 'blur' | 'focus';

interface ScreenEvents {
  addListener(type: FocusEventType, listener: () => void): () => void;
}

function observeEvents(
  screen: ScreenEvents,
  type: FocusEventType,
): Observable<void> {
  return new Observable(subscriber =>
    screen.addListener(type, () => subscriber.next()),
  );
}

/**
 * Unsubscribes from `results` at the first of `commits` while `screen` is hidden, and
 * subscribes again on its next focus. A screen that missed no commit fetches nothing.
 */
export function pauseWhileHidden<Result>(
  results: Observable<Result>,
  commits: Observable<unknown>,
  screen: ScreenEvents,
): Observable<Result> {
  const focusEvents = observeEvents(screen, 'focus');
  const commitsWhileHidden = observeEvents(screen, 'blur').pipe(
    switchMap(() => commits.pipe(takeUntil(focusEvents))),
  );
  return results.pipe(
    takeUntil(commitsWhileHidden),
    repeat({delay: () => focusEvents}),
    distinctUntilChanged<Result>(isSameResult),
  );
}
