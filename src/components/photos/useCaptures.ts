import {useIsFocused} from '@react-navigation/native';
import {useMemo, useSyncExternalStore} from 'react';
import {shallowEqual} from 'react-redux';
import {getHolderId} from '../../database/media/tables';
import type {PhotoScope} from '../../database/media/tables';
import {useSession} from '../../session/hooks';
import type {QueuedCapture} from '../../sync/media/CaptureQueue';
import {getScopeAnswerKey} from './photoScope';

function skipSubscription(): () => void {
  return () => {};
}

function isInScope(
  capture: QueuedCapture,
  holderId: string,
  answerKey: string | null,
): boolean {
  return (
    capture.holderId === holderId &&
    (answerKey === null || getScopeAnswerKey(capture.target) === answerKey)
  );
}

/** Returns the shots of `scope` that are not photos yet. Other scopes cause no render. */
export function useCaptures(scope: PhotoScope): QueuedCapture[] {
  const {captures} = useSession().media.captureQueue;
  const holderId = getHolderId(scope);
  const answerKey = getScopeAnswerKey(scope);

  const getSnapshot = useMemo(() => {
    let snapshot: QueuedCapture[] = [];
    return () => {
      const matches = captures
        .get()
        .filter(capture => isInScope(capture, holderId, answerKey));
      snapshot = shallowEqual(snapshot, matches) ? snapshot : matches;
      return snapshot;
    };
  }, [answerKey, captures, holderId]);

  // The screens under the camera must not render at each press.
  const subscribe = useIsFocused() ? captures.subscribe : skipSubscription;
  return useSyncExternalStore(subscribe, getSnapshot);
}

export function useCaptureCount(draftId: string): number {
  return useCaptures({draftId}).length;
}

/** Whether a shot of `scope` failed to become a photo. A shot that succeeds causes no render. */
export function useHasBlockedCapture(scope: PhotoScope): boolean {
  const {captures} = useSession().media.captureQueue;
  return useSyncExternalStore(captures.subscribe, () =>
    captures
      .get()
      .some(
        capture =>
          capture.error &&
          isInScope(capture, getHolderId(scope), getScopeAnswerKey(scope)),
      ),
  );
}
