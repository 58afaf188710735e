/** Returns the `code` of a native module's rejection, or an empty string. */
export function getNativeErrorCode(error: unknown): string {
  return typeof error === 'object' && error !== null && 'code' in error
    ? String(error.code)
    : '';
}
