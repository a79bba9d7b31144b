import * as v from 'valibot';

import {TALK_ENTRY_FIELDS} from './talkHistoryStorage';

const RECORDINGS_KEY = 'recordings';

const RECORDINGS_SCHEMA = v.array(
  v.object({
    ...TALK_ENTRY_FIELDS,
    path: v.string(),
    waveform: v.array(v.number()),
  }),
);

export const readRecordings = async database =>
  (await database.read(RECORDINGS_KEY, RECORDINGS_SCHEMA)) ?? [];

export const writeRecordings = (database, recordings) =>
  database.write({[RECORDINGS_KEY]: recordings});
