import {useRef} from 'react';

interface ActionAfterClose {
  /** Closes the overlay and schedules `action`. */
  closeThenRun: (action: () => void) => void;
  /** The overlay's `onClosed`. */
  runPendingAction: () => void;
}

/** Defers an action, which may present another modal, until an overlay has left the screen. */
export function useActionAfterClose(onClose: () => void): ActionAfterClose {
  const pendingAction = useRef<(() => void) | null>(null);
  return {
    closeThenRun: action => {
      pendingAction.current = action;
      onClose();
    },
    runPendingAction: () => {
      const action = pendingAction.current;
      pendingAction.current = null;
      action?.();
    },
  };
}
