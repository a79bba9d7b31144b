import {useEffect, useState} from 'react';

import {useServices} from './useServices';

/** Returns true from `delayMs` after the wall-clock time `sinceMs`, if any. */
export const useHasElapsed = (sinceMs, delayMs) => {
  const {clock} = useServices();
  const [elapsedSinceMs, setElapsedSinceMs] = useState(null);
  const getRemainingMs = () => sinceMs + delayMs - clock.getWallClockMs();

  useEffect(() => {
    if (sinceMs !== null) {
      const remainingMs = sinceMs + delayMs - clock.getWallClockMs();
      return clock.startTimer(Math.max(0, Math.min(delayMs, remainingMs)), () =>
        setElapsedSinceMs(sinceMs),
      );
    }
  }, [clock, sinceMs, delayMs]);

  return (
    sinceMs !== null && (elapsedSinceMs === sinceMs || getRemainingMs() <= 0)
  );
};
