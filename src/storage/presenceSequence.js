import * as v from 'valibot';

const KEY = 'presenceSequence';
const SEQUENCE_SCHEMA = v.pipe(
  v.number(),
  v.safeInteger(),
  v.minValue(0),
  v.maxValue(2 ** 47),
);

/** Returns the sequence number of this phone's last presence record. */
export const readPresenceSequence = async database =>
  (await database.read(KEY, SEQUENCE_SCHEMA)) ?? 0;

export const writePresenceSequence = (database, sequenceNumber) =>
  database.write({[KEY]: sequenceNumber});
