import {BROADCAST_ID, PacketType, Priority} from './packetTypes';

const FIRST_MEDIA_SUBTYPE = 16;

/** Returns true if the phone `ownId` passes `packet` on. */
export const canForwardPacket = (packet, ownId) =>
  packet.ttl > 0 && packet.dstId !== ownId;

export const isAddressedTo = (packet, ownId) =>
  packet.dstId === ownId || packet.dstId === BROADCAST_ID;

/** Returns the priority at which a relay forwards `packet`. */
export const getRelayPriority = ({type, subtype, stream}) => {
  if (type === PacketType.SOS) {
    return Priority.SOS;
  }
  if (type === PacketType.PTT) {
    return stream ? Priority.VOICE : Priority.CONTROL;
  }
  const isMedia =
    type === PacketType.MSG && (stream || subtype >= FIRST_MEDIA_SUBTYPE);
  return isMedia ? Priority.BULK : Priority.TEXT;
};

/**
 * Returns the neighbors that get `packet`: the next hop, or all of them in a
 * flood. It never goes back to its source or to `arrivalPeerId`.
 */
export const selectNextHops = ({
  packet,
  isFlooded,
  linkPeerIds,
  route,
  arrivalPeerId,
}) =>
  linkPeerIds.filter(
    peerId =>
      peerId !== arrivalPeerId &&
      peerId !== packet.srcId &&
      (isFlooded || peerId === route?.nextHopId),
  );

/**
 * The first copy of a flood may have come the long way round. Returns true if
 * its `seenTtl` fell short of the farthest phone and a later copy has more.
 */
export const shouldForwardDuplicate = ({ttl, seenTtl, farthestLinkCount}) =>
  ttl > seenTtl && seenTtl < farthestLinkCount;
