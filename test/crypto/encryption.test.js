import {decryptBytes, encryptBytes} from '../../src/crypto/encryption';
import {nodeCrypto} from '../fakes/nodeCrypto';

const PARAMETERS = {
  key: new Uint8Array(32).fill(1),
  nonce: new Uint8Array(12).fill(2),
  associatedData: Uint8Array.of(3),
};

test.each([0, 100])('restores a plaintext of %i bytes', byteCount => {
  const plaintext = new Uint8Array(byteCount).fill(7);
  const sealedBytes = encryptBytes(nodeCrypto, PARAMETERS, plaintext);

  expect(decryptBytes(nodeCrypto, PARAMETERS, sealedBytes)).toEqual(plaintext);
});

test('refuses changed associated data', () => {
  const sealedBytes = encryptBytes(nodeCrypto, PARAMETERS, Uint8Array.of(7));
  const changed = {...PARAMETERS, associatedData: Uint8Array.of(4)};

  expect(decryptBytes(nodeCrypto, changed, sealedBytes)).toBeNull();
});

test('refuses a truncated tag', () => {
  const tag = encryptBytes(nodeCrypto, PARAMETERS, new Uint8Array(0));

  expect(decryptBytes(nodeCrypto, PARAMETERS, tag.subarray(0, 12))).toBeNull();
});
