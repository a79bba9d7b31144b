import fc from 'fast-check';

import {decodePacket, encodePacket} from '../../src/mesh/packetCodec';
import {
  BROADCAST_ID,
  MAX_PAYLOAD_BYTES,
  PacketType,
  StorageClass,
} from '../../src/mesh/packetTypes';
import {firstIdentity, secondIdentity} from '../crypto/testIdentities';
import {createTestPacketCrypto} from './support/createTestPacketCrypto';

const sender = createTestPacketCrypto(firstIdentity, {peers: [secondIdentity]});
const recipient = createTestPacketCrypto(secondIdentity, {
  peers: [firstIdentity],
});
const STREAM = {id: 'ab'.repeat(12), sequenceNumber: 2 ** 32 - 1};
const STORAGE = {
  storageClass: StorageClass.DIRECT,
  slotId: '0b0e7a52-6f1c-4d0b-9a53-3c1f6f0f9f11',
  version: 7,
};
const PACKET_KINDS = [
  ['group text', {}],
  ['direct receipt', {type: PacketType.ACK, dstId: secondIdentity.id}],
  ['stored direct text', {dstId: secondIdentity.id, storage: STORAGE}],
  ['group voice', {type: PacketType.PTT, stream: STREAM}],
  [
    'direct voice',
    {type: PacketType.PTT, dstId: secondIdentity.id, stream: STREAM},
  ],
];

const createPacket = fields =>
  sender.createPacket({
    type: PacketType.MSG,
    subtype: 3,
    dstId: BROADCAST_ID,
    payload: Uint8Array.of(1, 2, 3),
    ...fields,
  });

describe.each(PACKET_KINDS)('a %s packet', (_, fields) => {
  test('decodes to the packet that was encoded', () => {
    const packet = createPacket(fields);

    expect(decodePacket(encodePacket(packet))).toEqual(packet);
  });

  test('is opened by its recipient', () => {
    const packet = decodePacket(encodePacket(createPacket(fields)));

    expect(recipient.decryptPacket(packet)).toEqual(Uint8Array.of(1, 2, 3));
  });

  test('stays authentic when only its ttl byte changes', () => {
    const bytes = encodePacket(createPacket(fields));
    const isAuthenticAfterChange = index => {
      const packet = decodePacket(bytes.with(index, bytes[index] ^ 2));
      return packet !== null && recipient.isAuthentic(packet);
    };

    expect([...bytes.keys()].filter(isAuthenticAfterChange)).toEqual([0]);
  });

  test('is refused at every truncated length', () => {
    const bytes = encodePacket(createPacket(fields));
    const packets = [...bytes.keys()].map(length =>
      decodePacket(bytes.subarray(0, length)),
    );

    expect(
      packets.filter(packet => packet && recipient.isAuthentic(packet)),
    ).toEqual([]);
  });
});

test('adds 117 bytes to the frames of a group voice packet', () => {
  const packet = createPacket({
    type: PacketType.PTT,
    stream: STREAM,
    payload: new Uint8Array(120),
  });

  expect(encodePacket(packet)).toHaveLength(237);
});

test('gives each packet of a group stream its own nonce', () => {
  const nonces = [0, 1, 256, 2 ** 31].map(sequenceNumber =>
    createPacket({stream: {...STREAM, sequenceNumber}}).nonce.join(),
  );

  expect(new Set(nonces).size).toBe(4);
});

test('refuses to create a payload over the limit', () => {
  expect(() =>
    createPacket({payload: new Uint8Array(MAX_PAYLOAD_BYTES + 1)}),
  ).toThrow(/at most 20480 bytes/);
});

test('refuses to decode a payload over the limit', () => {
  const payload = new Uint8Array(MAX_PAYLOAD_BYTES + 17);

  expect(decodePacket(encodePacket({...createPacket(), payload}))).toBeNull();
});

test('refuses to create a direct packet without the key of its recipient', () => {
  expect(() => createPacket({dstId: 'f'.repeat(32)})).toThrow(
    expect.objectContaining({code: 'PEER_KEY_UNKNOWN'}),
  );
});

test('accepts no arbitrary bytes behind a valid start', () => {
  const startArbitrary = fc.tuple(
    fc.nat(6),
    fc.integer({min: 16, max: 31}),
    fc.nat(8),
  );
  fc.assert(
    fc.property(
      startArbitrary,
      fc.uint8Array({maxLength: 300, size: 'max'}),
      (start, rest) => {
        const packet = decodePacket(Uint8Array.of(...start, 0, 5, ...rest));
        return (
          packet === null ||
          (!recipient.isAuthentic(packet) && !recipient.decryptPacket(packet))
        );
      },
    ),
    {seed: 1, numRuns: 2000},
  );
});
