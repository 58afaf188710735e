import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {type AppErrorCode, getErrorCode} from '../api/errors';
import {LimitExceededError} from '../database/syncOps/operationLimits';
import {DownloadError, FileTooLargeError, StorageFullError} from '../services';

/** Returns the key under `errors` that describes a thrown value. */
export function getErrorKey(error: unknown): AppErrorCode | 'storageFull' {
  if (error instanceof StorageFullError) {
    return 'storageFull';
  }
  if (error instanceof FileTooLargeError) {
    return 'fileTooLarge';
  }
  if (error instanceof LimitExceededError) {
    return 'limitExceeded';
  }
  if (error instanceof DownloadError && error.statusCode === null) {
    return 'noConnection';
  }
  return getErrorCode(error);
}

/** Returns a function that turns any thrown value into a message for the user. */
export function useErrorMessage(): (error: unknown) => string {
  const {t} = useTranslation();
  return useCallback(error => t(`errors.${getErrorKey(error)}`), [t]);
}
