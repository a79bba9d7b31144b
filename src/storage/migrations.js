import {AppError} from '../utils/AppError';

const SCHEMA_VERSION_KEY = 'schemaVersion';

/**
 * The function at index N upgrades the stored data from version N + 1. It
 * returns the entries to write, which are committed with the new version.
 */
const MIGRATIONS = [];

/** Brings `keyValueStore` to the current schema version. */
export const migrateStorage = async (
  keyValueStore,
  migrations = MIGRATIONS,
) => {
  const currentVersion = migrations.length + 1;
  const storedText = await keyValueStore.getItem(SCHEMA_VERSION_KEY);
  if (storedText === null) {
    await keyValueStore.setMany({[SCHEMA_VERSION_KEY]: `${currentVersion}`});
    return;
  }
  const storedVersion = Number(storedText);
  if (storedVersion > currentVersion) {
    throw new AppError(
      'STORAGE_TOO_NEW',
      `schemaVersion must be at most ${currentVersion}, found ${storedVersion}`,
    );
  }
  for (let version = storedVersion; version < currentVersion; version++) {
    const entries = await migrations[version - 1](keyValueStore);
    await keyValueStore.setMany({
      ...entries,
      [SCHEMA_VERSION_KEY]: `${version + 1}`,
    });
  }
};
