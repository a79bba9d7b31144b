import {useNow} from '../hooks/useNow';

const TICK_MS = 250;

/** Returns the time since the wall-clock `startedAt`, or 0 if that is null. */
export const useElapsedMs = startedAt => {
  const nowMs = useNow(startedAt === null ? null : TICK_MS);
  return Math.max(0, nowMs - (startedAt ?? nowMs));
};
