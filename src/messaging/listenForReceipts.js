import {BROADCAST_ID, PacketType, Priority} from '../mesh/packetTypes';
import {decodeJson, encodeJson} from '../utils/json';
import {limitPendingPackets} from './limitPendingPackets';
import {getReceiptChanges} from './message';
import {RECEIPT_PAYLOAD_SCHEMA, Subtype} from './payloads';

const RECEIPT_STATUSES = ['envelope', 'delivered', 'read'];

/** Applies other phones' receipts to own messages, and confirms batches. */
export const listenForReceipts = ({mesh, peers, history}) => {
  const applyReceipt = async (peerId, wireId, status) => {
    const message = await history.findMessage(wireId);
    if (message) {
      await history.updateMessage(message.conversationId, wireId, current =>
        getReceiptChanges(current, peerId, status),
      );
    }
  };

  const sendConfirmation = (peerId, batchId, isFlooded) =>
    mesh.sendPacket(
      mesh.createPacket({
        type: PacketType.ACK,
        subtype: Subtype.CONFIRMATION,
        dstId: peerId,
        payload: encodeJson({batchId}),
      }),
      {priority: Priority.TEXT, isFlooded},
    );

  const handleReceipt = async delivery => {
    const {packet, payload, publicKey, isFlooded, ageMs} = delivery;
    const receipt = decodeJson(RECEIPT_PAYLOAD_SCHEMA, payload);
    const peerId = packet.srcId;
    if (!receipt || packet.dstId === BROADCAST_ID) {
      return;
    }
    if (receipt.sender) {
      await peers.recordPeer({id: peerId, ...receipt.sender, publicKey, ageMs});
    }
    for (const status of RECEIPT_STATUSES) {
      for (const wireId of receipt[status]) {
        await applyReceipt(peerId, wireId, status);
      }
    }
    if (receipt.batchId !== undefined && mesh.isOnline()) {
      sendConfirmation(peerId, receipt.batchId, isFlooded);
    }
  };

  for (const type of [PacketType.ACK, PacketType.READ]) {
    mesh.onPacket(type, Subtype.CONTENT, limitPendingPackets(handleReceipt));
  }
};
