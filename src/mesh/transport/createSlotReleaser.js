import {createLruCache} from '../../utils/createLruCache';
import {createRateLimiter} from '../createRateLimiter';
import {MAX_ENDPOINT_COUNT} from './createEndpointTable';
import {isNeeded, selectLinkToClose} from './linkPolicy';

const MIN_WAIT_MS = 3000;
const MAX_WAIT_MS = 12000;
// Long enough for a full phone on the other side to scan, wait and release too.
const RESERVATION_MS = 40000;
const RELEASE_RATE_LIMIT = {burstCount: 2, countPerSecond: 1 / 60};

/**
 * Makes room on a full phone for an endpoint that nobody else has linked. It
 * does so once per token and at a limited rate, so that a faulty advertiser
 * cannot cause endless reconnection.
 */
export const createSlotReleaser = ({clock, random, links, getTopology}) => {
  const servedTokens = createLruCache(MAX_ENDPOINT_COUNT);
  const takeReleaseToken = createRateLimiter(clock, RELEASE_RATE_LIMIT);
  let waiting = null;
  let reservedUntilMs = -Infinity;

  // An endpoint not seen since it lost its path has probably left.
  const deservesSlot = candidate => {
    const {token, seenAtMs, joinedAtMs} = candidate.endpoint;
    return (
      isNeeded(candidate) &&
      !servedTokens.get(token) &&
      (candidate.distance < Infinity || seenAtMs > joinedAtMs)
    );
  };

  const releaseSlot = (token, nowMs) => {
    const link = selectLinkToClose(getTopology(), links.listOpenLinks());
    if (link && takeReleaseToken('release')) {
      servedTokens.set(token, true);
      reservedUntilMs = nowMs + RESERVATION_MS;
      links.closeLink(link);
    }
  };

  /**
   * Takes the candidates of a full phone, best first, or none if it has room.
   * Returns the time at which to call again, or Infinity.
   */
  const updateCandidates = candidates => {
    const nowMs = clock.getMonotonicMs();
    const tokens = candidates
      .filter(deservesSlot)
      .map(({endpoint}) => endpoint.token);
    if (waiting && !tokens.includes(waiting.token)) {
      waiting = null;
    }
    if (waiting && nowMs >= waiting.dueAtMs) {
      releaseSlot(waiting.token, nowMs);
      waiting = null;
    } else if (!waiting && tokens.length > 0) {
      // The random wait lets one phone go first, and the others see its link.
      const waitMs =
        MIN_WAIT_MS + random.getFloat() * (MAX_WAIT_MS - MIN_WAIT_MS);
      waiting = {token: tokens[0], dueAtMs: nowMs + waitMs};
    }
    return waiting?.dueAtMs ?? Infinity;
  };

  return {
    updateCandidates,
    isSlotReserved: () => clock.getMonotonicMs() < reservedUntilMs,
  };
};
