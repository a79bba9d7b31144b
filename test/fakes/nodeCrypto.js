import crypto from 'node:crypto';

const derivedKeys = new Map();

/**
 * `node:crypto`, except that scrypt calls back within the current instant of
 * virtual time, and runs once for each set of arguments.
 */
export const nodeCrypto = {
  ...crypto,
  scrypt: (password, salt, keyLength, options, callback) => {
    const cacheKey = JSON.stringify([password, salt, keyLength, options]);
    if (!derivedKeys.has(cacheKey)) {
      const key = crypto.scryptSync(password, salt, keyLength, options);
      derivedKeys.set(cacheKey, key);
    }
    queueMicrotask(() => callback(null, derivedKeys.get(cacheKey)));
  },
};
