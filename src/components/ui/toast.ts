import {useCallback} from 'react';
import Toast from 'react-native-toast-message';
import {useErrorMessage} from '../../i18n';
import {announceMessage} from './announcements';

const DURATION_MS = 4000;
const UNDO_DURATION_MS = 8000;

export interface ToastOptions {
  message: string;
  tone?: 'success' | 'error' | 'info';
  onUndo?: () => void;
}

interface TimedToast {
  options: ToastOptions;
  expiresAt: number;
}

let visibleToast: TimedToast | null = null;

function presentToast(toast: TimedToast): void {
  Toast.show({
    type: 'message',
    props: toast.options,
    visibilityTime: toast.expiresAt - Date.now(),
    onShow: () => {
      visibleToast = toast;
    },
    onHide: () => {
      if (visibleToast === toast) {
        visibleToast = null;
      }
    },
  });
}

export function showToast(options: ToastOptions): void {
  announceMessage(options.message);
  const durationMs = options.onUndo ? UNDO_DURATION_MS : DURATION_MS;
  presentToast({options, expiresAt: Date.now() + durationMs});
}

export function hideToast(): void {
  visibleToast = null;
  Toast.hide();
}

/** Moves the visible toast to the remaining host, so that closing a sheet does not remove its Undo. */
export function transferVisibleToast(): void {
  const toast = visibleToast;
  visibleToast = null;
  if (toast) {
    presentToast(toast);
  } else {
    // `hideToast` reaches only the topmost host, so the remaining one may still show its toast.
    Toast.hide();
  }
}

/** Returns a function that shows any thrown value as an error toast. */
export function useErrorToast(): (error: unknown) => void {
  const getErrorMessage = useErrorMessage();
  return useCallback(
    error => showToast({message: getErrorMessage(error), tone: 'error'}),
    [getErrorMessage],
  );
}
