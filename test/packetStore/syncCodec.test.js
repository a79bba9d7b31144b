import fc from 'fast-check';

import {
  Answer,
  decodeSyncFrame,
  encodeAnswer,
  encodeOffer,
  encodeStoredPacket,
  SyncKind,
} from '../../src/mesh/packetStore/syncCodec';
import {decodeHex, encodeHex} from '../../src/utils/bytes';

const ITEM = {slotHash: '000102030405060708090a0b', version: 7, ttl: 6};
const OFFER_HEX = '000102000102030405060708090a0b0000000706';

test('encodes the documented offer', () => {
  expect(encodeHex(encodeOffer(258, [ITEM]))).toBe(OFFER_HEX);
});

test('decodes the documented offer', () => {
  expect(decodeSyncFrame(decodeHex(OFFER_HEX))).toEqual({
    kind: SyncKind.OFFER,
    offerNumber: 258,
    items: [ITEM],
  });
});

test('encodes the documented answer', () => {
  expect(encodeHex(encodeAnswer(258, [Answer.SEND]))).toBe('01010201');
});

test('carries the age with a packet', () => {
  expect(decodeSyncFrame(encodeStoredPacket(90000, Uint8Array.of(9)))).toEqual({
    kind: SyncKind.PACKET,
    ageMs: 90000,
    packetBytes: Uint8Array.of(9),
  });
});

test('refuses an offer with an inflated ttl', () => {
  expect(decodeSyncFrame(encodeOffer(1, [{...ITEM, ttl: 7}]))).toBeNull();
});

test('refuses an offer of more than 100 items', () => {
  expect(decodeSyncFrame(encodeOffer(1, Array(101).fill(ITEM)))).toBeNull();
});

test('never throws on arbitrary bytes', () => {
  fc.assert(
    fc.property(fc.nat(3), fc.uint8Array({maxLength: 60}), (kind, bytes) => {
      expect(() =>
        decodeSyncFrame(Uint8Array.of(kind, ...bytes)),
      ).not.toThrow();
    }),
    {seed: 1, numRuns: 1000},
  );
});
