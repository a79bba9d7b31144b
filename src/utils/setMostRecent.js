/**
 * Sets `key` as the most recent entry of `map`. Past `maxSize` it removes the
 * least recent entry and returns its value; otherwise it returns null.
 */
export const setMostRecent = (map, key, value, maxSize) => {
  map.delete(key);
  map.set(key, value);
  if (map.size <= maxSize) {
    return null;
  }
  const [oldestKey, oldestValue] = map.entries().next().value;
  map.delete(oldestKey);
  return oldestValue;
};
