import {PacketType, Priority} from '../mesh/packetTypes';
import {
  decodeChunk,
  decodeKeepalive,
  decodeRequest,
  decodeStop,
  encodeChunk,
  encodeKeepalive,
  encodeRequest,
  encodeStop,
  TransferSubtype,
} from './transferFormat';

/** Carries the transfer packets, each sealed for one other phone. */
export const createTransferChannel = ({mesh, streams}) => {
  const sendControl = (subtype, payload, {peerId, isFlooded = false}) => {
    // A peer with a route is in the presence graph, so its key is known.
    if (mesh.getRoute(peerId)) {
      const packet = mesh.createPacket({
        type: PacketType.ACK,
        subtype,
        dstId: peerId,
        payload,
      });
      mesh.sendPacket(packet, {priority: Priority.TEXT, isFlooded});
    }
  };

  const listenToControl = (subtype, decodePayload, handleControl) =>
    mesh.onPacket(PacketType.ACK, subtype, ({packet, payload, isFlooded}) => {
      const control = decodePayload(payload);
      return (
        control && handleControl(control, {peerId: packet.srcId, isFlooded})
      );
    });

  const openChunkStream = peerId => {
    const stream = streams.openStream({
      type: PacketType.MSG,
      subtype: TransferSubtype.CHUNK,
      dstId: peerId,
    });
    return {
      sendChunk: (chunk, isFlooded) =>
        stream.send(encodeChunk(chunk), {priority: Priority.BULK, isFlooded}),
      close: stream.close,
    };
  };

  return {
    openChunkStream,
    sendRequest: (request, target) =>
      sendControl(TransferSubtype.REQUEST, encodeRequest(request), target),
    sendStop: (stop, target) =>
      sendControl(TransferSubtype.STOP, encodeStop(stop), target),
    sendKeepalive: (keepalive, target) =>
      sendControl(
        TransferSubtype.KEEPALIVE,
        encodeKeepalive(keepalive),
        target,
      ),
    onKeepalive: handleKeepalive =>
      listenToControl(
        TransferSubtype.KEEPALIVE,
        decodeKeepalive,
        handleKeepalive,
      ),
    onRequest: handleRequest =>
      listenToControl(TransferSubtype.REQUEST, decodeRequest, handleRequest),
    onStop: handleStop =>
      listenToControl(TransferSubtype.STOP, decodeStop, handleStop),
    onChunk: handleChunk =>
      streams.onPacket(
        PacketType.MSG,
        TransferSubtype.CHUNK,
        ({srcId, payload}) => {
          const chunk = decodeChunk(payload);
          if (chunk) {
            handleChunk(chunk, srcId);
          }
        },
      ),
  };
};
