const COUNTER_RADIX = 36;
const COUNTER_WIDTH = 11;
// The year 4199. No clock reaches it, so a counter far above it was made up.
const MAX_CLOCK_COUNTER = 2 ** 46;
const MAX_COUNTER_STEP = 1000;

/** Returns a string whose code unit order is the order of a conversation. */
export const createOrderKey = (lamport, messageId) =>
  lamport.toString(COUNTER_RADIX).padStart(COUNTER_WIDTH, '0') + messageId;

export const getOrderKeyMessageId = orderKey => orderKey.slice(COUNTER_WIDTH);

export const compareOrderKeys = (first, second) =>
  Number(first.orderKey > second.orderKey) -
  Number(first.orderKey < second.orderKey);

/**
 * Returns the Lamport counter of a new own message. It never falls behind the
 * wall clock, so messages that know nothing of each other sort by time.
 */
export const getNextLamport = (conversationLamport, wallClockMs) =>
  Math.max(conversationLamport + 1, Math.min(wallClockMs, MAX_CLOCK_COUNTER));

/** Replaces a made-up counter, so that no sender can cause an overflow. */
export const sanitizeLamport = (lamport, conversationLamport) =>
  lamport <= Math.max(MAX_CLOCK_COUNTER, conversationLamport) + MAX_COUNTER_STEP
    ? lamport
    : conversationLamport + 1;
