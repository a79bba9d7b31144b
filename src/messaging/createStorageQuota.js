import {createRateLimiter} from '../mesh/createRateLimiter';

const RECORD_OVERHEAD_BYTES = 1000;
// One token is one byte of storage.
const SENDER_QUOTA = {burstCount: 4e6, countPerSecond: 70};
// New identities are free, so everyone the user does not know shares one quota.
const UNTRUSTED_QUOTA = {burstCount: 16e6, countPerSecond: 280};

/**
 * Bounds how fast other phones can fill this one's storage. Returns a function
 * that charges a message to its quotas, or returns false if one is used up.
 */
export const createStorageQuota = clock => {
  const takeSenderBytes = createRateLimiter(clock, SENDER_QUOTA);
  const takeUntrustedBytes = createRateLimiter(clock, UNTRUSTED_QUOTA);
  return ({senderId, isTrusted, payloadBytes}) => {
    const costBytes = payloadBytes + RECORD_OVERHEAD_BYTES;
    return (
      takeSenderBytes(senderId, costBytes) &&
      (isTrusted || takeUntrustedBytes('untrusted', costBytes))
    );
  };
};
