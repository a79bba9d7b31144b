import {BROADCAST_ID, FrameType, MAX_TTL, Priority} from '../packetTypes';
import {createCongestionDetector} from './createCongestionDetector';
import {createDeliveryReports} from './createDeliveryReports';
import {createLiveRepair, STALL_TIMEOUT_MS} from './createLiveRepair';
import {createReceptionStatus} from './createReceptionStatus';
import {createSequenceWindow} from './createSequenceWindow';
import {createStreamTree} from './createStreamTree';
import {ControlKind, encodeStreamControl} from './streamControl';

const MAX_LIVE_QUEUE_MS = 1500;
const BULK_PRUNE_LIFETIME_MS = 3000;
const RESEND_INTERVAL_MS = STALL_TIMEOUT_MS / 2;

/**
 * Sends one stream onward from this phone, which is its source or a relay.
 * A group stream uses the tree. A direct stream follows the route; if it is
 * live, it changes to the tree permanently once a next hop fails to confirm.
 */
export const createStreamForwarder = (
  {mesh, identity, services: {clock}},
  {id, srcId, dstId, isLive, onCongestion},
) => {
  const isOwn = srcId === identity.id;
  const sequenceWindow = createSequenceWindow();
  const reception = createReceptionStatus(clock, {
    isDirect: dstId !== BROADCAST_ID,
  });
  const lastResendTimes = new Map();
  let usesTree = dstId === BROADCAST_ID;
  let upstreamId = null;
  let firstUnconfirmedNumber = 0;

  const sendControl = (linkPeerId, kind, value = 0) =>
    mesh.sendFrame(
      linkPeerId,
      FrameType.STREAM_CONTROL,
      encodeStreamControl({kind, value, srcId, streamId: id}),
      {priority: Priority.CONTROL},
    );

  const tree = createStreamTree({
    clock,
    pruneLifetimeMs: isLive ? Infinity : BULK_PRUNE_LIFETIME_MS,
    sendPrune: (linkPeerId, ttl) =>
      sendControl(linkPeerId, ControlKind.PRUNE, ttl),
  });

  const congestion = createCongestionDetector(clock, () =>
    isOwn ? onCongestion?.() : sendControl(upstreamId, ControlKind.CONGESTED),
  );

  const deliveryReports = createDeliveryReports({
    clock,
    sequenceWindow,
    onReport: number =>
      isOwn
        ? reception.recordDelivery()
        : sendControl(upstreamId, ControlKind.DELIVERED, number),
  });

  const writePacket = async (linkPeerId, packet, options) => {
    const startMs = clock.getMonotonicMs();
    const isWritten = await mesh.sendPacketToLink(linkPeerId, packet, {
      priority: isLive ? Priority.VOICE : Priority.BULK,
      maxQueueMs: isLive ? MAX_LIVE_QUEUE_MS : undefined,
      ...options,
    });
    if (isLive) {
      congestion.recordWrite(linkPeerId, clock.getMonotonicMs() - startMs);
    }
    return isWritten;
  };

  const sendOnTree = async (packet, exceptId, options) => {
    const writes = mesh
      .getLinkPeerIds()
      .filter(
        linkPeerId =>
          linkPeerId !== exceptId &&
          linkPeerId !== srcId &&
          tree.shouldSendToLink(linkPeerId, packet.ttl),
      )
      .map(linkPeerId =>
        writePacket(linkPeerId, packet, {...options, isFlooded: true}),
      );
    return (await Promise.all(writes)).includes(true);
  };

  const requestResume = () => {
    tree.resetParent();
    for (const linkPeerId of mesh.getLinkPeerIds()) {
      sendControl(
        linkPeerId,
        ControlKind.RESUME,
        sequenceWindow.getNextNumber(),
      );
    }
  };

  // The resent copies also go upstream, which makes the source change over.
  const changeToTree = (firstNumber = firstUnconfirmedNumber) => {
    usesTree = true;
    repair.cancelConfirmTimer();
    repair.getRecentPackets(firstNumber).forEach(packet => sendOnTree(packet));
  };

  const repair = isLive
    ? createLiveRepair({
        clock,
        mesh,
        onStall: requestResume,
        onUnconfirmed: changeToTree,
      })
    : null;

  const sendPacket = async (packet, {linkPeerId, isFlooded, ...options}) => {
    const nextHopId = usesTree ? null : mesh.getRoute(dstId)?.nextHopId;
    const hasRoute = Boolean(nextHopId) && nextHopId !== linkPeerId;
    if (isLive && !usesTree && !hasRoute) {
      changeToTree();
    }
    repair?.bufferPacket(packet);
    if (usesTree || isFlooded) {
      return sendOnTree(packet, linkPeerId, options);
    }
    repair?.expectConfirmation();
    return hasRoute && writePacket(nextHopId, packet, options);
  };

  const forwardPacket = ({packet, linkPeerId, isFlooded}) => {
    if (packet.ttl > 0 && dstId !== identity.id) {
      sendPacket({...packet, ttl: packet.ttl - 1}, {linkPeerId, isFlooded});
    }
  };

  const followFloodFlag = ({packet, isFlooded}) => {
    if (!isLive || usesTree || !isFlooded) {
      return;
    }
    // A relay behind the break holds only packets that are already outdated.
    if (repair.isStalled()) {
      usesTree = true;
    } else {
      changeToTree(packet.stream.sequenceNumber);
    }
  };

  const sendOwnPacket = (packet, {isLast, ...options}) => {
    sequenceWindow.recordPacket(packet.stream.sequenceNumber, MAX_TTL);
    tree.recordFirstCopy(null, MAX_TTL);
    reception.recordSend();
    repair?.recordArrival({isLast, shouldDetectStall: false});
    return sendPacket(packet, options);
  };

  const handleFirstCopy = (copy, isLast) => {
    const {packet, linkPeerId, isFlooded} = copy;
    followFloodFlag(copy);
    upstreamId = linkPeerId;
    sequenceWindow.recordPacket(packet.stream.sequenceNumber, packet.ttl);
    tree.recordFirstCopy(linkPeerId, packet.ttl);
    repair?.recordArrival({isLast, shouldDetectStall: usesTree});
    forwardPacket(copy);
    const isExpected = !isFlooded || linkPeerId === srcId;
    if (isExpected && repair?.takeConfirmation()) {
      sendControl(
        linkPeerId,
        ControlKind.CONFIRM,
        sequenceWindow.getNextNumber(),
      );
    }
    if (isLive && dstId === identity.id) {
      deliveryReports.reportDelivery();
    }
  };

  const handleShorterPath = copy => {
    const {packet, linkPeerId} = copy;
    followFloodFlag(copy);
    sequenceWindow.recordPacket(packet.stream.sequenceNumber, packet.ttl);
    tree.recordShorterPath(linkPeerId, packet.ttl);
    forwardPacket(copy);
  };

  const handleDuplicate = copy => {
    const {linkPeerId, isFlooded} = copy;
    followFloodFlag(copy);
    if (isFlooded && !repair?.isStalled()) {
      tree.recordDuplicate(linkPeerId);
    }
  };

  const handleResume = (linkPeerId, firstNumber) => {
    tree.recordResume(linkPeerId);
    const nowMs = clock.getMonotonicMs();
    const lastResendMs = lastResendTimes.get(linkPeerId) ?? -Infinity;
    if (isLive && nowMs - lastResendMs >= RESEND_INTERVAL_MS) {
      lastResendTimes.set(linkPeerId, nowMs);
      repair
        .getRecentPackets(firstNumber)
        .forEach(packet => writePacket(linkPeerId, packet, {isFlooded: true}));
    }
  };

  const handleControl = (linkPeerId, {kind, value}) => {
    switch (kind) {
      case ControlKind.PRUNE:
        return tree.recordPrune(linkPeerId, value);
      case ControlKind.RESUME:
        return handleResume(linkPeerId, value);
      case ControlKind.CONFIRM:
        firstUnconfirmedNumber = value;
        reception.recordConfirmation();
        return repair?.cancelConfirmTimer();
      case ControlKind.DELIVERED:
        return deliveryReports.handleReport(value);
      default:
        return congestion.reportCongestion();
    }
  };

  const handleLinkClosed = linkPeerId => {
    tree.removeLink(linkPeerId);
    lastResendTimes.delete(linkPeerId);
  };

  return {
    id,
    srcId,
    dstId,
    getBestTtl: sequenceWindow.getBestTtl,
    isArriving: reception.isArriving,
    hasArrived: reception.hasArrived,
    sendOwnPacket,
    handleFirstCopy,
    handleShorterPath,
    handleDuplicate,
    handleControl,
    handleLinkClosed,
    stopTimers: () => repair?.stopTimers(),
  };
};
