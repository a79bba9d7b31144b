import {createLruCache} from '../../utils/createLruCache';
import {createRateLimiter} from '../createRateLimiter';
import {MAX_LINK_COUNT} from '../packetTypes';
import {MAX_ENDPOINT_COUNT} from './createEndpointTable';
import {getReleaseWaitRange, isNeeded, selectLinkToClose} from './linkPolicy';

// Long enough for a full phone on the other side to scan, wait and release too.
const RESERVATION_MS = 40000;
const RELEASE_RATE_LIMIT = {burstCount: 2, countPerSecond: 1 / 60};

/**
 * Makes room on a full phone for an endpoint that nobody else has linked. It
 * does so once per token and at a limited rate, so that a faulty advertiser
 * cannot cause endless reconnection.
 */
export const createSlotReleaser = ({
  clock,
  random,
  links,
  getTopology,
  getDistantPairs,
  isHeld,
  onRelease,
}) => {
  const servedTokens = createLruCache(MAX_ENDPOINT_COUNT);
  const declinedSwapTokens = createLruCache(MAX_ENDPOINT_COUNT);
  const takeReleaseToken = createRateLimiter(clock, RELEASE_RATE_LIMIT);
  let waiting = null;
  let reservation = {untilMs: -Infinity};

  // An endpoint not seen since it lost its path has probably left, and a swap
  // that only shortens paths is not worth a gap in talk.
  const isEligible = candidate => {
    const {token, seenAtMs, joinedAtMs, hasFailedHandshake} =
      candidate.endpoint;
    return (
      isNeeded(candidate) &&
      !hasFailedHandshake &&
      !servedTokens.get(token) &&
      (candidate.peerId === null
        ? seenAtMs > joinedAtMs
        : !isHeld() && !declinedSwapTokens.get(token))
    );
  };

  const releaseSlot = (candidate, nowMs) => {
    const link = selectLinkToClose({
      topology: getTopology(),
      distantPairs: getDistantPairs(),
      links: links.listOpenLinks(),
      candidate,
    });
    if (!link && candidate.peerId !== null) {
      declinedSwapTokens.set(candidate.endpoint.token, true);
    } else if (link && takeReleaseToken('release')) {
      servedTokens.set(candidate.endpoint.token, true);
      links.closeLink(link);
      reservation = {
        untilMs: nowMs + RESERVATION_MS,
        linkLimit: links.listOpenLinks().length,
      };
      onRelease(candidate.endpoint);
    }
  };

  const drawFirstWait = (candidates, nowMs) => {
    const mesh = {
      distantPairCount: getDistantPairs().length,
      phoneCount: getTopology().paths.size,
    };
    const [{token, minMs, maxMs}] = candidates
      .map(candidate => ({
        token: candidate.endpoint.token,
        ...getReleaseWaitRange(candidate, mesh),
      }))
      .sort((first, second) => first.minMs - second.minMs);
    return {
      token,
      dueAtMs: nowMs + minMs + random.getFloat() * (maxMs - minMs),
    };
  };

  /**
   * Takes the candidates for which this phone has no room, best first.
   * Returns the time at which to call again, or Infinity.
   */
  const updateCandidates = candidates => {
    const nowMs = clock.getMonotonicMs();
    const eligible = candidates.filter(isEligible);
    const awaited = eligible.find(
      ({endpoint}) => endpoint.token === waiting?.token,
    );
    if (!awaited) {
      waiting = eligible.length > 0 ? drawFirstWait(eligible, nowMs) : null;
    } else if (nowMs >= waiting.dueAtMs) {
      waiting = null;
      releaseSlot(awaited, nowMs);
      return nowMs;
    }
    return waiting?.dueAtMs ?? Infinity;
  };

  return {
    updateCandidates,
    getOptionalLinkLimit: () =>
      clock.getMonotonicMs() < reservation.untilMs
        ? reservation.linkLimit
        : MAX_LINK_COUNT,
  };
};
