export const WINDOW_PACKET_COUNT = 256;
export const UNSEEN_TTL = -1;

/** The highest ttl with which each recent packet of one stream arrived. */
export const createSequenceWindow = () => {
  const ttls = new Int8Array(WINDOW_PACKET_COUNT).fill(UNSEEN_TTL);
  let nextNumber = 0;

  /** Returns UNSEEN_TTL for a new packet, and Infinity for one too old. */
  const getBestTtl = sequenceNumber => {
    if (sequenceNumber >= nextNumber) {
      return UNSEEN_TTL;
    }
    return sequenceNumber < nextNumber - WINDOW_PACKET_COUNT
      ? Infinity
      : ttls[sequenceNumber % WINDOW_PACKET_COUNT];
  };

  const recordPacket = (sequenceNumber, ttl) => {
    nextNumber = Math.max(nextNumber, sequenceNumber - WINDOW_PACKET_COUNT);
    for (; nextNumber <= sequenceNumber; nextNumber++) {
      ttls[nextNumber % WINDOW_PACKET_COUNT] = UNSEEN_TTL;
    }
    ttls[sequenceNumber % WINDOW_PACKET_COUNT] = ttl;
  };

  return {getBestTtl, recordPacket, getNextNumber: () => nextNumber};
};
