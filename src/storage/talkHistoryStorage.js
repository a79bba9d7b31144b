import * as v from 'valibot';

const TALK_HISTORY_KEY = 'talkHistory';

export const TALK_ENTRY_FIELDS = {
  id: v.string(),
  senderId: v.string(),
  recipientId: v.nullable(v.string()),
  startedAt: v.number(),
  durationMs: v.number(),
  isMissed: v.boolean(),
};

const TALK_HISTORY_SCHEMA = v.array(v.object(TALK_ENTRY_FIELDS));

export const readTalkHistory = async database =>
  (await database.read(TALK_HISTORY_KEY, TALK_HISTORY_SCHEMA)) ?? [];

export const writeTalkHistory = (database, entries) =>
  database.write({[TALK_HISTORY_KEY]: entries});
