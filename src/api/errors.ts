import {isAxiosError} from 'axios';
import type {ErrorBody, ErrorCode} from '../types';

export type AppErrorCode = ErrorCode | 'noConnection' | 'unexpected';

/** Returns the API's own error body, or null for any other failure. */
export function getErrorBody(error: unknown): ErrorBody | null {
  const body = isAxiosError<Partial<ErrorBody> | null>(error)
    ? error.response?.data
    : null;
  return typeof body?.code === 'string' && typeof body.message === 'string'
    ? {code: body.code, message: body.message}
    : null;
}

/** An answer from a proxy or a captive portal counts as `noConnection`. */
export function getErrorCode(error: unknown): AppErrorCode {
  if (!isAxiosError(error)) {
    return 'unexpected';
  }
  return getErrorBody(error)?.code ?? 'noConnection';
}
