import {encodeHex} from '../../utils/bytes';
import {FrameType} from '../packetTypes';
import {
  decodeAdvertisement,
  encodeAdvertisement,
  TOKEN_BYTES,
} from './advertisement';
import {createConnector} from './createConnector';
import {createDiscovery} from './createDiscovery';
import {createLinks} from './createLinks';
import {startHeartbeats} from './startHeartbeats';
import {waitForStart} from './waitForStart';

/**
 * Everything that lives from starting Nearby to stopping it, under one random
 * token. It emits `peerFound`, `peerLost` and `presenceDiverged` on `events`.
 */
export const createNearbySession = options => {
  const {
    services,
    logger,
    channelKeys,
    isPowerSaving,
    events,
    getTopology,
    onFrame,
  } = options;
  const {clock, crypto, nearby, random} = services;
  const {discoveryKey, linkKey} = channelKeys;
  const ownToken = encodeHex(random.getBytes(TOKEN_BYTES));
  const endpointInfo = encodeAdvertisement(crypto, discoveryKey, ownToken);

  const links = createLinks({
    ...options,
    linkKey,
    onOpened: link => {
      discovery.updateScan();
      connector.schedulePlan();
      events.emit('peerFound', link.peerId);
    },
    onClosed: link => {
      connector.recordClosedLink(link);
      if (link.peerId) {
        if (!hasLinks()) {
          discovery.scanEagerly();
        }
        discovery.requestScan();
        events.emit('peerLost', link.peerId);
      }
    },
    onFrame: (link, frameType, bytes) =>
      frameType === FrameType.HEARTBEAT
        ? heartbeats.receiveHeartbeat(link, bytes)
        : onFrame(frameType, bytes, link.peerId),
  });
  const hasLinks = () => links.listOpenLinks().length > 0;
  const connector = createConnector({
    ...options,
    ownToken,
    endpointInfo,
    links,
  });
  const radioOptions = {isLowPower: isPowerSaving};
  const startAdvertising = () =>
    waitForStart(clock, nearby.startAdvertising(endpointInfo, radioOptions));
  const discovery = createDiscovery({
    ...options,
    hasLinks,
    startAdvertising,
    startDiscovery: () =>
      waitForStart(clock, nearby.startDiscovery(radioOptions)),
  });
  const heartbeats = startHeartbeats({
    clock,
    links,
    getDigest: () => getTopology().digest,
    onDigestMismatch: peerId => events.emit('presenceDiverged', peerId),
  });

  const readToken = event => {
    const token = decodeAdvertisement(crypto, discoveryKey, event.endpointInfo);
    return token === ownToken ? null : token;
  };

  const nearbyListeners = {
    endpointFound: event => {
      const token = readToken(event);
      if (token) {
        connector.recordDiscovery({token, endpointId: event.endpointId});
      }
    },
    endpointLost: ({endpointId}) => connector.recordLoss(endpointId),
    connectionInitiated: event =>
      connector.answerConnection(event, readToken(event)),
    connectionResult: links.receiveConnectionResult,
    disconnected: ({endpointId}) => links.removeLink(endpointId),
    payloadReceived: links.receivePayload,
  };
  const unsubscribers = Object.entries(nearbyListeners).map(
    ([eventName, listener]) =>
      nearby.on(eventName, event => {
        try {
          listener(event);
        } catch (error) {
          logger.logError(`mesh.${eventName}`, error);
        }
      }),
  );

  const startSession = async () => {
    // Play services can outlive the app's process, with its old session.
    await nearby.stopAllEndpoints();
    await startAdvertising();
    await discovery.startScanning();
  };

  const stopSession = async () => {
    unsubscribers.forEach(unsubscribe => unsubscribe());
    heartbeats.stopHeartbeats();
    connector.stopConnecting();
    const discoveryStopped = discovery.stopScanning();
    links.listLinks().forEach(link => links.removeLink(link.endpointId));
    await discoveryStopped;
    // Nearby rejects these when the radios or the permission are already gone.
    await Promise.allSettled([
      nearby.stopAdvertising(),
      nearby.stopAllEndpoints(),
    ]);
  };

  return {startSession, stopSession, ownToken, links, connector, discovery};
};
