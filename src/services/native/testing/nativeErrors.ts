/** A rejection as a native module produces it. */
export function createNativeError(code: string, message = code) {
  return Object.assign(new Error(message), {code});
}
