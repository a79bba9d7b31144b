import {createExpiringMap} from '../utils/createExpiringMap';
import {MINUTE_MS} from '../utils/time';

export const SEEN_ID_LIFETIME_MS = 10 * MINUTE_MS;
export const MAX_SEEN_ID_COUNT = 5000;

// The source is part of the key, or a phone could suppress another's packet by
// signing one of its own with the same id.
const getKey = packet => packet.srcId + packet.id;

/** The ids of recent verified packets, each with the highest `ttl` seen. */
export const createSeenCache = clock => {
  const ttls = createExpiringMap(clock, SEEN_ID_LIFETIME_MS, MAX_SEEN_ID_COUNT);
  return {
    /** Returns null for a packet that was not seen. */
    getSeenTtl: packet => ttls.get(getKey(packet)) ?? null,
    recordPacket: packet => ttls.set(getKey(packet), packet.ttl),
  };
};
