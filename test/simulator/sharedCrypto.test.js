import {createSharedCrypto} from '../../dev/simulator/createSharedCrypto';
import {
  importVerificationKey,
  verifySignature,
} from '../../src/crypto/signatures';
import {firstIdentity, thirdIdentity} from '../crypto/testIdentities';

const SIGNED_BYTES = Uint8Array.of(1, 2, 3);

test.each([
  ['other bytes', firstIdentity, Uint8Array.of(1, 2, 4)],
  ['another key', thirdIdentity, SIGNED_BYTES],
])('refuses an already verified signature for %s', (_, identity, bytes) => {
  const crypto = createSharedCrypto();
  const signature = firstIdentity.signBytes(SIGNED_BYTES);
  const isSignedBy = ({publicKey}, signedBytes) =>
    verifySignature(
      crypto,
      importVerificationKey(crypto, publicKey),
      signedBytes,
      signature,
    );

  expect([
    isSignedBy(firstIdentity, SIGNED_BYTES),
    isSignedBy(identity, bytes),
  ]).toEqual([true, false]);
});
