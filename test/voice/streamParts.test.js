import {createDeliveryReports} from '../../src/mesh/streams/createDeliveryReports';
import {
  createSequenceWindow,
  UNSEEN_TTL,
  WINDOW_PACKET_COUNT,
} from '../../src/mesh/streams/createSequenceWindow';
import {
  createStreamTable,
  MAX_STREAMS_PER_SOURCE,
} from '../../src/mesh/streams/createStreamTable';
import {createStreamTree} from '../../src/mesh/streams/createStreamTree';

describe('the sequence window', () => {
  test('accepts a skipped packet that arrives late', () => {
    const sequenceWindow = createSequenceWindow();
    sequenceWindow.recordPacket(1, 6);
    sequenceWindow.recordPacket(WINDOW_PACKET_COUNT + 2, 6);

    expect(sequenceWindow.getBestTtl(WINDOW_PACKET_COUNT + 1)).toBe(UNSEEN_TTL);
  });

  test('treats a packet older than the window as a duplicate', () => {
    const sequenceWindow = createSequenceWindow();
    sequenceWindow.recordPacket(2 ** 32 - 1, 6);

    expect(sequenceWindow.getBestTtl(5)).toBe(Infinity);
  });
});

describe('the stream tree', () => {
  const createTree = (pruneLifetimeMs = Infinity) => {
    const clock = {nowMs: 0, getMonotonicMs: () => clock.nowMs};
    const sendPrune = jest.fn();
    const tree = createStreamTree({clock, pruneLifetimeMs, sendPrune});
    return {clock, sendPrune, tree};
  };

  test('prunes a link that sends duplicates, once', () => {
    const {tree, sendPrune} = createTree();
    tree.recordFirstCopy('parent', 4);

    tree.recordDuplicate('other');
    tree.recordDuplicate('other');

    expect(sendPrune.mock.calls).toEqual([['other', 4]]);
  });

  test('never prunes its parent for a pruned link that overtakes it', () => {
    const {tree, sendPrune} = createTree();
    tree.recordFirstCopy('parent', 4);
    tree.recordDuplicate('other');

    tree.recordFirstCopy('other', 4);
    tree.recordDuplicate('parent');

    expect(sendPrune.mock.calls).toEqual([['other', 4]]);
  });

  test('replaces its parent with a path of fewer relays', () => {
    const {tree, sendPrune} = createTree();
    tree.recordFirstCopy('fast', 2);

    tree.recordShorterPath('short', 3);

    expect(sendPrune.mock.calls).toEqual([['fast', 3]]);
  });

  test('sends to a pruned link only what has a higher ttl', () => {
    const {tree} = createTree();

    tree.recordPrune('child', 3);

    expect(tree.shouldSendToLink('child', 3)).toBe(false);
    expect(tree.shouldSendToLink('child', 4)).toBe(true);
  });

  test('forgets a prune after pruneLifetimeMs', () => {
    const {tree, clock} = createTree(3000);
    tree.recordPrune('child', 3);

    clock.nowMs = 3000;

    expect(tree.shouldSendToLink('child', 3)).toBe(true);
  });
});

test('passes on each delivery report once, and none for an unsent packet', () => {
  const sequenceWindow = createSequenceWindow();
  sequenceWindow.recordPacket(9, 6);
  const onReport = jest.fn();
  const {handleReport} = createDeliveryReports({sequenceWindow, onReport});

  [5, 5, 4, 11, 10].forEach(handleReport);

  expect(onReport.mock.calls).toEqual([[5], [10]]);
});

test('a source with too many streams evicts only its own', () => {
  const table = createStreamTable();
  const addStream = (srcId, id) =>
    table.touchStream({srcId, id, stopTimers: () => {}});
  addStream('quiet', 0);

  for (let id = 0; id < 10 * MAX_STREAMS_PER_SOURCE; id++) {
    addStream('faulty', id);
  }

  expect(table.listStreams()).toHaveLength(MAX_STREAMS_PER_SOURCE + 1);
  expect(table.getStream('quiet', 0)).toBeDefined();
});
