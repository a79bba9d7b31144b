import {computeSafetyNumber} from '../../src/crypto/safetyNumber';
import {nodeCrypto} from '../fakes/nodeCrypto';
import {firstIdentity, secondIdentity} from './testIdentities';

test.each([
  ['first', firstIdentity, secondIdentity],
  ['second', secondIdentity, firstIdentity],
])('gives the reference digits on the %s phone', (_, own, other) => {
  const {digits} = computeSafetyNumber(
    nodeCrypto,
    own.publicKey,
    other.publicKey,
  );

  expect(digits.match(/.{5}/g).join(' ')).toBe(
    '71779 54608 34945 07599 26269 32799',
  );
});
