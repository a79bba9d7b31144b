import * as v from 'valibot';

const RECORD_COUNT_KEY = 'packetRecordCount';
const RECORD_COUNT_SCHEMA = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(0),
  v.maxValue(10000),
);

const RECORD_SCHEMA = v.object({
  channelId: v.string(),
  slotHash: v.string(),
  srcId: v.string(),
  dstId: v.string(),
  storageClass: v.number(),
  slotId: v.string(),
  version: v.number(),
  ttl: v.number(),
  createdAtMs: v.number(),
  byteCount: v.number(),
  packetBase64: v.nullable(v.string()),
});

const getRecordKey = recordIndex => `packet:${recordIndex}`;

/**
 * Numbered records for the packet store. Numbers are reused, so launch reads a
 * known range of keys. In memory `createdAtMs` is monotonic, and on disk it is
 * wall-clock time.
 */
export const openPacketStorage = async (database, clock) => {
  let recordCount =
    (await database.read(RECORD_COUNT_KEY, RECORD_COUNT_SCHEMA)) ?? 0;
  const indexes = Array.from({length: recordCount}, (_, index) => index);
  const records = await database.readMany(
    indexes.map(getRecordKey),
    RECORD_SCHEMA,
  );
  const freeIndexes = indexes.filter(index => records[index] === null);

  const getWallClockOffsetMs = () =>
    clock.getWallClockMs() - clock.getMonotonicMs();

  const restoreEntry = recordIndex => ({
    ...records[recordIndex],
    recordIndex,
    createdAtMs: Math.min(
      records[recordIndex].createdAtMs - getWallClockOffsetMs(),
      clock.getMonotonicMs(),
    ),
  });

  const storage = {
    allocateIndex: () => freeIndexes.pop() ?? recordCount++,
    writeEntry: ({recordIndex, createdAtMs, ...fields}) =>
      database.write({
        [getRecordKey(recordIndex)]: {
          ...fields,
          createdAtMs: createdAtMs + getWallClockOffsetMs(),
        },
        [RECORD_COUNT_KEY]: recordCount,
      }),
    removeEntries: entries => {
      const removedIndexes = entries.map(entry => entry.recordIndex);
      freeIndexes.push(...removedIndexes);
      return database.remove(removedIndexes.map(getRecordKey));
    },
  };
  return {
    storage,
    storedEntries: indexes.filter(index => records[index]).map(restoreEntry),
  };
};
