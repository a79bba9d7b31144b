import * as v from 'valibot';

import {createRangeSchema} from '../utils/numbers';
import {COLOR_SCHEMA, NAME_SCHEMA} from '../utils/profile';

export const SOS_SUBTYPE = 32;
export const SOS_REPLY_SUBTYPE = 32;
// Every SOS of a phone uses this slot, so a store holds one SOS per sender.
export const SOS_SLOT_ID = '00000000-0000-4000-8000-000000000505';

const MAX_AGE_MS = 2 ** 41;
const MAX_ACCURACY_M = 2e7;
const AGE_SCHEMA = createRangeSchema(0, MAX_AGE_MS);

export const SOS_ID_SCHEMA = v.pipe(v.string(), v.uuid());

export const POSITION_ENTRIES = {
  lat: createRangeSchema(-90, 90),
  lon: createRangeSchema(-180, 180),
  accuracyM: createRangeSchema(0, MAX_ACCURACY_M),
};

// A bad detail is left out; it never costs the alarm.
const createDetailSchema = schema => v.fallback(v.nullable(schema), null);

export const SOS_PAYLOAD_SCHEMA = v.object({
  sosId: SOS_ID_SCHEMA,
  isActive: v.boolean(),
  name: NAME_SCHEMA,
  color: v.fallback(COLOR_SCHEMA, 0),
  ageMs: v.fallback(AGE_SCHEMA, 0),
  fix: createDetailSchema(v.object({...POSITION_ENTRIES, ageMs: AGE_SCHEMA})),
  batteryLevel: createDetailSchema(createRangeSchema(0, 1)),
});

export const REPLY_PAYLOAD_SCHEMA = v.object({
  sosId: SOS_ID_SCHEMA,
  name: NAME_SCHEMA,
  color: COLOR_SCHEMA,
  isOnWay: v.boolean(),
  sosVersion: v.pipe(v.number(), v.integer()),
});

/** Returns the time since `timeMs`; zero if the clock was set back past it. */
export const getAgeMs = (timeMs, nowMs) => Math.max(0, nowMs - timeMs);

/** Returns the payload for `own`. It holds ages, since clocks may disagree. */
export const createSosPayload = (own, {name, color, batteryLevel}, nowMs) => ({
  sosId: own.sosId,
  isActive: own.isActive,
  name,
  color,
  ageMs: getAgeMs(own.startedAtMs, nowMs),
  fix: own.fix && {
    lat: own.fix.lat,
    lon: own.fix.lon,
    accuracyM: own.fix.accuracyM,
    ageMs: getAgeMs(own.fix.measuredAtMs, nowMs),
  },
  batteryLevel: own.isActive ? batteryLevel : null,
});

/** Returns the fields of a chat message that holds `fix`. */
export const getMessagePosition = (
  {lat, lon, accuracyM, measuredAtMs},
  nowMs,
) => ({
  lat,
  lon,
  accuracyM,
  fixAgeMs: getAgeMs(measuredAtMs, nowMs),
});
