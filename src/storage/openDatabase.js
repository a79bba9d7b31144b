import {AppError} from '../utils/AppError';
import {createTaskQueue} from '../utils/createTaskQueue';
import {parseJson} from '../utils/json';
import {splitIntoBatches} from '../utils/splitIntoBatches';
import {migrateStorage} from './migrations';

const MAX_KEYS_PER_CALL = 999;
const UNREADABLE_PREFIX = 'unreadable:';

/**
 * JSON records on the `keyValueStore` service. Calls run in order, because
 * AsyncStorage does not order them.
 */
export const openDatabase = async ({services: {keyValueStore}, logger}) => {
  await migrateStorage(keyValueStore);
  const runInOrder = createTaskQueue();
  // The copy of an unreadable record is committed with the write that replaces it.
  const unreadableTexts = new Map();

  const parseRecord = (key, text, schema) => {
    if (text === null || text === 'null') {
      return null;
    }
    const value = parseJson(schema, text);
    if (value === null) {
      unreadableTexts.set(key, text);
      logger.logError(
        'database',
        new AppError(
          'RECORD_UNREADABLE',
          `Record "${key}" does not fit its schema`,
        ),
      );
    }
    return value;
  };

  const readRecords = async (keys, schema) => {
    const values = [];
    for (const batch of splitIntoBatches(keys, MAX_KEYS_PER_CALL)) {
      const texts = await keyValueStore.getMany(batch);
      values.push(...batch.map(key => parseRecord(key, texts[key], schema)));
    }
    return values;
  };

  const writeTexts = async entries => {
    const replacedKeys = entries
      .map(([key]) => key)
      .filter(key => unreadableTexts.has(key));
    const copies = replacedKeys.map(key => [
      UNREADABLE_PREFIX + key,
      unreadableTexts.get(key),
    ]);
    try {
      await keyValueStore.setMany(Object.fromEntries([...entries, ...copies]));
    } catch (cause) {
      throw new AppError(
        'STORAGE_FULL',
        `Writing ${entries.length} records failed`,
        {cause},
      );
    }
    replacedKeys.forEach(key => unreadableTexts.delete(key));
  };

  const removeRecords = async keys => {
    for (const batch of splitIntoBatches(keys, MAX_KEYS_PER_CALL)) {
      await keyValueStore.removeMany(batch);
      batch.forEach(key => unreadableTexts.delete(key));
    }
  };

  const readMany = (keys, schema) =>
    runInOrder(() => readRecords(keys, schema));

  return {
    /** Resolves to null for a missing record or one that fails `schema`. */
    read: async (key, schema) => (await readMany([key], schema))[0],
    readMany,
    /** Writes all of `valuesByKey` or none. Rejects with STORAGE_FULL. */
    write: valuesByKey => {
      const entries = Object.entries(valuesByKey).map(([key, value]) => [
        key,
        JSON.stringify(value),
      ]);
      return runInOrder(() => writeTexts(entries));
    },
    remove: keys => runInOrder(() => removeRecords(keys)),
    listKeys: prefix =>
      runInOrder(async () =>
        (await keyValueStore.getAllKeys()).filter(key =>
          key.startsWith(prefix),
        ),
      ),
  };
};
