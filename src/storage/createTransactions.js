import {createTaskQueue} from '../utils/createTaskQueue';

const MAX_CACHED_RECORD_COUNT = 64;

/**
 * Returns `runTransaction(runTask)`, which runs read-modify-write tasks one at
 * a time and commits each task's changes in one atomic write. Recently used
 * records are cached, so values must not be mutated, and their keys must not be
 * written in any other way.
 */
export const createTransactions = database => {
  const runInOrder = createTaskQueue();
  const cache = new Map();

  const cacheRecord = (key, value) => {
    cache.delete(key);
    cache.set(key, value);
    if (cache.size > MAX_CACHED_RECORD_COUNT) {
      cache.delete(cache.keys().next().value);
    }
    return value;
  };

  const createTransaction = (changes, commitListeners) => ({
    read: async (key, schema) => {
      if (changes.has(key)) {
        return changes.get(key);
      }
      return cacheRecord(
        key,
        cache.has(key) ? cache.get(key) : await database.read(key, schema),
      );
    },
    readMany: async (keys, schema) =>
      (await database.readMany(keys, schema)).map((value, index) =>
        changes.has(keys[index]) ? changes.get(keys[index]) : value,
      ),
    listKeys: database.listKeys,
    /** A null `value` removes the record. */
    set: (key, value) => changes.set(key, value),
    onCommit: listener => commitListeners.push(listener),
  });

  // A write and a removal are not atomic together, so the write stores null.
  const commitChanges = async changes => {
    await database.write(Object.fromEntries(changes));
    changes.forEach((value, key) => cacheRecord(key, value));
  };

  return runTask =>
    runInOrder(async () => {
      const changes = new Map();
      const commitListeners = [];
      const result = await runTask(createTransaction(changes, commitListeners));
      if (changes.size > 0) {
        await commitChanges(changes);
      }
      commitListeners.forEach(listener => listener());
      const nullKeys = [...changes.keys()].filter(key => !changes.get(key));
      if (nullKeys.length > 0) {
        await database.remove(nullKeys);
      }
      return result;
    });
};
