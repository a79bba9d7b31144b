// A claim is `{speakerId, recipientId, counter}`: a transmission, or a wait for
// one. Its `recipientId` is null if it addresses everyone.

const MAX_COUNTER = 0xffffffff;
const MAX_COUNTER_STEP = 0xffff;

export const isGroupClaim = claim => claim.recipientId === null;

/** Sorts by Lamport counter, then by peer id. Every phone gets the same order. */
export const compareClaims = (first, second) =>
  first.counter - second.counter ||
  Number(first.speakerId > second.speakerId) -
    Number(first.speakerId < second.speakerId);

export const isClaimAhead = (claim, other) => compareClaims(claim, other) < 0;

export const findFirstClaim = claims =>
  [...claims].sort(compareClaims)[0] ?? null;

/** The step is limited, so that one faulty value cannot exhaust the counter. */
export const advanceCounter = (counter, observedCounter) =>
  Math.min(
    Math.max(counter, observedCounter),
    counter + MAX_COUNTER_STEP,
    MAX_COUNTER,
  );

/** Returns true if the own running `claim` must stop for `incoming`. */
export const shouldYieldTo = (claim, incoming) => {
  if (isGroupClaim(claim)) {
    return isGroupClaim(incoming) && isClaimAhead(incoming, claim);
  }
  return (
    incoming.speakerId === claim.recipientId &&
    (isGroupClaim(incoming) || isClaimAhead(incoming, claim))
  );
};

/**
 * Returns the one of `transmissions` that this phone attends to, or null. It
 * stays with the kind that it hears now; otherwise one-to-one talk goes first.
 */
export const chooseTransmission = ({transmissions, current, isMuted}) => {
  const group = findFirstClaim(transmissions.filter(isGroupClaim));
  const direct = findFirstClaim(
    transmissions.filter(
      claim => !isGroupClaim(claim) && !isMuted(claim.speakerId),
    ),
  );
  if (transmissions.includes(current) && !isMuted(current.speakerId)) {
    return isGroupClaim(current) ? group : current;
  }
  return direct ?? group;
};
