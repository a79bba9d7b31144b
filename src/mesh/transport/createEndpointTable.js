import {setMostRecent} from '../../utils/setMostRecent';

export const MAX_ENDPOINT_COUNT = 128;
// Nearby often fails to report a loss, so an endpoint expires after two scans.
const ENDPOINT_LIFETIME_MS = 60000;
const FIRST_RETRY_DELAY_MS = 500;
// A phone can be found from farther away than it can be connected, so requests
// stay frequent. Connections that keep closing point to a faulty phone.
const MAX_RETRY_DELAY_MS = {ALONE: 20000, LINKED: 60000, AFTER_CLOSE: 300000};
// An endpoint that a whole scan missed was away, so its failures say nothing.
const ABSENCE_MS = 35000;
const INITIATOR_FALLBACK_MS = 2500;

/** The advertisers of this channel that were recently in range, by token. */
export const createEndpointTable = ({clock, random, ownToken}) => {
  const endpoints = new Map();

  // If both sides request at once, one fails, so the lower token goes first.
  const getInitiatorDelayMs = token =>
    ownToken < token ? 0 : INITIATOR_FALLBACK_MS;

  /** Adds or renews the endpoint, and returns it. */
  const keepEndpoint = ({token, endpointId}) => {
    const nowMs = clock.getMonotonicMs();
    const endpoint = endpoints.get(token) ?? {
      token,
      failureCount: 0,
      hasFailedHandshake: false,
      retryAtMs: nowMs + getInitiatorDelayMs(token),
      seenAtMs: -Infinity,
      joinedAtMs: -Infinity,
    };
    Object.assign(endpoint, {
      endpointId,
      expiresAtMs: nowMs + ENDPOINT_LIFETIME_MS,
    });
    setMostRecent(endpoints, token, endpoint, MAX_ENDPOINT_COUNT);
    return endpoint;
  };

  const clearFailures = endpoint => {
    endpoint.hasFailedHandshake = false;
    endpoint.failureCount = 0;
    endpoint.retryAtMs = Math.min(
      endpoint.retryAtMs,
      clock.getMonotonicMs() + getInitiatorDelayMs(endpoint.token),
    );
  };

  const removeEndpoints = isRemoved =>
    [...endpoints.values()]
      .filter(isRemoved)
      .forEach(({token}) => endpoints.delete(token));

  /** A phone that goes online again can keep its endpoint id, never its token. */
  const removeOldTokens = ({endpointId, token}) =>
    removeEndpoints(
      endpoint =>
        endpoint.endpointId === endpointId && endpoint.token !== token,
    );

  const recordDiscovery = discovery => {
    removeOldTokens(discovery);
    const nowMs = clock.getMonotonicMs();
    const endpoint = keepEndpoint(discovery);
    if (nowMs - endpoint.seenAtMs > ABSENCE_MS) {
      clearFailures(endpoint);
    }
    endpoint.seenAtMs = nowMs;
  };

  const delayRetry = (endpoint, maxDelayMs) => {
    const delayMs = Math.min(
      maxDelayMs,
      FIRST_RETRY_DELAY_MS * 2 ** endpoint.failureCount,
    );
    endpoint.failureCount += 1;
    endpoint.retryAtMs =
      clock.getMonotonicMs() + delayMs * (0.5 + random.getFloat() / 2);
  };

  const recordFailedRequest = (endpoint, {hasLinks}) =>
    delayRetry(
      endpoint,
      hasLinks ? MAX_RETRY_DELAY_MS.LINKED : MAX_RETRY_DELAY_MS.ALONE,
    );

  /** Nearby does not report an endpoint again after a disconnect, so it is kept. */
  const recordClosedLink = (link, wasStable) => {
    const endpoint = keepEndpoint(link);
    endpoint.hasFailedHandshake = link.isConnected && link.peerId === null;
    if (link.peerId !== null) {
      endpoint.joinedAtMs = clock.getMonotonicMs();
    }
    if (wasStable) {
      endpoint.failureCount = 0;
    }
    delayRetry(endpoint, MAX_RETRY_DELAY_MS.AFTER_CLOSE);
    endpoint.retryAtMs += getInitiatorDelayMs(link.token);
  };

  const listEndpoints = () => {
    const nowMs = clock.getMonotonicMs();
    removeEndpoints(({expiresAtMs}) => expiresAtMs <= nowMs);
    return [...endpoints.values()];
  };

  return {
    recordDiscovery,
    removeOldTokens,
    recordFailedRequest,
    clearFailures,
    recordClosedLink,
    recordLoss: lostId =>
      removeEndpoints(({endpointId}) => endpointId === lostId),
    listEndpoints,
  };
};
