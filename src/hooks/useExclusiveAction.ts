import {useRef} from 'react';
import {useErrorToast} from '../components/ui';

/** Wraps a local write so that a failure shows a toast and a double tap runs it once. */
export function useExclusiveAction<Args extends unknown[]>(
  runAction: (...args: Args) => Promise<void>,
): (...args: Args) => void {
  const showError = useErrorToast();
  const isRunning = useRef(false);

  return (...args) => {
    if (!isRunning.current) {
      isRunning.current = true;
      runAction(...args)
        .catch(showError)
        .finally(() => {
          isRunning.current = false;
        });
    }
  };
}
