import * as v from 'valibot';

import {MEDIA_SCHEMA} from '../media/mediaSchema';
import {encodeJson} from '../utils/json';
import {createRangeSchema} from '../utils/numbers';
import {PROFILE_SCHEMA} from '../utils/profile';
import {DAY_MS} from '../utils/time';
import {MEDIA_KINDS} from './message';
import {MAX_EXCERPT_CODE_UNITS, TEXT_SCHEMA} from './textRules';

/** The `subtype` of the MSG, ACK, READ and TYPING packets of messaging. */
export const Subtype = {CONTENT: 0, CONFIRMATION: 1, WITHDRAWAL: 2, COUNTER: 3};

export const MAX_RECEIPT_BATCH_SIZE = 100;
const MAX_AGE_MS = 365 * DAY_MS;

const WIRE_ID_SCHEMA = v.pipe(v.string(), v.uuid());
const WIRE_IDS_SCHEMA = v.optional(
  v.pipe(v.array(WIRE_ID_SCHEMA), v.maxLength(MAX_RECEIPT_BATCH_SIZE)),
  [],
);
const INTEGER_SCHEMA = v.pipe(v.number(), v.safeInteger());
const LAMPORT_SCHEMA = v.pipe(INTEGER_SCHEMA, v.minValue(0));
const OPTIONAL_MEASURE_SCHEMA = v.nullish(
  createRangeSchema(0, Number.MAX_SAFE_INTEGER),
);

/** What a user can send. Text errors are error codes. */
export const CONTENT_SCHEMA = v.variant('kind', [
  v.object({kind: v.literal('text'), body: TEXT_SCHEMA}),
  v.object({
    kind: v.literal('location'),
    lat: createRangeSchema(-90, 90),
    lon: createRangeSchema(-180, 180),
    accuracyM: OPTIONAL_MEASURE_SCHEMA,
    fixAgeMs: OPTIONAL_MEASURE_SCHEMA,
  }),
  v.object({kind: v.picklist(MEDIA_KINDS), media: MEDIA_SCHEMA}),
]);

export const MESSAGE_PAYLOAD_SCHEMA = v.object({
  id: WIRE_ID_SCHEMA,
  lamport: LAMPORT_SCHEMA,
  sentAt: INTEGER_SCHEMA,
  ageMs: v.pipe(createRangeSchema(0, MAX_AGE_MS), v.integer()),
  sender: PROFILE_SCHEMA,
  content: CONTENT_SCHEMA,
  replyTo: v.optional(
    v.object({
      id: v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/)),
      senderId: v.pipe(v.string(), v.regex(/^[0-9a-f]{32}$/)),
      kind: v.picklist(['text', 'location', 'sos', ...MEDIA_KINDS]),
      body: v.pipe(v.string(), v.maxLength(MAX_EXCERPT_CODE_UNITS)),
    }),
  ),
});

export const RECEIPT_PAYLOAD_SCHEMA = v.object({
  envelope: WIRE_IDS_SCHEMA,
  delivered: WIRE_IDS_SCHEMA,
  read: WIRE_IDS_SCHEMA,
  batchId: v.optional(INTEGER_SCHEMA),
  sender: v.optional(PROFILE_SCHEMA),
});

export const CONFIRMATION_PAYLOAD_SCHEMA = v.object({batchId: INTEGER_SCHEMA});

export const COUNTER_PAYLOAD_SCHEMA = v.object({lamport: LAMPORT_SCHEMA});

const getContent = ({kind, body, lat, lon, accuracyM, fixAgeMs, media}) => {
  if (kind === 'text') {
    return {kind, body};
  }
  return kind === 'location'
    ? {kind, lat, lon, accuracyM, fixAgeMs}
    : {kind, media};
};

// An age outside the range means that the clock was corrected in between.
const getAgeMs = (createdAt, wallClockMs) => {
  const ageMs = wallClockMs - createdAt;
  return ageMs >= 0 && ageMs <= MAX_AGE_MS ? ageMs : 0;
};

/** Returns the payload of one attempt to send an own `message`. */
export const encodeMessagePayload = (message, {name, color}, wallClockMs) => {
  const {wireId, lamport, createdAt, replyTo} = message;
  return encodeJson({
    id: wireId,
    lamport,
    sentAt: createdAt,
    ageMs: getAgeMs(createdAt, wallClockMs),
    sender: {name, color},
    content: getContent(message),
    ...(replyTo && {
      replyTo: {
        id: replyTo.wireId,
        senderId: replyTo.senderId,
        kind: replyTo.kind,
        body: replyTo.body,
      },
    }),
  });
};
