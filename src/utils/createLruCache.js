import {setMostRecent} from './setMostRecent';

/** A map that drops its least recently used entry beyond `maxEntryCount`. */
export const createLruCache = maxEntryCount => {
  const entries = new Map();

  const set = (key, value) => {
    setMostRecent(entries, key, value, maxEntryCount);
    return value;
  };

  const get = key =>
    entries.has(key) ? set(key, entries.get(key)) : undefined;

  return {get, set};
};
