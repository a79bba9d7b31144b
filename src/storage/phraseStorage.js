import * as v from 'valibot';

const PHRASES_KEY = 'phrases';
const PHRASES_SCHEMA = v.array(v.object({id: v.string(), text: v.string()}));

export const readPhrases = async database =>
  (await database.read(PHRASES_KEY, PHRASES_SCHEMA)) ?? [];

export const writePhrases = (database, phrases) =>
  database.write({[PHRASES_KEY]: phrases});
