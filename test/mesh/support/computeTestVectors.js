import {
  deriveChannelKeys,
  derivePassHash,
} from '../../../src/crypto/channelKeys';
import {encodePacket} from '../../../src/mesh/packetCodec';
import {
  BROADCAST_ID,
  PacketType,
  StorageClass,
} from '../../../src/mesh/packetTypes';
import {encodePresence} from '../../../src/mesh/presence/presenceCodec';
import {encodeAdvertisement} from '../../../src/mesh/transport/advertisement';
import {decodeHex, encodeUtf8} from '../../../src/utils/bytes';
import {firstIdentity, secondIdentity} from '../../crypto/testIdentities';
import {nodeCrypto} from '../../fakes/nodeCrypto';
import {createTestHandshake} from './createTestHandshake';
import {createTestPacketCrypto} from './createTestPacketCrypto';

const TOKEN = '0001020304050607';
const COUNTING_RANDOM = {
  getBytes: length => Uint8Array.from({length}, (_, index) => index),
};

const createSide = (identity, isIncoming, linkKey) =>
  createTestHandshake(identity, {
    linkKey,
    authenticationToken: COUNTING_RANDOM.getBytes(4),
    isIncoming,
  });

/** Computes what docs/protocol.md lists, from the inputs that it names. */
export const computeTestVectors = async () => {
  const passHash = await derivePassHash(nodeCrypto, {
    number: 5,
    passphrase: 'owl',
  });
  const keys = deriveChannelKeys(nodeCrypto, 5, passHash);
  const options = {
    services: {crypto: nodeCrypto, random: COUNTING_RANDOM},
    groupKey: keys.groupKey,
    peers: [firstIdentity, secondIdentity],
  };
  const encodeHello = fields =>
    encodePacket(
      createTestPacketCrypto(firstIdentity, options).createPacket({
        type: PacketType.MSG,
        dstId: BROADCAST_ID,
        payload: encodeUtf8('hello'),
        ...fields,
      }),
    );
  const responder = createSide(secondIdentity, true, keys.linkKey);
  return {
    responder,
    recipient: createTestPacketCrypto(secondIdentity, options),
    values: {
      publicKeyA: firstIdentity.publicKey,
      peerIdA: decodeHex(firstIdentity.id),
      peerIdB: decodeHex(secondIdentity.id),
      passHash,
      ...keys,
      directKey: firstIdentity.deriveDirectKey(secondIdentity.publicKey),
      advertisement: encodeAdvertisement(nodeCrypto, keys.discoveryKey, TOKEN),
      initiatorProof: createSide(firstIdentity, false, keys.linkKey).proof,
      responderProof: responder.proof,
      presencePayload: encodePresence({
        sequenceNumber: 1,
        token: TOKEN,
        color: 3,
        name: 'Rin',
        neighborIds: [secondIdentity.id],
      }),
    },
    packets: {
      groupPacket: encodeHello({
        storage: {
          storageClass: StorageClass.GROUP,
          slotId: '11111111-1111-4111-8111-111111111111',
          version: 1,
        },
      }),
      directPacket: encodeHello({
        type: PacketType.ACK,
        dstId: secondIdentity.id,
      }),
      streamPacket: encodeHello({
        type: PacketType.PTT,
        stream: {id: 'aa'.repeat(12), sequenceNumber: 1},
      }),
    },
  };
};
