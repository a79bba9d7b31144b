import {createNativeError} from './createNativeError';

const MAX_KEYS_PER_CALL = 999;

const checkKeyCount = keys => {
  if (keys.length > MAX_KEYS_PER_CALL) {
    throw new RangeError(`keys.length must be 0-999, received ${keys.length}`);
  }
};

/** AsyncStorage 3 in memory. Tests set `isFull` and read `entries`. */
export const createFakeKeyValueStore = (entries = new Map()) => {
  const getValue = key => entries.get(key) ?? null;
  const store = {
    entries,
    isFull: false,
    getItem: async key => getValue(key),
    getMany: async keys => {
      checkKeyCount(keys);
      return Object.fromEntries(keys.map(key => [key, getValue(key)]));
    },
    setMany: async valuesByKey => {
      checkKeyCount(Object.keys(valuesByKey));
      if (store.isFull) {
        throw createNativeError('SQLITE_FULL');
      }
      Object.entries(valuesByKey).forEach(entry => entries.set(...entry));
    },
    removeMany: async keys => {
      checkKeyCount(keys);
      keys.forEach(key => entries.delete(key));
    },
    getAllKeys: async () => [...entries.keys()],
    clear: async () => entries.clear(),
  };
  return store;
};
