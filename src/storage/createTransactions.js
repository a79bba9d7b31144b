import {createLruCache} from '../utils/createLruCache';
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
  const cache = createLruCache(MAX_CACHED_RECORD_COUNT);

  const createTransaction = (changes, commitListeners) => ({
    read: async (key, schema) => {
      if (changes.has(key)) {
        return changes.get(key);
      }
      const cached = cache.get(key);
      return cached === undefined
        ? cache.set(key, await database.read(key, schema))
        : cached;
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
    changes.forEach((value, key) => cache.set(key, value));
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
