/** A bounded map whose entries expire `lifetimeMs` after they were last set. */
export const createExpiringMap = (clock, lifetimeMs, maxEntryCount) => {
  const entries = new Map();

  // The map is in order of expiry.
  const pruneEntries = () => {
    const nowMs = clock.getMonotonicMs();
    for (const [key, {expiresAtMs}] of entries) {
      if (expiresAtMs > nowMs && entries.size <= maxEntryCount) {
        return;
      }
      entries.delete(key);
    }
  };

  return {
    set: (key, value) => {
      entries.delete(key);
      entries.set(key, {
        value,
        expiresAtMs: clock.getMonotonicMs() + lifetimeMs,
      });
      pruneEntries();
    },
    get: key => {
      const entry = entries.get(key);
      return entry && clock.getMonotonicMs() < entry.expiresAtMs
        ? entry.value
        : undefined;
    },
    delete: key => entries.delete(key),
    listValues: () => {
      pruneEntries();
      return [...entries.values()].map(({value}) => value);
    },
  };
};
