import {readFileSync} from 'node:fs';
import {join} from 'node:path';

import {SIGNATURE_BYTES} from '../../src/crypto/signatures';
import {decodePacket} from '../../src/mesh/packetCodec';
import {FrameType} from '../../src/mesh/packetTypes';
import {decodeHex, decodeUtf8, encodeHex} from '../../src/utils/bytes';
import {
  firstIdentity,
  FIRST_PRIVATE_KEY,
  SECOND_PRIVATE_KEY,
} from '../crypto/testIdentities';
import {computeTestVectors} from './support/computeTestVectors';

const PROTOCOL_TEXT = readFileSync(
  join(__dirname, '../../docs/protocol.md'),
  'utf8',
);

/** Returns the indented hex lines that follow the line `name:`. */
const readVector = name =>
  PROTOCOL_TEXT.match(
    new RegExp(`^${name}:\n((?:  [0-9a-f ]+\n)+)`, 'm'),
  )[1].replace(/\s/g, '');

let vectors;
beforeAll(async () => {
  vectors = await computeTestVectors();
});

test('documents the private keys that the vectors use', () => {
  expect(['privateKeyA', 'privateKeyB'].map(readVector)).toEqual([
    FIRST_PRIVATE_KEY,
    SECOND_PRIVATE_KEY,
  ]);
});

test('computes the documented keys, proofs and payloads', () => {
  const entries = Object.entries(vectors.values);

  expect(entries.map(([name, bytes]) => [name, encodeHex(bytes)])).toEqual(
    entries.map(([name]) => [name, readVector(name)]),
  );
});

test('completes the documented handshake', () => {
  const {responder} = vectors;
  responder.receiveFrame(
    FrameType.LINK_PROOF,
    decodeHex(readVector('initiatorProof')),
  );
  const identityHex =
    readVector('publicKeyA') + readVector('initiatorSignature');

  expect(
    responder.receiveFrame(FrameType.LINK_IDENTITY, decodeHex(identityHex)),
  ).toEqual({peerId: firstIdentity.id});
});

describe.each(['groupPacket', 'directPacket', 'streamPacket'])('%s', name => {
  test('is encoded as documented, up to its randomized signature', () => {
    expect(encodeHex(vectors.packets[name].subarray(0, -SIGNATURE_BYTES))).toBe(
      readVector(name).slice(0, -2 * SIGNATURE_BYTES),
    );
  });

  test('verifies and decrypts as documented', () => {
    const packet = decodePacket(decodeHex(readVector(name)));
    const {isAuthentic, decryptPacket} = vectors.recipient;

    expect([isAuthentic(packet), decodeUtf8(decryptPacket(packet))]).toEqual([
      true,
      'hello',
    ]);
  });
});
