import {findDistantPairs} from './distantPairs';

const STABLE_AFTER_MS = 1000;

/**
 * Finds the distant pairs once per topology. Until `getStableAtMs()` the
 * topology counts as changing: another phone may be repairing them already.
 */
export const createDistantPairCache = (clock, getTopology) => {
  let cached = {topology: null};

  const getEntry = () => {
    const topology = getTopology();
    if (topology !== cached.topology) {
      cached = {
        topology,
        stableAtMs: clock.getMonotonicMs() + STABLE_AFTER_MS,
        pairs: null,
      };
    }
    return cached;
  };

  const getDistantPairs = () => {
    const entry = getEntry();
    entry.pairs ??= findDistantPairs(entry.topology);
    return entry.pairs;
  };

  return {getDistantPairs, getStableAtMs: () => getEntry().stableAtMs};
};
