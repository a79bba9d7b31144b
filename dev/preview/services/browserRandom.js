const getRandomValues = array => window.crypto.getRandomValues(array);

/** The `random` service. A seed would repeat ids and nonces after a reload. */
export const browserRandom = {
  getBytes: byteCount => getRandomValues(new Uint8Array(byteCount)),
  getFloat: () => getRandomValues(new Uint32Array(1))[0] / 2 ** 32,
};
