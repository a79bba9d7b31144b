import {Priority} from '../../src/mesh/packetTypes';
import {MAX_QUEUED_BYTES} from '../../src/mesh/transport/createLinkQueue';
import {createRateEstimator} from '../../src/mesh/transport/createRateEstimator';
import {createSendQueue} from '../../src/mesh/transport/createSendQueue';
import {createFakeClock} from '../fakes/createFakeClock';
import {createScheduler} from '../support/createScheduler';

const CHUNK_BYTES = 2000;
const VOICE_BYTES = 240;
const BYTES_PER_MS = {fast: 60, other: 60, slow: 2};

/** A queue over one FIFO radio. A write to the link `hung` never completes. */
const createTestQueue = () => {
  const scheduler = createScheduler();
  const clock = createFakeClock({scheduler});
  const writes = [];
  let busyUntilMs = 0;
  const sendPayload = (endpointId, bytes) =>
    new Promise(resolve => {
      if (endpointId !== 'hung') {
        const nowMs = scheduler.getNowMs();
        busyUntilMs =
          Math.max(nowMs, busyUntilMs) +
          bytes.length / BYTES_PER_MS[endpointId];
        writes.push({endpointId, priority: bytes[0], endMs: busyUntilMs});
        scheduler.startTimer(busyUntilMs - nowMs, resolve);
      }
    });
  const queue = createSendQueue({clock, nearby: {sendPayload}});
  ['fast', 'other', 'slow', 'hung'].forEach(queue.addLink);

  const sendFrames = (
    endpointId,
    priority,
    {count = 1, byteCount = CHUNK_BYTES, maxQueueMs} = {},
  ) =>
    Promise.all(
      Array.from({length: count}, () =>
        queue.sendBytes(endpointId, new Uint8Array(byteCount).fill(priority), {
          priority,
          maxQueueMs,
        }),
      ),
    );
  return {queue, clock, writes, sendFrames, advanceTime: scheduler.advanceTime};
};

test('writes waiting frames in order of priority', async () => {
  const {writes, sendFrames, advanceTime} = createTestQueue();
  const priorities = Object.values(Priority);

  [Priority.BULK, ...[...priorities].reverse()].forEach(priority =>
    sendFrames('fast', priority),
  );
  await advanceTime(1000);

  expect(writes.slice(1).map(write => write.priority)).toEqual(priorities);
});

test('lets an SOS wait for one chunk of a transfer at most', async () => {
  const {writes, sendFrames, advanceTime} = createTestQueue();
  sendFrames('fast', Priority.BULK, {count: 100});
  await advanceTime(1000);

  sendFrames('other', Priority.SOS, {byteCount: 300});
  await advanceTime(1000);

  expect(
    writes.find(write => write.priority === Priority.SOS).endMs - 1000,
  ).toBeLessThan(40);
});

test('keeps the radio busy during a transfer', async () => {
  const {writes, sendFrames, advanceTime} = createTestQueue();

  sendFrames('fast', Priority.BULK, {count: 90});
  await advanceTime(4000);

  expect(writes.at(-1).endMs).toBeCloseTo(3000);
});

test('gives a slow link about half of the radio time, not half of the frames', async () => {
  const {writes, sendFrames, advanceTime} = createTestQueue();

  sendFrames('slow', Priority.BULK, {count: 120});
  sendFrames('fast', Priority.BULK, {count: 120});
  await advanceTime(20000);

  expect(
    writes.findLast(write => write.endpointId === 'fast').endMs,
  ).toBeLessThan(9100);
});

test('writes to other links while one write hangs', async () => {
  const {writes, sendFrames, advanceTime} = createTestQueue();

  sendFrames('hung', Priority.SOS, {count: 10});
  sendFrames('fast', Priority.TEXT, {count: 3});
  await advanceTime(500);

  expect(writes).toHaveLength(3);
});

test('pauses a transfer on a slow link while voice flows', async () => {
  const {writes, sendFrames, advanceTime} = createTestQueue();
  sendFrames('slow', Priority.BULK, {count: 10});
  await advanceTime(1500);

  for (let index = 0; index < 50; index += 1) {
    sendFrames('fast', Priority.VOICE, {byteCount: VOICE_BYTES});
    await advanceTime(60);
  }

  expect(writes.filter(write => write.priority === Priority.BULK)).toHaveLength(
    2,
  );
});

test('resumes a paused transfer after the voice ends', async () => {
  const {writes, sendFrames, advanceTime} = createTestQueue();
  sendFrames('slow', Priority.BULK, {count: 3});
  await advanceTime(900);

  sendFrames('fast', Priority.VOICE, {byteCount: VOICE_BYTES});
  await advanceTime(4000);

  expect(writes).toHaveLength(4);
});

test('writes text while voice fills a slow link', async () => {
  const {writes, sendFrames, advanceTime} = createTestQueue();

  sendFrames('slow', Priority.VOICE, {count: 100, byteCount: VOICE_BYTES});
  sendFrames('fast', Priority.TEXT, {byteCount: 300});
  await advanceTime(600);

  expect(writes.map(write => write.priority)).toContain(Priority.TEXT);
});

test('drops a frame that waited longer than maxQueueMs', async () => {
  const {sendFrames, advanceTime} = createTestQueue();

  const results = sendFrames('slow', Priority.VOICE, {
    count: 3,
    byteCount: 1000,
    maxQueueMs: 600,
  });
  await advanceTime(2000);

  expect(await results).toEqual([true, true, false]);
});

test('refuses a frame at once when its priority is full', async () => {
  const {sendFrames} = createTestQueue();
  sendFrames('hung', Priority.BULK, {
    count: 1 + MAX_QUEUED_BYTES / 1024,
    byteCount: 1024,
  });

  expect(await sendFrames('hung', Priority.BULK)).toEqual([false]);
});

test('fails the written and waiting frames of a closed link', async () => {
  const {queue, sendFrames} = createTestQueue();
  const results = sendFrames('hung', Priority.TEXT, {count: 2});

  queue.removeLink('hung');

  expect(await results).toEqual([false, false]);
});

test('estimates the rate from the writes that are large enough to time', () => {
  const estimator = createRateEstimator();

  estimator.addSample(300, 150);
  estimator.addSample(5, 150);

  expect(estimator.getBytesPerSecond()).toBeCloseTo(2000);
});

test('holds the wake lock only until the last frame is written', async () => {
  const {clock, sendFrames, advanceTime} = createTestQueue();

  sendFrames('slow', Priority.TEXT, {count: 2});
  await advanceTime(60000);

  expect(clock.getWakeLockTotalMs()).toBe(2000);
});
