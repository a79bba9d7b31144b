import fc from 'fast-check';

import {createTransactions} from '../../src/storage/createTransactions';
import {openMessageIndex} from '../../src/storage/messageIndex';
import {
  eraseMessages,
  MAX_TOMBSTONE_PAGE_COUNT,
  readMessageRecord,
  TOMBSTONE,
} from '../../src/storage/messageStorage';
import {openDatabase} from '../../src/storage/openDatabase';
import {createFakeKeyValueStore} from '../fakes/createFakeKeyValueStore';

const openStorage = async () => {
  const services = {keyValueStore: createFakeKeyValueStore()};
  return createTransactions(await openDatabase({services}));
};

const formatKey = number => String(number).padStart(5, '0');

test('the index stays sorted through insertions and removals in any order', () =>
  fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(fc.nat(99999).map(formatKey), {
        minLength: 400,
        maxLength: 600,
      }),
      fc.nat(400),
      fc.nat(99999).map(formatKey),
      async (keys, removedCount, cursorKey) => {
        const runTransaction = await openStorage();
        const runOnIndex = runTask =>
          runTransaction(transaction =>
            runTask(
              openMessageIndex(transaction, {id: 'c', lastMessageId: null}),
            ),
          );
        for (const key of keys) {
          await runOnIndex(index => index.insertKey(key, 0));
        }
        await runOnIndex(index =>
          index.removeKeys(keys.slice(0, removedCount + 1).sort()),
        );

        const expected = keys.slice(removedCount + 1).sort();
        expect(
          await runOnIndex(index => index.readKeysAfter(null, 999)),
        ).toEqual(expected);
        expect(
          await runOnIndex(index => index.readKeysBefore(cursorKey, 150)),
        ).toEqual(expected.filter(key => key < cursorKey).slice(-150));
      },
    ),
    {seed: 1, numRuns: 10},
  ));

test('the oldest tombstones are dropped at the limit', async () => {
  const runTransaction = await openStorage();
  const createPageIds = pageNumber =>
    Array.from({length: 200}, (_, index) => `${pageNumber}-${index}`);
  const erasePage = pageNumber =>
    runTransaction(transaction =>
      eraseMessages(transaction, createPageIds(pageNumber), []),
    );

  for (let page = 0; page <= MAX_TOMBSTONE_PAGE_COUNT; page += 1) {
    await erasePage(page);
  }

  const readRecord = id =>
    runTransaction(transaction => readMessageRecord(transaction, id));
  expect([await readRecord('0-0'), await readRecord('1-0')]).toEqual([
    null,
    TOMBSTONE,
  ]);
});
