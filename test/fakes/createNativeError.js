/** Returns an error shaped like a rejection from a native module. */
export const createNativeError = code =>
  Object.assign(new Error(`Native call failed with ${code}`), {code});
