import {createChainLayout} from '../../dev/bench/layouts';
import {runScenario} from '../../dev/simulator/runScenario';

const START_MS = 20000;

/** Runs presses of P0, each `[offsetMs, durationMs, recipientName]`. */
const simulatePresses = async presses => {
  const {result} = await runScenario({
    durationMs: START_MS + 4000,
    phones: createChainLayout(3),
    events: presses.map(([offsetMs, durationMs, recipientName]) => ({
      atMs: START_MS + offsetMs,
      phoneName: 'P0',
      action: 'transmitVoice',
      durationMs,
      recipientName,
    })),
  });
  return result.events;
};

test("does not count one press's tail toward the next recipient", async () => {
  const entries = await simulatePresses([
    [0, 1000, 'P1'],
    [1100, 1000, 'P2'],
  ]);

  expect(entries.map(({receivers}) => Object.keys(receivers))).toEqual([
    ['P1'],
    ['P2'],
  ]);
});

test('holds an overlapping press for its own duration', async () => {
  const [, second] = await simulatePresses([
    [0, 1000],
    [500, 2000],
  ]);

  expect(second.receivers.P2.playedFrameCount).toBeGreaterThanOrEqual(100);
});

test('reports no gap for frames in flight at the end', async () => {
  const [entry] = await simulatePresses([[0, 10000]]);

  expect(entry.receivers.P2.longestGapMs).toBe(0);
});
