import crypto from 'node:crypto';

import {nobleCrypto} from '../../dev/preview/services/nobleCrypto';
import {derivePassHash} from '../../src/crypto/channelKeys';
import {decryptBytes, encryptBytes} from '../../src/crypto/encryption';
import {computeHmac, computeSha256, deriveKey} from '../../src/crypto/hashes';
import {createIdentity} from '../../src/crypto/identity';
import {
  importVerificationKey,
  verifySignature,
} from '../../src/crypto/signatures';
import {encodeUtf8} from '../../src/utils/bytes';

const PRIVATE_KEY_HEX = 'c8'.repeat(32);
const PEER = createIdentity(crypto, '5d'.repeat(32));
const MESSAGE = encodeUtf8('Meet at the hut');
const SECRETS = {
  key: new Uint8Array(32).fill(7),
  nonce: new Uint8Array(12).fill(9),
  associatedData: encodeUtf8('header'),
};

const verifyWith = (implementation, bytes, signature) =>
  verifySignature(
    implementation,
    importVerificationKey(implementation, PEER.publicKey),
    bytes,
    signature,
  );

test.each([
  ['SHA-256', subject => computeSha256(subject, MESSAGE)],
  ['HMAC', subject => computeHmac(subject, SECRETS.key, MESSAGE)],
  ['HKDF', subject => deriveKey(subject, SECRETS.key, 'label')],
  [
    'scrypt',
    subject => derivePassHash(subject, {number: 5, passphrase: 'owl'}),
  ],
  ['AES-GCM', subject => encryptBytes(subject, SECRETS, MESSAGE)],
  ['the peer id', subject => createIdentity(subject, PRIVATE_KEY_HEX).id],
  [
    'ECDH',
    subject =>
      createIdentity(subject, PRIVATE_KEY_HEX).deriveDirectKey(PEER.publicKey),
  ],
])('computes %s like node:crypto', async (title, computeResult) => {
  expect(await computeResult(nobleCrypto)).toEqual(await computeResult(crypto));
});

test('decrypts what node:crypto encrypted', () => {
  const sealedBytes = encryptBytes(crypto, SECRETS, MESSAGE);

  expect(decryptBytes(nobleCrypto, SECRETS, sealedBytes)).toEqual(MESSAGE);
});

test('refuses an altered ciphertext', () => {
  const sealedBytes = encryptBytes(crypto, SECRETS, MESSAGE);
  sealedBytes[0] ^= 1;

  expect(decryptBytes(nobleCrypto, SECRETS, sealedBytes)).toBeNull();
});

test('makes signatures that node:crypto accepts', () => {
  const signer = createIdentity(nobleCrypto, '5d'.repeat(32));

  expect(verifyWith(crypto, MESSAGE, signer.signBytes(MESSAGE))).toBe(true);
});

test('accepts the signatures of node:crypto, half of which have a high S', () => {
  const results = Array.from({length: 16}, () =>
    verifyWith(nobleCrypto, MESSAGE, PEER.signBytes(MESSAGE)),
  );

  expect(results).not.toContain(false);
});

test('refuses a signature of other bytes', () => {
  const signature = PEER.signBytes(encodeUtf8('other'));

  expect(verifyWith(nobleCrypto, MESSAGE, signature)).toBe(false);
});

test('refuses a point that is not on the curve', () => {
  const invalidKey = new Uint8Array(65).fill(4);

  expect(importVerificationKey(nobleCrypto, invalidKey)).toBeNull();
});
