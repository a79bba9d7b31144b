/** A map that drops its least recently used entry beyond `maxEntryCount`. */
export const createLruCache = maxEntryCount => {
  const entries = new Map();

  const set = (key, value) => {
    entries.delete(key);
    entries.set(key, value);
    if (entries.size > maxEntryCount) {
      entries.delete(entries.keys().next().value);
    }
    return value;
  };

  const get = key =>
    entries.has(key) ? set(key, entries.get(key)) : undefined;

  return {get, set};
};
