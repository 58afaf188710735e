import {useCallback} from 'react';
import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';
import {useErrorMessage} from '../../i18n';

const DURATION_MS = 4000;
const UNDO_DURATION_MS = 8000;

export interface ToastOptions {
  message: string;
  tone?: 'success' | 'error' | 'info';
  onUndo?: () => void;
}

let visibleToast: ToastOptions | null = null;

export function showToast(options: ToastOptions): void {
  AccessibilityInfo.announceForAccessibility(options.message);
  Toast.show({
    type: 'message',
    props: options,
    visibilityTime: options.onUndo ? UNDO_DURATION_MS : DURATION_MS,
    onShow: () => {
      visibleToast = options;
    },
    onHide: () => {
      visibleToast = null;
    },
  });
}

/** Moves the visible toast to the remaining host, so that closing a sheet does not remove its Undo. */
export function transferVisibleToast(): void {
  const toast = visibleToast;
  visibleToast = null;
  if (toast) {
    showToast(toast);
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
