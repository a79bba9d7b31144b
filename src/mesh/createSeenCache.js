import {MINUTE_MS} from '../utils/time';

export const SEEN_ID_LIFETIME_MS = 10 * MINUTE_MS;
export const MAX_SEEN_ID_COUNT = 5000;

// The source is part of the key, or a phone could suppress another's packet by
// signing one of its own with the same id.
const getKey = packet => packet.srcId + packet.id;

/** The ids of recent verified packets, each with the highest `ttl` seen. */
export const createSeenCache = clock => {
  const entries = new Map();

  /** Returns null for a packet that was not seen. */
  const getSeenTtl = packet => {
    const entry = entries.get(getKey(packet));
    return entry && clock.getMonotonicMs() < entry.expiresAtMs
      ? entry.ttl
      : null;
  };

  // The map is in order of expiry.
  const dropOldEntries = nowMs => {
    for (const [key, {expiresAtMs}] of entries) {
      if (entries.size <= MAX_SEEN_ID_COUNT && expiresAtMs > nowMs) {
        return;
      }
      entries.delete(key);
    }
  };

  const recordPacket = packet => {
    const key = getKey(packet);
    const nowMs = clock.getMonotonicMs();
    entries.delete(key);
    entries.set(key, {
      ttl: packet.ttl,
      expiresAtMs: nowMs + SEEN_ID_LIFETIME_MS,
    });
    dropOldEntries(nowMs);
  };

  return {getSeenTtl, recordPacket};
};
