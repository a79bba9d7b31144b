import {createNanoEvents} from 'nanoevents';

import {deriveChannelKeys} from '../../crypto/channelKeys';
import {AppError} from '../../utils/AppError';
import {decodePacket, encodePacket} from '../packetCodec';
import {BROADCAST_ID, FrameType, Priority} from '../packetTypes';
import {createNearbySession} from './createNearbySession';
import {createSendQueue} from './createSendQueue';
import {createStartError} from './startErrors';

/**
 * Authenticated links to the phones in radio range, over Nearby Connections.
 * Events: `peerFound(peerId)`, `peerLost(peerId)`, `presenceDiverged(peerId)`,
 * `packet({packet, linkPeerId, isFlooded})`, `frame(frameType, bytes, peerId)`.
 * `getTopology` gives the link policy its view of the mesh.
 */
export const createTransport = ({
  services,
  logger,
  identity,
  keyring,
  getTopology,
}) => {
  const events = createNanoEvents();
  const sendQueue = createSendQueue(services);
  const holds = new Set();
  let session = null;

  const receiveFrame = (frameType, bytes, linkPeerId) => {
    if (
      frameType !== FrameType.ROUTED_PACKET &&
      frameType !== FrameType.FLOODED_PACKET
    ) {
      events.emit('frame', frameType, bytes, linkPeerId);
      return;
    }
    const packet = decodePacket(bytes);
    if (packet) {
      const isFlooded =
        frameType === FrameType.FLOODED_PACKET || packet.dstId === BROADCAST_ID;
      events.emit('packet', {packet, linkPeerId, isFlooded});
    }
  };

  const stop = async () => {
    const stoppedSession = session;
    session = null;
    await stoppedSession?.stopSession();
  };

  /** Rejects with an AppError whose code says what the user can fix. */
  const start = async (channel, passHash, {isPowerSaving = false} = {}) => {
    try {
      const {isBluetoothOn, isWifiOn} = await services.nearby.getRadioState();
      if (!isBluetoothOn && !isWifiOn) {
        throw new AppError(
          'RADIOS_OFF',
          'isBluetoothOn and isWifiOn are false',
        );
      }
      session = createNearbySession({
        services,
        logger,
        identity,
        keyring,
        events,
        sendQueue,
        isPowerSaving,
        getTopology,
        channelKeys: deriveChannelKeys(services.crypto, channel, passHash),
        isHeld: () => holds.size > 0,
        onFrame: receiveFrame,
      });
      await session.startSession();
    } catch (error) {
      await stop();
      throw createStartError(error);
    }
  };

  const getPeerIds = () =>
    session?.links.listOpenLinks().map(link => link.peerId) ?? [];

  /** Resolves true once written. A `frameType` frame is never relayed. */
  const sendFrame = (
    peerId,
    frameType,
    bytes,
    {priority = Priority.TEXT, maxQueueMs} = {},
  ) => {
    const link = session?.links.getOpenLink(peerId);
    return link
      ? session.links.sendFrame(link, frameType, bytes, {priority, maxQueueMs})
      : Promise.resolve(false);
  };

  /** Sends to one neighbor, or to all if `peerId` is null. True once written. */
  const send = (packet, peerId, options = {}) => {
    if (peerId === null) {
      const writes = getPeerIds().map(linkPeerId =>
        send(packet, linkPeerId, options),
      );
      return Promise.all(writes).then(results => results.includes(true));
    }
    const frameType = options.isFlooded
      ? FrameType.FLOODED_PACKET
      : FrameType.ROUTED_PACKET;
    return sendFrame(peerId, frameType, encodePacket(packet), options);
  };

  const reviewLinks = () => session?.connector.schedulePlan();

  /** Pauses discovery, which disturbs open links, until the result is called. */
  const holdDiscovery = () => {
    const hold = {};
    holds.add(hold);
    session?.discovery.updateScan();
    return () => {
      holds.delete(hold);
      session?.discovery.updateScan();
      reviewLinks();
    };
  };

  return {
    on: events.on.bind(events),
    start,
    stop,
    send,
    sendFrame,
    holdDiscovery,
    reviewLinks,
    getPeerIds,
    requestScan: () => session?.discovery.requestScan(),
    getToken: () => session.ownToken,
  };
};
