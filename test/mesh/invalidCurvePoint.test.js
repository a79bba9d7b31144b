import {getPeerId} from '../../src/crypto/signatures';
import {BROADCAST_ID, PacketType} from '../../src/mesh/packetTypes';
import {encodeUtf8} from '../../src/utils/bytes';
import {nodeCrypto} from '../fakes/nodeCrypto';
import {createMeshChain} from './support/createMeshNetwork';
import {createTestPacketCrypto} from './support/createTestPacketCrypto';

// An uncompressed point whose coordinates do not satisfy the P-256 equation.
const INVALID_POINT = new Uint8Array(65).fill(4);

test('drops a packet whose key is not on the curve, without an error', async () => {
  const {
    nodes: [faulty, receiver],
    advanceTime,
  } = await createMeshChain(2);
  const packet = createTestPacketCrypto({
    ...faulty.identity,
    id: getPeerId(nodeCrypto, INVALID_POINT),
    publicKey: INVALID_POINT,
  }).createPacket({
    type: PacketType.MSG,
    dstId: BROADCAST_ID,
    payload: encodeUtf8('forged'),
  });

  faulty.mesh.sendPacketToLink(receiver.id, packet, {isFlooded: true});
  faulty.sendText('genuine');
  await advanceTime(500);

  expect(receiver.getTexts()).toEqual(['genuine']);
  expect(receiver.errors).toEqual([]);
});
