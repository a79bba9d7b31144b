import * as v from 'valibot';

const FILES_KEY = 'transfers:files';
const USAGE_KEY = 'transfers:usage';

const FILES_SCHEMA = v.array(
  v.object({
    mediaId: v.pipe(v.string(), v.hexadecimal()),
    conversationId: v.string(),
    messageId: v.string(),
    startedAtMs: v.number(),
  }),
);

const USAGE_SCHEMA = v.object({
  startMs: v.number(),
  bytesBySender: v.record(v.string(), v.number()),
});

/**
 * Lists the media files that no message owns yet: downloads, and own files
 * about to be sent. A record is written before its file and removed after, so
 * that a launch can finish or delete whatever a dead process left.
 */
export const openTransferStorage = async database => {
  const storedRecords = (await database.read(FILES_KEY, FILES_SCHEMA)) ?? [];
  const records = new Map(storedRecords.map(each => [each.mediaId, each]));
  let usage = await database.read(USAGE_KEY, USAGE_SCHEMA);

  const getRecords = () => [...records.values()];

  return {
    getRecords,
    getUsage: () => usage,
    addRecord: async (record, nextUsage = usage) => {
      records.set(record.mediaId, record);
      try {
        await database.write({
          [FILES_KEY]: getRecords(),
          [USAGE_KEY]: nextUsage,
        });
      } catch (error) {
        records.delete(record.mediaId);
        throw error;
      }
      usage = nextUsage;
    },
    removeRecord: async mediaId => {
      if (records.delete(mediaId)) {
        await database.write({[FILES_KEY]: getRecords()});
      }
    },
  };
};
