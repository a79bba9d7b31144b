import {createSampleFrame} from '../../dev/preview/services/createSampleFrame';
import {
  createOpusDecoder,
  createOpusEncoder,
} from '../../dev/preview/services/opusCodec';
import {
  FRAME_MS,
  FRAME_SAMPLE_COUNT,
  measureLevel,
} from '../../src/voice/audioFormat';
import {createChain} from '../support/createTestNetwork';
import {talkFor} from './support/voiceHelpers';

const SPEECH_MS = 1100;
const CLEAR_SPEECH_LEVEL = 120;
// About 6 dB.
const MAX_LEVEL_ERROR = 26;
const CODEC_DELAY_SAMPLE_COUNT = 104;

/** Returns the level of each decoded frame, aligned with the encoder's input. */
const decodeLevels = frames => {
  const {decodeFrame} = createOpusDecoder();
  const samples = frames.flatMap(frame => [...decodeFrame(frame)]);
  return frames.map((_, index) => {
    const start = CODEC_DELAY_SAMPLE_COUNT + index * FRAME_SAMPLE_COUNT;
    return measureLevel(samples.slice(start, start + FRAME_SAMPLE_COUNT));
  });
};

test('synthesized speech crosses 6 relays in real Opus and comes out complete', async () => {
  const {network, phones} = await createChain([
    {name: 'Speaker', overrides: {opus: createOpusEncoder()}},
    ...['R1', 'R2', 'R3', 'R4', 'R5', 'R6', 'Listener'],
  ]);
  const spokenFrames = [];
  phones[0].fakes.microphone.createFrame = () => {
    spokenFrames.push(createSampleFrame(spokenFrames.length));
    return spokenFrames.at(-1);
  };

  await talkFor(network, phones[0], SPEECH_MS);

  const outputFrames = phones[7].fakes.player.getOutputFrames();
  expect(outputFrames.length).toBeGreaterThan(SPEECH_MS / FRAME_MS);
  expect(outputFrames).toHaveLength(spokenFrames.length);
  expect(outputFrames).not.toContain(null);

  const heardLevels = decodeLevels(outputFrames);
  const levelErrors = spokenFrames
    .map(measureLevel)
    .flatMap((level, index) =>
      level > CLEAR_SPEECH_LEVEL ? Math.abs(heardLevels[index] - level) : [],
    );
  expect(levelErrors.length).toBeGreaterThan(45);
  expect(Math.max(...levelErrors)).toBeLessThan(MAX_LEVEL_ERROR);
});
