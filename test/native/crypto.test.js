import nodeCrypto from 'node:crypto';
import {derivePassHash} from '../../src/crypto/channelKeys';
import {decryptBytes, encryptBytes} from '../../src/crypto/encryption';
import {areCodesEqual, computeHmac} from '../../src/crypto/hashes';
import {createIdentity} from '../../src/crypto/identity';
import {
  importVerificationKey,
  verifySignature,
} from '../../src/crypto/signatures';
import {startServices} from './support/installAndroid';

const FIRST_KEY_HEX = '11'.repeat(32);
const SECOND_KEY_HEX = '22'.repeat(32);

// Received bytes are views into a larger packet, which a library can misread.
const PACKET = Uint8Array.from({length: 128}, (value, index) => index);
const MESSAGE = PACKET.subarray(70, 100);
const SEAL = {
  key: PACKET.subarray(1, 33),
  nonce: PACKET.subarray(33, 45),
  associatedData: PACKET.subarray(45, 70),
};

let quickCrypto;
beforeAll(async () => {
  quickCrypto = (await startServices()).crypto;
});

test('encrypts as node:crypto does', () => {
  expect(encryptBytes(quickCrypto, SEAL, MESSAGE)).toEqual(
    encryptBytes(nodeCrypto, SEAL, MESSAGE),
  );
});

test('decrypts what node:crypto encrypted', () => {
  const sealed = encryptBytes(nodeCrypto, SEAL, MESSAGE);

  expect([...decryptBytes(quickCrypto, SEAL, sealed)]).toEqual([...MESSAGE]);
});

test('verifies its own signature', () => {
  const {publicKey, signBytes} = createIdentity(quickCrypto, FIRST_KEY_HEX);
  const key = importVerificationKey(quickCrypto, publicKey);

  expect(verifySignature(quickCrypto, key, MESSAGE, signBytes(MESSAGE))).toBe(
    true,
  );
});

test('agrees with node:crypto on a direct key', () => {
  const first = createIdentity(quickCrypto, FIRST_KEY_HEX);
  const second = createIdentity(nodeCrypto, SECOND_KEY_HEX);

  expect(first.deriveDirectKey(second.publicKey)).toEqual(
    second.deriveDirectKey(first.publicKey),
  );
});

test('accepts the authentication code of node:crypto', () => {
  const [first, second] = [quickCrypto, nodeCrypto].map(crypto =>
    computeHmac(crypto, SEAL.key, MESSAGE),
  );

  expect(areCodesEqual(quickCrypto, first, second)).toBe(true);
});

test('derives the passHash of node:crypto', async () => {
  const channel = {number: 5, passphrase: 'owl'};

  expect(await derivePassHash(quickCrypto, channel)).toEqual(
    await derivePassHash(nodeCrypto, channel),
  );
});
