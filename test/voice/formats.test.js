import fc from 'fast-check';

import {
  decodeStreamControl,
  encodeStreamControl,
} from '../../src/mesh/streams/streamControl';
import {concatBytes, encodeHex, encodeUtf8} from '../../src/utils/bytes';
import {advanceCounter, compareClaims} from '../../src/voice/floorRules';
import {decodeVoiceFile, encodeVoiceFile} from '../../src/voice/voiceFile';
import {
  decodeAudio,
  decodeFloorSignal,
  encodeAudio,
  encodeFloorSignal,
} from '../../src/voice/voicePackets';

const FUZZ_OPTIONS = {seed: 4, numRuns: 500};

const FORMATS = [
  {
    name: 'audio',
    encode: encodeAudio,
    decode: decodeAudio,
    value: {
      counter: 7,
      firstFrameIndex: 300,
      frames: [Uint8Array.of(0xaa, 0xbb), Uint8Array.of(0xcc, 0xdd)],
      levels: [200, 16],
      beep: 2,
      isYielded: false,
    },
    hex: '00000007012c0202c810aabbccdd',
  },
  {
    name: 'floor signal',
    encode: encodeFloorSignal,
    decode: decodeFloorSignal,
    value: {signal: 1, counter: 7},
    hex: '0100000007',
  },
  {
    name: 'stream control',
    encode: encodeStreamControl,
    decode: decodeStreamControl,
    value: {
      kind: 1,
      value: 9,
      srcId: 'aa'.repeat(16),
      streamId: 'bb'.repeat(12),
    },
    hex: `0100000009${'aa'.repeat(16)}${'bb'.repeat(12)}`,
  },
  {
    name: 'voice file',
    encode: encodeVoiceFile,
    decode: decodeVoiceFile,
    value: [Uint8Array.of(0xaa, 0xbb), null, Uint8Array.of(0xcc)],
    hex: '4553563102aabb0001cc',
  },
];

describe.each(FORMATS)('the $name format', ({encode, decode, value, hex}) => {
  test('matches its test vector', () => {
    expect(encodeHex(encode(value))).toBe(hex);
    expect(decode(encode(value))).toEqual(value);
  });

  test('rejects a truncated copy', () => {
    expect(decode(encode(value).slice(0, -1))).toBeNull();
  });

  test('decodes damaged bytes to null or to a value of the same size', () => {
    const original = encode(value);
    const damaged = fc
      .tuple(fc.nat(original.length), fc.uint8Array({maxLength: 40, max: 9}))
      .map(([length, ending]) =>
        concatBytes(original.slice(0, length), ending),
      );

    fc.assert(
      fc.property(damaged, bytes => {
        const decoded = decode(bytes);
        return decoded === null || encode(decoded).length === bytes.length;
      }),
      FUZZ_OPTIONS,
    );
  });
});

test('rejects audio beyond the 60 s limit', () => {
  const audio = {...FORMATS[0].value, firstFrameIndex: 2999};

  expect(decodeAudio(encodeAudio(audio))).toBeNull();
});

test('rejects a voice file longer than 120 s', () => {
  const bytes = concatBytes(encodeUtf8('ESV1'), new Uint8Array(6001));

  expect(decodeVoiceFile(bytes)).toBeNull();
});

test('orders claims by counter, then by peer id', () => {
  const claims = [
    {counter: 1, speakerId: 'c'},
    {counter: 2, speakerId: 'a'},
    {counter: 2, speakerId: 'b'},
  ];

  expect([...claims].reverse().sort(compareClaims)).toEqual(claims);
});

test('one huge counter does not exhaust the own counter', () => {
  expect(advanceCounter(5, 0xffffffff)).toBeLessThan(100000);
});
