import {chooseEviction} from '../../src/mesh/packetStore/retention';

const createEntry = (srcId, createdAtMs, byteCount = 100) => ({
  srcId,
  createdAtMs,
  byteCount,
});

test('evicts nothing within the quota', () => {
  const entries = [createEntry('a', 1), createEntry('b', 2)];

  expect(chooseEviction(entries, {maxCount: 2, maxBytes: 200})).toBeNull();
});

test('evicts the oldest entry of the source with the most entries', () => {
  const entries = [
    createEntry('a', 1),
    createEntry('b', 3),
    createEntry('b', 2),
  ];

  expect(chooseEviction(entries, {maxCount: 2, maxBytes: 1000})).toBe(
    entries[2],
  );
});

test('evicts from the source with the most bytes when bytes run out', () => {
  const entries = [
    createEntry('a', 1),
    createEntry('a', 2),
    createEntry('b', 3, 900),
  ];

  expect(chooseEviction(entries, {maxCount: 9, maxBytes: 1000})).toBe(
    entries[2],
  );
});
