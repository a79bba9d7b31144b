import {createKeyring} from '../../src/crypto/createKeyring';
import {getPeerId} from '../../src/crypto/signatures';
import {nodeCrypto} from '../fakes/nodeCrypto';
import {firstIdentity, secondIdentity, thirdIdentity} from './testIdentities';

const BYTES = Uint8Array.of(1, 2, 3);

const createTestKeyring = (findPublicKey = () => null) =>
  createKeyring({crypto: nodeCrypto, identity: firstIdentity, findPublicKey});

const createClaim = (peerId, signer) => ({
  peerId,
  claimedKey: signer.publicKey,
  bytes: BYTES,
  signature: signer.signBytes(BYTES),
});

test('remembers the key of a verified signer', () => {
  const keyring = createTestKeyring();

  keyring.isSignedBy(createClaim(secondIdentity.id, secondIdentity));

  expect(keyring.getPublicKey(secondIdentity.id)).toEqual(
    secondIdentity.publicKey,
  );
});

test('refuses a key that is not bound to the id', () => {
  expect(
    createTestKeyring().isSignedBy(
      createClaim(secondIdentity.id, thirdIdentity),
    ),
  ).toBe(false);
});

test('refuses a stored key that is not bound to the id', () => {
  const keyring = createTestKeyring(() => thirdIdentity.publicKey);

  expect(keyring.getDirectKey(secondIdentity.id)).toBeNull();
});

test('refuses another key for an id that is cached', () => {
  const keyring = createTestKeyring(() => secondIdentity.publicKey);
  keyring.getPublicKey(secondIdentity.id);
  const claim = createClaim(secondIdentity.id, secondIdentity);

  expect(
    keyring.isSignedBy({...claim, claimedKey: thirdIdentity.publicKey}),
  ).toBe(false);
});

test.each([
  ['off the curve', Uint8Array.of(4, ...new Uint8Array(64).fill(1))],
  ['of zeros', Uint8Array.of(4, ...new Uint8Array(64))],
  ['at infinity', Uint8Array.of(0)],
  [
    'in hybrid form',
    Uint8Array.of(
      6 + (secondIdentity.publicKey[64] % 2),
      ...secondIdentity.publicKey.subarray(1),
    ),
  ],
])('derives no direct key from a point %s', (_, point) => {
  expect(
    createTestKeyring().getDirectKey(getPeerId(nodeCrypto, point), point),
  ).toBeNull();
});
