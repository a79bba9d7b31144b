import {createSampleFrame} from '../../dev/preview/services/createSampleFrame';
import {
  createOpusDecoder,
  createOpusEncoder,
} from '../../dev/preview/services/opusCodec';
import {getFrameBytes, measureLevel} from '../../src/voice/audioFormat';

const BITS_PER_SECOND = 16000;
const PHONE_COUNT = 8;
const MID_SYLLABLE_INDEX = 6;

const passSyllable = async ({encoder, decoder}) => {
  let pcmFrame;
  for (let index = 0; index <= MID_SYLLABLE_INDEX; index++) {
    const frame = await encoder.encodeFrame(
      createSampleFrame(index),
      BITS_PER_SECOND,
    );
    pcmFrame = decoder.decodeFrame(frame);
  }
  return pcmFrame;
};

const createCodecPair = () => ({
  encoder: createOpusEncoder(),
  decoder: createOpusDecoder(),
});

test('encodes at a constant bitrate', async () => {
  const frame = await createOpusEncoder().encodeFrame(
    createSampleFrame(3),
    BITS_PER_SECOND,
  );

  expect(frame).toHaveLength(getFrameBytes(BITS_PER_SECOND));
});

test('decodes speech at the level that went in', async () => {
  const expectedLevel = measureLevel(createSampleFrame(MID_SYLLABLE_INDEX));

  const level = measureLevel(await passSyllable(createCodecPair()));

  expect(Math.abs(level - expectedLevel)).toBeLessThan(15);
});

// All instances share one heap, which opusscript addresses by hand.
test('keeps the codecs of all phones apart', async () => {
  const pairs = Array.from({length: PHONE_COUNT}, createCodecPair);

  const [first, ...others] = await Promise.all(pairs.map(passSyllable));

  others.forEach(pcmFrame => expect(pcmFrame).toEqual(first));
});
