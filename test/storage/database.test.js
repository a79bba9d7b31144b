import * as v from 'valibot';

import {migrateStorage} from '../../src/storage/migrations';
import {openDatabase} from '../../src/storage/openDatabase';
import {createFakeKeyValueStore} from '../fakes/createFakeKeyValueStore';

const openTestDatabase = async (entries = {}) => {
  const keyValueStore = createFakeKeyValueStore(
    new Map(Object.entries(entries)),
  );
  const logger = {logError: jest.fn()};
  const database = await openDatabase({services: {keyValueStore}, logger});
  return {database, keyValueStore, logger};
};

test('reads a write that the caller has not awaited', async () => {
  const {database} = await openTestDatabase();
  database.write({count: 1});

  expect(await database.read('count', v.number())).toBe(1);
});

test('reads more keys than AsyncStorage takes in one call', async () => {
  const {database} = await openTestDatabase({key2000: '7'});
  const keys = Array.from({length: 2001}, (_, index) => `key${index}`);

  expect((await database.readMany(keys, v.number())).at(-1)).toBe(7);
});

test('skips and logs an unreadable record', async () => {
  const {database, logger} = await openTestDatabase({bad: '{', good: '2'});

  expect(await database.readMany(['bad', 'good'], v.number())).toEqual([
    null,
    2,
  ]);
  expect(logger.logError).toHaveBeenCalledTimes(1);
});

test('keeps a copy of an unreadable record when its key is written', async () => {
  const {database, keyValueStore} = await openTestDatabase({bad: '{'});
  await database.read('bad', v.number());

  await database.write({bad: 1});

  expect(keyValueStore.entries.get('unreadable:bad')).toBe('{');
});

test('rejects a write to a full disk with STORAGE_FULL', async () => {
  const {database, keyValueStore} = await openTestDatabase();
  keyValueStore.isFull = true;

  await expect(database.write({count: 1})).rejects.toMatchObject({
    code: 'STORAGE_FULL',
  });
});

test('refuses data from a newer schema version', async () => {
  await expect(openTestDatabase({schemaVersion: '99'})).rejects.toMatchObject({
    code: 'STORAGE_TOO_NEW',
  });
});

test('runs only the migrations after the stored version', async () => {
  const keyValueStore = createFakeKeyValueStore(
    new Map([['schemaVersion', '2']]),
  );

  await migrateStorage(keyValueStore, [
    async () => ({first: '1'}),
    async () => ({second: '2'}),
  ]);

  expect(Object.fromEntries(keyValueStore.entries)).toEqual({
    schemaVersion: '3',
    second: '2',
  });
});
