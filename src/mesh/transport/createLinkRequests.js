const REQUEST_TIMEOUT_MS = 30000;

/**
 * The outgoing connection requests, by token. A request ends when its
 * connection is initiated; if it fails or times out, `onFailure(endpoint)` runs.
 */
export const createLinkRequests = ({
  services: {clock, nearby},
  endpointInfo,
  isPowerSaving,
  onFailure,
}) => {
  const releasers = new Map();

  const endRequest = token => {
    releasers.get(token)?.();
    releasers.delete(token);
  };

  const requestLink = endpoint => {
    const failRequest = () => {
      if (releasers.get(endpoint.token) === releaseRequest) {
        endRequest(endpoint.token);
        onFailure(endpoint);
      }
    };
    const cancelTimeout = clock.startTimer(REQUEST_TIMEOUT_MS, failRequest);
    const releaseWakeLock = clock.acquireWakeLock();
    const releaseRequest = () => {
      cancelTimeout();
      releaseWakeLock();
    };
    releasers.set(endpoint.token, releaseRequest);
    nearby
      .requestConnection(endpoint.endpointId, endpointInfo, {
        isLowPower: isPowerSaving,
      })
      .catch(failRequest);
  };

  return {
    requestLink,
    endRequest,
    endAllRequests: () => [...releasers.keys()].forEach(endRequest),
    isPending: token => releasers.has(token),
    getPendingCount: () => releasers.size,
  };
};
