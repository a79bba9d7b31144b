import fc from 'fast-check';

import {
  decodeChunk,
  decodeKeepalive,
  decodeRequest,
  decodeStop,
  encodeChunk,
  encodeKeepalive,
  encodeRequest,
  encodeStop,
  getMediaId,
  parseMediaId,
} from '../../src/media/transferFormat';
import {decodeHex} from '../../src/utils/bytes';

const MESSAGE = {
  senderId: '00112233445566778899aabbccddeeff',
  wireId: '9b1deb4d-3b7d-4bad-9bdd-2b0d7b3dcb6d',
};
const mediaId = getMediaId(MESSAGE);

const FORMATS = [
  {
    name: 'request',
    encodePayload: encodeRequest,
    decodePayload: decodeRequest,
    value: {
      sessionId: 0xa1b2c3d4,
      chunkIndex: 260,
      windowSize: 20,
      isProbe: true,
      mediaId,
    },
    hex: `a1b2c3d401041401${mediaId}`,
  },
  {
    name: 'chunk',
    encodePayload: encodeChunk,
    decodePayload: decodeChunk,
    value: {
      sessionId: 0xa1b2c3d4,
      chunkIndex: 260,
      data: Uint8Array.of(0x68, 0x69),
    },
    hex: 'a1b2c3d401046869',
  },
  {
    name: 'keepalive',
    encodePayload: encodeKeepalive,
    decodePayload: decodeKeepalive,
    value: {sessionId: 0xa1b2c3d4},
    hex: 'a1b2c3d4',
  },
  {
    name: 'stop',
    encodePayload: encodeStop,
    decodePayload: decodeStop,
    value: {reason: 1, mediaId},
    hex: `01${mediaId}`,
  },
];

test('a media id gives back its sender and message', () => {
  expect(parseMediaId(mediaId)).toEqual(MESSAGE);
});

describe.each(FORMATS)(
  'a $name',
  ({encodePayload, decodePayload, value, hex}) => {
    test('encodes to its test vector', () => {
      expect(encodePayload(value)).toEqual(decodeHex(hex));
    });

    test('decodes from its test vector', () => {
      expect(decodePayload(decodeHex(hex))).toEqual(value);
    });

    test('decodes from any bytes to null, or to a value of that length', () => {
      fc.assert(
        fc.property(fc.uint8Array({maxLength: 48, size: 'max'}), bytes => {
          const decoded = decodePayload(bytes);
          return (
            decoded === null || encodePayload(decoded).length === bytes.length
          );
        }),
        {seed: 1, numRuns: 1000},
      );
    });
  },
);
