import {findDistantPairs} from './distantPairs';

const QUIET_MS = 1500;

/**
 * Finds the distant pairs once per topology, and reports none until it has
 * stopped changing: another phone may be repairing them already.
 */
export const createDistantPairCache = (clock, getTopology) => {
  let cached = {topology: null};

  const getQuietAtMs = () => {
    const topology = getTopology();
    if (topology !== cached.topology) {
      cached = {
        topology,
        quietAtMs: clock.getMonotonicMs() + QUIET_MS,
        pairs: null,
      };
    }
    return cached.quietAtMs;
  };

  const getDistantPairs = () => {
    if (clock.getMonotonicMs() < getQuietAtMs()) {
      return [];
    }
    cached.pairs ??= findDistantPairs(cached.topology);
    return cached.pairs;
  };

  return {getDistantPairs, getQuietAtMs};
};
