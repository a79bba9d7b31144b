import {
  addUsage,
  getDownloadRefusal,
  hasFreeSlot,
  MAX_DAILY_BYTES,
  MAX_DAILY_BYTES_PER_SENDER,
  MAX_PENDING_COUNT,
  MAX_PENDING_PER_SENDER,
} from '../../src/media/downloadLimits';
import {BYTES_PER_MIB} from '../../src/media/mediaLimits';
import {DAY_MS} from '../../src/utils/time';

const createMessage = (senderId = 'a', sizeBytes = BYTES_PER_MIB) => ({
  senderId,
  media: {sizeBytes},
});

const getRefusal = overrides =>
  getDownloadRefusal({
    message: createMessage(),
    pendingMessages: [],
    usage: {bytesBySender: {a: BYTES_PER_MIB}},
    freeBytes: 8e9,
    isManual: false,
    ...overrides,
  });

const OVER_QUOTA_CASES = [
  [
    "the sender's daily bytes",
    {usage: {bytesBySender: {a: MAX_DAILY_BYTES_PER_SENDER + 1}}},
  ],
  [
    "everyone's daily bytes",
    {usage: {bytesBySender: {a: 1, b: MAX_DAILY_BYTES}}},
  ],
  [
    "the sender's pending files",
    {pendingMessages: Array(MAX_PENDING_PER_SENDER).fill(createMessage())},
  ],
  [
    "everyone's pending files",
    {pendingMessages: Array(MAX_PENDING_COUNT).fill(createMessage('b'))},
  ],
  ['the free space reserve', {freeBytes: 200 * BYTES_PER_MIB}],
];

test('admits a download within every limit', () => {
  expect(getRefusal()).toBeNull();
});

test.each(OVER_QUOTA_CASES)('pauses a download past %s', (_, overrides) => {
  expect(getRefusal(overrides)).toBe('DOWNLOAD_PAUSED');
});

test.each(OVER_QUOTA_CASES)(
  'lets the user download past %s',
  (_, overrides) => {
    expect(getRefusal({...overrides, isManual: true})).toBeNull();
  },
);

test('refuses even the user a file that does not fit', () => {
  expect(getRefusal({freeBytes: BYTES_PER_MIB, isManual: true})).toBe(
    'STORAGE_FULL',
  );
});

test.each([
  [DAY_MS - 1, 2 * BYTES_PER_MIB],
  [DAY_MS, BYTES_PER_MIB],
  [-DAY_MS, BYTES_PER_MIB],
])('a second file %i ms later brings the usage to %i', (nowMs, expected) => {
  const usage = addUsage(null, createMessage(), 0);

  expect(addUsage(usage, createMessage(), nowMs).bytesBySender.a).toBe(
    expected,
  );
});

describe('while two large files of one sender are active', () => {
  const video = createMessage('a', 20 * BYTES_PER_MIB);

  test.each([
    ['a third large file waits', video, false],
    ['a small file starts', createMessage('a', 1000), true],
    ["another sender's large file starts", {...video, senderId: 'b'}, true],
  ])('%s', (_, message, expected) => {
    expect(hasFreeSlot(message, [video, video])).toBe(expected);
  });
});
