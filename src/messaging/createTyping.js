import {BROADCAST_ID, PacketType, Priority} from '../mesh/packetTypes';
import {SECOND_MS} from '../utils/time';
import {getConversationPeerId} from './conversationIds';
import {Subtype} from './payloads';
import {canReachPeer} from './watchReachability';

const REPORT_INTERVAL_MS = 3 * SECOND_MS;
const TYPING_TIMEOUT_MS = 5 * SECOND_MS;

/** The typing line of direct conversations. Emits `typingChanged`. */
export const createTyping = ({clock, mesh, events}) => {
  const cancelTimersByPeerId = new Map();
  let lastReport = null;

  const stopTyping = peerId => {
    cancelTimersByPeerId.get(peerId)?.();
    if (cancelTimersByPeerId.delete(peerId)) {
      events.emit('typingChanged', {peerId, isTyping: false});
    }
  };

  const handleTyping = ({packet: {srcId: peerId, dstId}}) => {
    if (dstId === BROADCAST_ID) {
      return;
    }
    const cancelPreviousTimer = cancelTimersByPeerId.get(peerId);
    cancelPreviousTimer?.();
    cancelTimersByPeerId.set(
      peerId,
      clock.startTimer(TYPING_TIMEOUT_MS, () => stopTyping(peerId)),
    );
    if (!cancelPreviousTimer) {
      events.emit('typingChanged', {peerId, isTyping: true});
    }
  };

  const reportTyping = conversationId => {
    const peerId = getConversationPeerId(conversationId);
    const nowMs = clock.getMonotonicMs();
    const isRecent =
      lastReport?.peerId === peerId &&
      nowMs - lastReport.atMs < REPORT_INTERVAL_MS;
    if (!peerId || isRecent || !canReachPeer(mesh, peerId)) {
      return;
    }
    lastReport = {peerId, atMs: nowMs};
    const packet = mesh.createPacket({
      type: PacketType.TYPING,
      subtype: Subtype.CONTENT,
      dstId: peerId,
      payload: new Uint8Array(0),
    });
    mesh.sendPacket(packet, {priority: Priority.TEXT});
  };

  mesh.onPacket(PacketType.TYPING, Subtype.CONTENT, handleTyping);
  events.on('messageReceived', message => stopTyping(message.peerId));

  return {reportTyping};
};
