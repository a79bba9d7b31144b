// Nearby keeps a link that is out of range open for 30 s, and drops its packets.
const CONFIRM_TIMEOUT_MS = 1000;
// Covers a round trip across 6 relays, and a repair on the way.
const DELIVERY_TIMEOUT_MS = 2500;

/**
 * Whether this phone's own live stream arrives: at a neighbor, and for a direct
 * stream also at its recipient.
 */
export const createReceptionStatus = (clock, {isDirect}) => {
  let firstSentAtMs = null;
  let confirmedAtMs = null;
  let deliveredAtMs = null;

  const isOverdue = (reportedAtMs, timeoutMs) =>
    firstSentAtMs !== null &&
    clock.getMonotonicMs() - (reportedAtMs ?? firstSentAtMs) >= timeoutMs;

  return {
    recordSend: () => {
      firstSentAtMs ??= clock.getMonotonicMs();
    },
    recordConfirmation: () => {
      confirmedAtMs = clock.getMonotonicMs();
    },
    recordDelivery: () => {
      deliveredAtMs = clock.getMonotonicMs();
    },
    isArriving: () =>
      !isOverdue(confirmedAtMs, CONFIRM_TIMEOUT_MS) &&
      !(isDirect && isOverdue(deliveredAtMs, DELIVERY_TIMEOUT_MS)),
    hasArrived: () => (isDirect ? deliveredAtMs : confirmedAtMs) !== null,
  };
};
