import {encodeHex} from '../../utils/bytes';
import {createRateLimiter} from '../createRateLimiter';
import {
  BROADCAST_ID,
  FrameType,
  MAX_TTL,
  PacketType,
  STREAM_ID_BYTES,
} from '../packetTypes';
import {UNSEEN_TTL} from './createSequenceWindow';
import {createStreamForwarder} from './createStreamForwarder';
import {createStreamTable} from './createStreamTable';
import {openReplayGuard} from './openReplayGuard';
import {decodeStreamControl} from './streamControl';

// Relays cannot read a payload, so the header marks the end of a stream.
const LAST_PACKET_FLAG = 0x80;

// A token pays for up to this much payload. A talker uses 17 tokens a second.
const LIVE_TOKEN_BYTES = 256;
const LIVE_RATE_LIMIT = {burstCount: 100, countPerSecond: 30};

const getHandlerKey = (type, subtype) =>
  `${type}:${subtype & ~LAST_PACKET_FLAG}`;

const isLiveType = type => type === PacketType.PTT;

const isLastPacket = packet => (packet.subtype & LAST_PACKET_FLAG) !== 0;

/** Sequences of packets that share a path: live voice and bulk transfers. */
export const openStreams = async context => {
  const {mesh, identity, logger, services} = context;
  const replayGuard = await openReplayGuard(context);
  const table = createStreamTable();
  const handlers = new Map();
  const takeLiveTokens = createRateLimiter(services.clock, LIVE_RATE_LIMIT);

  // Live packets go before text in every queue, so one source gets only a share.
  const isWithinRateLimit = ({type, srcId, payload}) =>
    !isLiveType(type) ||
    takeLiveTokens(srcId, Math.ceil(payload.length / LIVE_TOKEN_BYTES));

  const createForwarder = ({type, ...fields}) =>
    createStreamForwarder(context, {
      ...fields,
      isLive: isLiveType(type),
    });

  /**
   * `send(payload, {priority, isFlooded, isLast})` of the result resolves to true
   * once a link has written the packet. `isArriving()` and `hasArrived()` tell
   * whether a live stream is being received, and whether it ever was.
   * @param onCongestion Called while a link is too slow for a live stream.
   */
  const openStream = ({type, subtype, dstId, onCongestion}) => {
    const id = isLiveType(type)
      ? replayGuard.createStreamId()
      : encodeHex(services.random.getBytes(STREAM_ID_BYTES));
    const srcId = identity.id;
    const forwarder = createForwarder({id, srcId, dstId, type, onCongestion});
    let nextSequenceNumber = 0;
    let isClosed = false;

    const sendPayload = async (payload, {isLast = false, ...options} = {}) => {
      if (isClosed || !mesh.isOnline()) {
        return false;
      }
      const packet = mesh.createPacket({
        type,
        subtype: isLast ? subtype | LAST_PACKET_FLAG : subtype,
        dstId,
        payload,
        stream: {id, sequenceNumber: nextSequenceNumber++},
      });
      table.touchStream(forwarder);
      return forwarder.sendOwnPacket(packet, {isLast, ...options});
    };

    const closeStream = () => {
      isClosed = true;
    };

    return {
      id,
      send: sendPayload,
      close: closeStream,
      isArriving: forwarder.isArriving,
      hasArrived: forwarder.hasArrived,
    };
  };

  const deliverPacket = async packet => {
    const {type, subtype, srcId, dstId, stream} = packet;
    const handler = handlers.get(getHandlerKey(type, subtype));
    const isForThisPhone = dstId === BROADCAST_ID || dstId === identity.id;
    const payload = handler && isForThisPhone && mesh.decryptPacket(packet);
    if (payload) {
      await handler({
        streamId: stream.id,
        sequenceNumber: stream.sequenceNumber,
        srcId,
        dstId,
        payload,
        hops: MAX_TTL - packet.ttl,
        isLast: isLastPacket(packet),
      });
    }
  };

  const handleFirstCopy = (copy, knownForwarder) => {
    const {packet} = copy;
    const {type, srcId, dstId, stream} = packet;
    const isLive = isLiveType(type);
    if (
      srcId === identity.id ||
      (isLive && !knownForwarder && replayGuard.isReplayed(packet)) ||
      !mesh.verifyPacket(packet) ||
      !isWithinRateLimit(packet)
    ) {
      return;
    }
    if (isLive) {
      replayGuard.recordPacket(packet, isLastPacket(packet));
    }
    const forwarder =
      knownForwarder ?? createForwarder({id: stream.id, srcId, dstId, type});
    table.touchStream(forwarder);
    forwarder.handleFirstCopy(copy, isLastPacket(packet));
    deliverPacket(packet).catch(error => logger.logError('streams', error));
  };

  // No signature covers ttl, so a neighbor's claim of a shorter path counts
  // only if the presence graph has one.
  const hasShorterPath = ({packet, isFlooded}, bestTtl) =>
    isFlooded &&
    packet.ttl > bestTtl &&
    bestTtl < MAX_TTL - (mesh.getRoute(packet.srcId)?.hops ?? MAX_TTL) &&
    mesh.verifyPacket(packet);

  const handlePacket = copy => {
    const {srcId, dstId, stream} = copy.packet;
    const forwarder = table.getStream(srcId, stream.id);
    if (forwarder && forwarder.dstId !== dstId) {
      return;
    }
    const bestTtl = forwarder?.getBestTtl(stream.sequenceNumber) ?? UNSEEN_TTL;
    if (bestTtl === UNSEEN_TTL) {
      handleFirstCopy(copy, forwarder);
    } else if (hasShorterPath(copy, bestTtl)) {
      forwarder.handleShorterPath(copy);
    } else {
      forwarder.handleDuplicate(copy);
    }
  };

  mesh.on('streamPacket', handlePacket);
  mesh.onFrame(FrameType.STREAM_CONTROL, (bytes, linkPeerId) => {
    const control = decodeStreamControl(bytes);
    if (control) {
      table
        .getStream(control.srcId, control.streamId)
        ?.handleControl(linkPeerId, control);
    }
  });
  mesh.on('linkClosed', linkPeerId =>
    table.listStreams().forEach(stream => stream.handleLinkClosed(linkPeerId)),
  );
  mesh.on('stopped', () =>
    table.listStreams().forEach(stream => stream.stopTimers()),
  );

  return {
    openStream,
    onPacket: (type, subtype, handler) => {
      handlers.set(getHandlerKey(type, subtype), handler);
    },
  };
};
