import {MINUTE_MS} from '../utils/time';

const COUNTER_RADIX = 36;
const COUNTER_WIDTH = 11;
const LAG_TOLERANCE_MS = MINUTE_MS;
// The year 4199. No clock reaches it, so a counter above it was made up.
const MAX_CLOCK_COUNTER = 2 ** 46;
const MAX_COUNTER_STEP = 1000;

const formatCounter = counter =>
  counter.toString(COUNTER_RADIX).padStart(COUNTER_WIDTH, '0');

/** Returns a string whose code unit order is the order of a conversation. */
export const createOrderKey = ({position, lamport, id}) =>
  formatCounter(position) + formatCounter(lamport) + id;

export const getOrderKeyMessageId = orderKey =>
  orderKey.slice(2 * COUNTER_WIDTH);

export const getOrderKeyPosition = orderKey =>
  parseInt(orderKey.slice(0, COUNTER_WIDTH), COUNTER_RADIX);

export const compareOrderKeys = (first, second) =>
  Number(first.orderKey > second.orderKey) -
  Number(first.orderKey < second.orderKey);

/**
 * Returns the Lamport counter of a new own message. It never falls behind the
 * wall clock, so a newcomer's first message sorts after older history.
 */
export const getNextLamport = (conversationLamport, wallClockMs) =>
  Math.max(conversationLamport + 1, Math.min(wallClockMs, MAX_CLOCK_COUNTER));

/** Replaces a made-up counter, so that no sender can cause an overflow. */
export const sanitizeLamport = (lamport, conversationLamport) =>
  lamport <= Math.max(MAX_CLOCK_COUNTER, conversationLamport) + MAX_COUNTER_STEP
    ? lamport
    : conversationLamport + 1;

/**
 * Returns where a received message sorts: at its counter, and after the message
 * that it quotes. A live message whose counter lags by more than its age comes
 * from a phone that has seen none of the recent history and has a slow clock;
 * it goes to the end, where it is noticed.
 */
export const getReceivedPosition = ({
  lamport,
  ageMs,
  isFromStore,
  conversationLamport,
  quotedPosition = 0,
}) => {
  const isLagging =
    !isFromStore && conversationLamport - lamport > ageMs + LAG_TOLERANCE_MS;
  return Math.max(
    isLagging ? conversationLamport + 1 : lamport,
    quotedPosition,
  );
};
