import {createChunkReceiver} from '../../src/media/createChunkReceiver';
import {CHUNK_BYTES} from '../../src/media/transferFormat';
import {createFakeFiles} from '../fakes/createFakeFiles';
import {createSeededRandom} from '../fakes/createSeededRandom';
import {createScheduler} from '../support/createScheduler';

const PATH = '/documents/file';

const startReceiver = ({storedBytes = 0} = {}) => {
  const files = createFakeFiles({});
  const requests = [];
  const receiver = createChunkReceiver(
    {
      services: {
        files,
        clock: {getMonotonicMs: () => 0},
        random: createSeededRandom(1),
      },
      mesh: {getRoute: () => ({hops: 0})},
      channel: {sendRequest: request => requests.push(request)},
    },
    {path: PATH, sizeBytes: 50 * CHUNK_BYTES, storedBytes, onStored: () => {}},
  );
  receiver.probeSource({peerId: 'source'});
  const {sessionId} = requests[0];

  /** Delivers chunks within one instant, then lets their writes finish. */
  const deliverChunks = async (
    indexes,
    {peerId = 'source', ...overrides} = {},
  ) => {
    const data = new Uint8Array(CHUNK_BYTES);
    indexes.forEach(chunkIndex =>
      receiver.handleChunk({sessionId, chunkIndex, data, ...overrides}, peerId),
    );
    await createScheduler().advanceTime(0);
  };
  return {receiver, requests, sessionId, deliverChunks};
};

test('resumes at the chunk that a torn write left incomplete', () => {
  const {requests} = startReceiver({storedBytes: 3.5 * CHUNK_BYTES});

  expect(requests[0].chunkIndex).toBe(3);
});

test('acknowledges every fourth stored chunk', async () => {
  const {requests, deliverChunks} = startReceiver();

  await deliverChunks([0, 1, 2, 3, 4]);

  expect(requests.map(({chunkIndex}) => chunkIndex)).toEqual([0, 4]);
});

test('asks once for a new session after a gap', async () => {
  const {requests, sessionId, deliverChunks} = startReceiver();

  await deliverChunks([1, 2, 3]);

  expect(requests).toHaveLength(2);
  expect(requests[1].sessionId).not.toBe(sessionId);
});

test('asks for no resend when a probe shows that nothing was lost', async () => {
  const {requests, deliverChunks} = startReceiver();
  await deliverChunks([0, 1]);

  await deliverChunks([2], {data: new Uint8Array(0)});

  expect(requests).toHaveLength(1);
});

test.each([
  ['from another phone', {peerId: 'other'}],
  ['of another session', {sessionId: 0}],
  ['that is too short', {data: new Uint8Array(1)}],
  ['that is too long', {data: new Uint8Array(CHUNK_BYTES + 1)}],
])('ignores a chunk %s', async (_, overrides) => {
  const {receiver, deliverChunks} = startReceiver();

  await deliverChunks([0], overrides);

  expect(receiver.getStoredCount()).toBe(0);
});

test('holds no more than its window while the disk is busy', async () => {
  const {receiver, requests, deliverChunks} = startReceiver();

  await deliverChunks([...Array(50).keys()]);

  expect(receiver.getStoredCount()).toBe(requests[0].windowSize);
});
