import fc from 'fast-check';

import {
  decodePresence,
  encodePresence,
} from '../../src/mesh/presence/presenceCodec';
import {firstIdentity, thirdIdentity} from '../crypto/testIdentities';
import {PRESENCE} from './support/samplePresence';

test('decodes to what was encoded', () => {
  const presence = {
    ...PRESENCE,
    neighborIds: [firstIdentity.id, thirdIdentity.id],
  };

  expect(decodePresence(encodePresence(presence))).toEqual(presence);
});

test.each([
  ['an empty name', {name: ' '}],
  ['a name of 25 characters', {name: 'a'.repeat(25)}],
  ['an unknown color', {color: 12}],
  ['five neighbors', {neighborIds: Array(5).fill(firstIdentity.id)}],
])('is refused with %s', (_, fields) => {
  expect(decodePresence(encodePresence({...PRESENCE, ...fields}))).toBeNull();
});

test('yields no control character from arbitrary name bytes', () => {
  const start = encodePresence({...PRESENCE, name: ''});
  fc.assert(
    fc.property(fc.uint8Array({maxLength: 40}), nameBytes => {
      const presence = decodePresence(Uint8Array.of(...start, ...nameBytes));
      return presence === null || !/\p{Cc}/u.test(presence.name);
    }),
    {seed: 1, numRuns: 1000},
  );
});
