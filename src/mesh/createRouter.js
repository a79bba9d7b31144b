import {createRateLimiter} from './createRateLimiter';
import {createSeenCache} from './createSeenCache';
import {BROADCAST_ID, MAX_TTL, PacketType, Priority} from './packetTypes';
import {
  canForwardPacket,
  getRelayPriority,
  isAddressedTo,
  selectNextHops,
  shouldForwardDuplicate,
} from './routingRules';

const LINK_RATE_LIMIT = {burstCount: 2000, countPerSecond: 400};
const ROUTED_RATE_LIMIT = {burstCount: 1000, countPerSecond: 200};
export const FLOODED_RATE_LIMIT = {burstCount: 200, countPerSecond: 5};
// A flooded packet costs one token, plus one for each full kilobyte.
const FLOODED_BYTES_PER_TOKEN = 1024;

/** Resolves true as soon as one of `writes` does, and false if none does. */
const waitForFirstWrite = writes =>
  new Promise(resolve => {
    writes.forEach(write =>
      write.then(isWritten => isWritten && resolve(true)),
    );
    Promise.all(writes).then(() => resolve(false));
  });

/** Sends, relays and delivers the packets that are not part of a stream. */
export const createRouter = ({
  clock,
  ownId,
  events,
  transport,
  getRoute,
  getFarthestLinkCount,
  verifyPacket,
  deliverPacket,
}) => {
  const seenCache = createSeenCache(clock);
  const takeLinkToken = createRateLimiter(clock, LINK_RATE_LIMIT);
  const takeRoutedToken = createRateLimiter(clock, ROUTED_RATE_LIMIT);
  const takeFloodedTokens = createRateLimiter(clock, FLOODED_RATE_LIMIT);

  const sendPacket = (packet, options = {}) => {
    const {
      priority = getRelayPriority(packet),
      arrivalPeerId,
      maxQueueMs,
    } = options;
    const isFlooded =
      Boolean(options.isFlooded) || packet.dstId === BROADCAST_ID;
    const peerIds = selectNextHops({
      packet,
      isFlooded,
      arrivalPeerId,
      linkPeerIds: transport.getPeerIds(),
      route: getRoute(packet.dstId),
    });
    return waitForFirstWrite(
      peerIds.map(peerId =>
        transport.send(packet, peerId, {priority, isFlooded, maxQueueMs}),
      ),
    );
  };

  const forwardPacket = ({packet, linkPeerId, isFlooded}) => {
    if (canForwardPacket(packet, ownId)) {
      sendPacket(
        {...packet, ttl: packet.ttl - 1},
        {isFlooded, arrivalPeerId: linkPeerId},
      );
    }
  };

  // Each packet type has its own flood budget, so chat cannot use up SOS's.
  // Routed packets that go before voice draw on it too, or they could starve it.
  const takeSourceTokens = ({packet, isFlooded}) =>
    isFlooded || getRelayPriority(packet) < Priority.VOICE
      ? takeFloodedTokens(
          packet.srcId + packet.type,
          1 + Math.floor(packet.payload.length / FLOODED_BYTES_PER_TOKEN),
        )
      : takeRoutedToken(packet.srcId);

  // The source pays only after verification, so forgeries cannot drain it.
  const admitPacket = arrival => {
    const isAdmitted =
      takeLinkToken(arrival.linkPeerId) &&
      verifyPacket(arrival.packet) &&
      takeSourceTokens(arrival);
    if (isAdmitted) {
      seenCache.recordPacket(arrival.packet);
    }
    return isAdmitted;
  };

  const receiveNewPacket = async arrival => {
    const {packet} = arrival;
    forwardPacket(arrival);
    const isHandled =
      !isAddressedTo(packet, ownId) ||
      (await deliverPacket({
        ...arrival,
        hops: MAX_TTL - packet.ttl,
        ageMs: 0,
        isFromStore: false,
      }));
    if (isHandled && packet.storage) {
      events.emit('storablePacket', packet);
    }
  };

  const receiveDuplicate = (arrival, seenTtl) => {
    const {ttl} = arrival.packet;
    const farthestLinkCount = getFarthestLinkCount();
    if (
      arrival.isFlooded &&
      shouldForwardDuplicate({ttl, seenTtl, farthestLinkCount}) &&
      admitPacket(arrival)
    ) {
      forwardPacket(arrival);
    }
  };

  /** Handles `{packet, linkPeerId, isFlooded}` from the transport. */
  const receivePacket = async arrival => {
    const {packet} = arrival;
    if (packet.srcId === ownId || packet.type === PacketType.PRESENCE) {
      return;
    }
    const seenTtl = seenCache.getSeenTtl(packet);
    if (seenTtl !== null) {
      receiveDuplicate(arrival, seenTtl);
    } else if (admitPacket(arrival)) {
      await receiveNewPacket(arrival);
    }
  };

  return {sendPacket, receivePacket};
};
