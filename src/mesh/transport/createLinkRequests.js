const REQUEST_TIMEOUT_MS = 30000;

/**
 * The outgoing connection requests, by endpoint id. A request ends when its
 * connection is initiated; if it fails or times out, `onFailure(endpoint)` runs.
 */
export const createLinkRequests = ({
  services: {clock, nearby},
  links,
  endpointInfo,
  isPowerSaving,
  onFailure,
}) => {
  const requests = new Map();

  const endRequest = endpointId => {
    const request = requests.get(endpointId);
    requests.delete(endpointId);
    request?.cancelTimeout();
    request?.releaseWakeLock();
  };

  const requestLink = endpoint => {
    const {endpointId} = endpoint;
    // While Nearby holds a stale attempt, it refuses every new request.
    const failRequest = ({hasStaleAttempt}) => {
      if (requests.get(endpointId) === request) {
        endRequest(endpointId);
        if (hasStaleAttempt) {
          links.closeLink({endpointId});
        }
        onFailure(endpoint);
      }
    };
    const request = {
      cancelTimeout: clock.startTimer(REQUEST_TIMEOUT_MS, () =>
        failRequest({hasStaleAttempt: true}),
      ),
      releaseWakeLock: clock.acquireWakeLock(),
    };
    requests.set(endpointId, request);
    nearby
      .requestConnection(endpointId, endpointInfo, {isLowPower: isPowerSaving})
      .catch(({code}) =>
        failRequest({
          hasStaleAttempt: code === 'STATUS_ALREADY_CONNECTED_TO_ENDPOINT',
        }),
      );
  };

  return {
    requestLink,
    endRequest,
    endAllRequests: () => [...requests.keys()].forEach(endRequest),
    isPending: endpointId => requests.has(endpointId),
    getPendingCount: () => requests.size,
  };
};
