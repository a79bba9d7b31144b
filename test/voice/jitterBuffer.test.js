import {createBitrateControl} from '../../src/voice/createBitrateControl';
import {createJitterBuffer} from '../../src/voice/createJitterBuffer';
import {createFakeClock} from '../fakes/createFakeClock';
import {createScheduler} from '../support/createScheduler';

const DELAY_MS = 50;
const SPEECH_LEVEL = 200;

/** Plays `[arrivalMs, firstFrameIndex, level]` packets; a frame is its index. */
const playPackets = async (packets, elapsedMs = 10000) => {
  const scheduler = createScheduler();
  const output = [];
  const onDrained = jest.fn();
  const buffer = createJitterBuffer({
    clock: createFakeClock({scheduler}),
    delayMs: DELAY_MS,
    playFrames: frames => output.push(...frames),
    onDrained,
  });
  buffer.startPlayout();
  for (const [arrivalMs, firstFrameIndex, level = SPEECH_LEVEL] of packets) {
    const frames = [0, 1, 2].map(offset => firstFrameIndex + offset);
    const levels = frames.map(() => level);
    scheduler.startTimer(arrivalMs, () =>
      buffer.addAudio({firstFrameIndex, frames, levels}),
    );
  }
  scheduler.startTimer(packets.at(-1)[0], buffer.markEnded);
  await scheduler.advanceTime(elapsedMs);
  return {output, onDrained};
};

const createBurst = (packetCount, level) =>
  Array.from({length: packetCount}, (_, index) => [0, index * 3, level]);

test('holds the first packet for the playout delay', async () => {
  const {output} = await playPackets([[0, 0]], DELAY_MS - 1);

  expect(output).toEqual([]);
});

test('reorders packets', async () => {
  const {output} = await playPackets([
    [0, 0],
    [60, 6],
    [70, 3],
  ]);

  expect(output).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8]);
});

test('conceals a lost packet for its duration', async () => {
  const {output} = await playPackets([
    [0, 0],
    [120, 6],
  ]);

  expect(output).toEqual([0, 1, 2, null, null, null, 6, 7, 8]);
});

test('plays a late packet after concealing the wait, and reports the lateness', async () => {
  const {output, onDrained} = await playPackets([
    [0, 0],
    [130, 3],
  ]);

  expect(output).toEqual([0, 1, 2, null, null, 3, 4, 5]);
  expect(onDrained.mock.calls).toEqual([[40]]);
});

test('falls silent in a long stall, then resumes without loss', async () => {
  const {output} = await playPackets([
    [0, 0],
    [900, 3],
  ]);

  expect(output).toEqual([0, 1, 2, null, null, null, null, 3, 4, 5]);
});

test('starts midway without concealing what it never had', async () => {
  const {output} = await playPackets([[0, 900]]);

  expect(output).toEqual([900, 901, 902]);
});

test('catches up by skipping pauses but not speech', async () => {
  const speech = await playPackets(createBurst(10, SPEECH_LEVEL));
  const pause = await playPackets(createBurst(10, 0));

  expect(speech.output).toHaveLength(30);
  expect(pause.output.length).toBeLessThan(15);
});

test('queues at most 2 s of a sender that is faster than real time', async () => {
  const {output} = await playPackets(createBurst(500, SPEECH_LEVEL));

  expect(output.length).toBeLessThanOrEqual(101);
});

test('the bitrate recovers a minute after congestion', async () => {
  const scheduler = createScheduler();
  const bitrate = createBitrateControl(createFakeClock({scheduler}));
  const bestMode = bitrate.getMode();
  bitrate.reportCongestion();
  expect(bitrate.getMode()).not.toBe(bestMode);

  await scheduler.advanceTime(60000);

  expect(bitrate.getMode()).toBe(bestMode);
});
