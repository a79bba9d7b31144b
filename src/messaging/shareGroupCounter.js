import {createRateLimiter} from '../mesh/createRateLimiter';
import {PacketType, Priority} from '../mesh/packetTypes';
import {decodeJson, encodeJson} from '../utils/json';
import {getGroupConversationId} from './conversationIds';
import {limitPendingPackets} from './limitPendingPackets';
import {getNextLamport, sanitizeLamport} from './messageOrder';
import {COUNTER_PAYLOAD_SCHEMA, Subtype} from './payloads';

const RAISE_RATE_LIMIT = {burstCount: 5, countPerSecond: 0.1};

/**
 * Tells each new neighbor the Lamport counter of the group. Otherwise a phone
 * with a slow clock that has seen none of the history would write messages
 * that sort before all of it.
 */
export const shareGroupCounter = ({clock, logger, mesh, history, session}) => {
  const takeRaiseToken = createRateLimiter(clock, RAISE_RATE_LIMIT);

  const getGroup = () =>
    history.getConversation(getGroupConversationId(session.getChannel().id));

  const sendCounter = async peerId => {
    const {lamport} = getGroup();
    if (lamport > 0) {
      const packet = mesh.createPacket({
        type: PacketType.MSG,
        subtype: Subtype.COUNTER,
        dstId: peerId,
        payload: encodeJson({lamport}),
      });
      await mesh.sendPacketToLink(peerId, packet, {priority: Priority.TEXT});
    }
  };

  const raiseCounter = (editor, receivedLamport, peerId) => {
    const ownLamport = editor.conversation.lamport;
    const lamport = sanitizeLamport(receivedLamport, ownLamport);
    const isRaised =
      lamport > getNextLamport(ownLamport, clock.getWallClockMs()) &&
      takeRaiseToken(peerId);
    if (isRaised) {
      editor.updateConversation({lamport});
    }
    return isRaised;
  };

  const handleCounter = async ({payload, linkPeerId}) => {
    const counter = decodeJson(COUNTER_PAYLOAD_SCHEMA, payload);
    const isRaised =
      counter &&
      (await history.editConversation(getGroup().id, editor =>
        raiseCounter(editor, counter.lamport, linkPeerId),
      ));
    if (isRaised) {
      const peerIds = mesh.getLinkPeerIds().filter(id => id !== linkPeerId);
      await Promise.all(peerIds.map(sendCounter));
    }
  };

  mesh.onPacket(
    PacketType.MSG,
    Subtype.COUNTER,
    limitPendingPackets(handleCounter),
  );
  mesh.on('linkOpened', peerId =>
    sendCounter(peerId).catch(logger.logErrorIn('groupCounter')),
  );
};
