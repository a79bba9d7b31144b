const UINT32_RANGE = 2 ** 32;

/** The `random` service, on the react-native-get-random-values polyfill. */
export const createRandom = () => ({
  getBytes: byteCount =>
    global.crypto.getRandomValues(new Uint8Array(byteCount)),
  getFloat: () =>
    global.crypto.getRandomValues(new Uint32Array(1))[0] / UINT32_RANGE,
});
