import * as v from 'valibot';

import {splitIntoBatches} from '../utils/splitIntoBatches';

const MESSAGE_PREFIX = 'message:';
const SCAN_BATCH_SIZE = 64;
const TOMBSTONE_PAGES_KEY = 'tombstonePages';
const TOMBSTONES_PER_PAGE = 200;
export const MAX_TOMBSTONE_PAGE_COUNT = 1000;

/** Stands in for a deleted received message, so that a copy is recognized. */
export const TOMBSTONE = 'deleted';

const NULLABLE_NUMBER_SCHEMA = v.nullable(v.number());
const NULLABLE_STRING_SCHEMA = v.nullable(v.string());

const MESSAGE_SCHEMA = v.looseObject({
  id: v.string(),
  wireId: v.string(),
  conversationId: v.string(),
  senderId: v.string(),
  orderKey: v.string(),
  lamport: v.number(),
  kind: v.string(),
  body: v.string(),
  status: v.string(),
  createdAt: v.number(),
  receivedAt: v.number(),
  receiverIds: v.array(v.string()),
  replyTo: v.nullable(v.looseObject({kind: v.string(), body: v.string()})),
  lat: NULLABLE_NUMBER_SCHEMA,
  lon: NULLABLE_NUMBER_SCHEMA,
  media: v.nullable(v.looseObject({})),
  mediaPath: NULLABLE_STRING_SCHEMA,
});
const RECORD_SCHEMA = v.union([MESSAGE_SCHEMA, v.literal(TOMBSTONE)]);
const TOMBSTONE_PAGES_SCHEMA = v.object({first: v.number(), last: v.number()});
const TOMBSTONE_PAGE_SCHEMA = v.array(v.string());

const getMessageKey = id => MESSAGE_PREFIX + id;

const getTombstonePageKey = pageNumber => `tombstones:${pageNumber}`;

const isMessage = record => record !== null && record !== TOMBSTONE;

/** Resolves a message, `TOMBSTONE` or null. */
export const readMessageRecord = (transaction, id) =>
  transaction.read(getMessageKey(id), RECORD_SCHEMA);

export const readMessage = async (transaction, id) => {
  const record = await readMessageRecord(transaction, id);
  return isMessage(record) ? record : null;
};

/** Resolves the messages of `ids` that exist and are readable, in order. */
export const readMessages = async (transaction, ids) =>
  (await transaction.readMany(ids.map(getMessageKey), RECORD_SCHEMA)).filter(
    isMessage,
  );

/** Visits every stored message without the index. Only repairs need this. */
export const scanAllMessages = async (transaction, visitMessage) => {
  const keys = await transaction.listKeys(MESSAGE_PREFIX);
  for (const batch of splitIntoBatches(keys, SCAN_BATCH_SIZE)) {
    const records = await transaction.readMany(batch, RECORD_SCHEMA);
    records.filter(isMessage).forEach(visitMessage);
  }
};

export const setMessage = (transaction, message) =>
  transaction.set(getMessageKey(message.id), message);

const readTombstonePage = async (transaction, pageNumber) =>
  (await transaction.read(
    getTombstonePageKey(pageNumber),
    TOMBSTONE_PAGE_SCHEMA,
  )) ?? [];

const addTombstones = async (transaction, ids) => {
  let {first, last} = (await transaction.read(
    TOMBSTONE_PAGES_KEY,
    TOMBSTONE_PAGES_SCHEMA,
  )) ?? {first: 0, last: 0};
  let pageIds = await readTombstonePage(transaction, last);
  if (pageIds.length >= TOMBSTONES_PER_PAGE) {
    last += 1;
    pageIds = [];
  }
  if (last - first >= MAX_TOMBSTONE_PAGE_COUNT) {
    for (const id of await readTombstonePage(transaction, first)) {
      transaction.set(getMessageKey(id), null);
    }
    transaction.set(getTombstonePageKey(first), null);
    first += 1;
  }
  ids.forEach(id => transaction.set(getMessageKey(id), TOMBSTONE));
  transaction.set(getTombstonePageKey(last), [...pageIds, ...ids]);
  transaction.set(TOMBSTONE_PAGES_KEY, {first, last});
};

/** Erases the records of `ids`. Those not in `ownIds` leave a tombstone. */
export const eraseMessages = async (transaction, ids, ownIds) => {
  ownIds.forEach(id => transaction.set(getMessageKey(id), null));
  const receivedIds = ids.filter(id => !ownIds.includes(id));
  if (receivedIds.length > 0) {
    await addTombstones(transaction, receivedIds);
  }
};
