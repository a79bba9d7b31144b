const MAX_ENTRY_COUNT = 128;

/** A bounded map whose entries vanish `lifetimeMs` after they were last set. */
export const createExpiringMap = (clock, lifetimeMs) => {
  const entries = new Map();

  const removeExpired = () => {
    const nowMs = clock.getMonotonicMs();
    for (const [key, {expiresAtMs}] of entries) {
      if (expiresAtMs > nowMs && entries.size <= MAX_ENTRY_COUNT) {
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
      removeExpired();
    },
    get: key => {
      removeExpired();
      return entries.get(key)?.value;
    },
    delete: key => entries.delete(key),
    listValues: () => {
      removeExpired();
      return [...entries.values()].map(({value}) => value);
    },
  };
};
