const RETRY_DELAY_MS = 5000;
const RADIO_OPTIONS = {isLowPower: false};

const ignoreRadioError = () => {};

/** Connects to the endpoints it finds, in order, until the phone is full. */
export const createFirstComeLinks = ({
  nearby,
  scheduler,
  maxLinkCount,
  tag,
  onOpen,
}) => {
  const linkIds = new Set();
  const foundIds = new Set();
  const requestedIds = new Set();

  const requestLink = async endpointId => {
    requestedIds.add(endpointId);
    await nearby
      .requestConnection(endpointId, tag, RADIO_OPTIONS)
      .catch(ignoreRadioError);
    // A failed endpoint goes to the back of the queue.
    if (foundIds.delete(endpointId)) {
      foundIds.add(endpointId);
    }
    scheduler.startTimer(RETRY_DELAY_MS, () => {
      requestedIds.delete(endpointId);
      fillLinks();
    });
  };

  const fillLinks = () => {
    const busyIds = new Set([...linkIds, ...requestedIds]);
    [...foundIds]
      .filter(endpointId => !busyIds.has(endpointId))
      .slice(0, Math.max(0, maxLinkCount - busyIds.size))
      .forEach(requestLink);
  };

  nearby.on('endpointFound', ({endpointId}) => {
    foundIds.add(endpointId);
    fillLinks();
  });
  nearby.on('endpointLost', ({endpointId}) => foundIds.delete(endpointId));
  nearby.on('connectionInitiated', ({endpointId}) =>
    nearby.acceptConnection(endpointId).catch(ignoreRadioError),
  );
  nearby.on('connectionResult', ({endpointId, isConnected}) => {
    if (isConnected) {
      linkIds.add(endpointId);
      onOpen();
    }
  });
  nearby.on('disconnected', ({endpointId}) => {
    linkIds.delete(endpointId);
    fillLinks();
  });

  return {
    start: () => {
      nearby.startAdvertising(tag, RADIO_OPTIONS).catch(ignoreRadioError);
      nearby.startDiscovery(RADIO_OPTIONS).catch(ignoreRadioError);
    },
    clearLinks: () => {
      linkIds.clear();
      foundIds.clear();
    },
    sendToLinks: (bytes, excludedId) =>
      Promise.all(
        [...linkIds]
          .filter(endpointId => endpointId !== excludedId)
          .map(endpointId =>
            nearby.sendPayload(endpointId, bytes).catch(ignoreRadioError),
          ),
      ),
  };
};
