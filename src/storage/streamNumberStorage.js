import * as v from 'valibot';

const STREAM_NUMBERS_KEY = 'streamNumbers';

const NUMBER_SCHEMA = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const STREAM_NUMBERS_SCHEMA = v.object({
  ownNumber: NUMBER_SCHEMA,
  minNumbers: v.array(v.tuple([v.string(), NUMBER_SCHEMA])),
});

/** Returns `{ownNumber, minNumbers}`; the latter lists `[srcId, number]`. */
export const readStreamNumbers = async database =>
  (await database.read(STREAM_NUMBERS_KEY, STREAM_NUMBERS_SCHEMA)) ?? {
    ownNumber: 0,
    minNumbers: [],
  };

export const writeStreamNumbers = (database, streamNumbers) =>
  database.write({[STREAM_NUMBERS_KEY]: streamNumbers});
