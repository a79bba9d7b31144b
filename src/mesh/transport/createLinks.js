import {concatBytes} from '../../utils/bytes';
import {FrameType, Priority} from '../packetTypes';
import {createHandshake} from './createHandshake';

export const HANDSHAKE_TIMEOUT_MS = 15000;

/** Nearby rejects these calls when the endpoint is already gone. */
const ignoreRejection = promise => promise.catch(() => {});

/**
 * The Nearby connections of one session, from acceptance through the handshake
 * to closing. A link has a `peerId` once the handshake has passed.
 */
export const createLinks = ({
  services: {clock, crypto, nearby},
  identity,
  keyring,
  linkKey,
  sendQueue,
  onOpened,
  onClosed,
  onFrame,
}) => {
  const links = new Map();
  const openLinks = new Map();

  const sendFrame = (link, frameType, bytes, options) =>
    sendQueue.sendBytes(
      link.endpointId,
      concatBytes(Uint8Array.of(frameType), bytes),
      options,
    );

  // This side can finish first, and the other side closes the connection if any
  // frame overtakes the handshake.
  const sendHandshakeFrame = (link, frameType, bytes) =>
    sendFrame(link, frameType, bytes, {priority: Priority.SOS});

  const endHandshake = link => {
    if (link.handshake) {
      link.handshake = null;
      link.cancelTimeout();
      link.releaseWakeLock();
    }
  };

  const removeLink = endpointId => {
    const link = links.get(endpointId);
    if (link) {
      links.delete(endpointId);
      openLinks.delete(link.peerId);
      endHandshake(link);
      sendQueue.removeLink(endpointId);
      onClosed(link);
    }
  };

  /** Also ends a request or a connection that has no link here. */
  const closeLink = ({endpointId}) => {
    ignoreRejection(nearby.disconnect(endpointId));
    removeLink(endpointId);
  };

  const acceptConnection = (
    {endpointId, authenticationToken, isIncoming},
    token,
  ) => {
    const link = {
      endpointId,
      token,
      peerId: null,
      isConnected: false,
      missedHeartbeatCount: 0,
      handshake: createHandshake({
        crypto,
        identity,
        keyring,
        linkKey,
        authenticationToken,
        isIncoming,
      }),
      cancelTimeout: clock.startTimer(HANDSHAKE_TIMEOUT_MS, () =>
        closeLink(link),
      ),
      releaseWakeLock: clock.acquireWakeLock(),
    };
    links.set(endpointId, link);
    sendQueue.addLink(endpointId);
    nearby.acceptConnection(endpointId).catch(() => {
      if (links.get(endpointId) === link) {
        closeLink(link);
      }
    });
  };

  const markConnected = link => {
    if (!link.isConnected) {
      link.isConnected = true;
      sendHandshakeFrame(link, FrameType.LINK_PROOF, link.handshake.proof);
    }
  };

  const openLink = (link, peerId) => {
    // A peer that restarted is back before Nearby reports its old link dead.
    if (openLinks.has(peerId)) {
      closeLink(openLinks.get(peerId));
    }
    endHandshake(link);
    Object.assign(link, {peerId, openedAtMs: clock.getMonotonicMs()});
    openLinks.set(peerId, link);
    onOpened(link);
  };

  const continueHandshake = (link, frameType, bytes) => {
    // The first payload can overtake the connection result.
    markConnected(link);
    const step = link.handshake.receiveFrame(frameType, bytes);
    if (!step) {
      closeLink(link);
    } else if (step.peerId) {
      openLink(link, step.peerId);
    } else {
      sendHandshakeFrame(link, FrameType.LINK_IDENTITY, step.identityBytes);
    }
  };

  const receivePayload = ({endpointId, bytes}) => {
    const link = links.get(endpointId);
    if (link?.peerId) {
      link.missedHeartbeatCount = 0;
      onFrame(link, bytes[0], bytes.subarray(1));
    } else if (link) {
      continueHandshake(link, bytes[0], bytes.subarray(1));
    }
  };

  const receiveConnectionResult = ({endpointId, isConnected}) => {
    if (!isConnected) {
      removeLink(endpointId);
    } else if (links.has(endpointId)) {
      markConnected(links.get(endpointId));
    } else {
      closeLink({endpointId});
    }
  };

  return {
    acceptConnection,
    rejectConnection: endpointId =>
      ignoreRejection(nearby.rejectConnection(endpointId)),
    receiveConnectionResult,
    receivePayload,
    removeLink,
    closeLink,
    sendFrame,
    listLinks: () => [...links.values()],
    listOpenLinks: () => [...openLinks.values()],
    getOpenLink: peerId => openLinks.get(peerId),
  };
};
