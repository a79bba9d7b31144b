import {createChainLayout} from '../../dev/bench/layouts';
import {runBaseline} from '../../dev/simulator/baseline/runBaseline';
import {runScenario} from '../../dev/simulator/runScenario';
import carriedMessageScenario from '../../dev/simulator/scenarios/carried-message.json';

const START_MS = 30000;
const STATE_EVENT = {atMs: 100000, action: 'recordNetworkState'};

/** Events come from P0 at START_MS unless they say otherwise. */
const runOnChain = async (runPhones, events, phoneChanges = []) => {
  const {result} = await runPhones({
    durationMs: 100000,
    phones: createChainLayout(3).map((phone, index) => ({
      ...phone,
      ...phoneChanges[index],
    })),
    events: events.map(event =>
      event === STATE_EVENT
        ? event
        : {atMs: START_MS, phoneName: 'P0', ...event},
    ),
  });
  return result.events;
};

const TEXT_EVENT = {action: 'sendText', text: 'hi', recipientName: 'P2'};

describe.each([
  ['the app', runScenario],
  ['the baseline', runBaseline],
])('%s', (_, runPhones) => {
  test('reports a relayed text for its recipient only, whatever its clock', async () => {
    const [entry] = await runOnChain(
      runPhones,
      [TEXT_EVENT],
      [{}, {}, {clockOffsetMs: -3600000}],
    );

    expect(entry).toEqual({
      status: 'delivered',
      receivedCount: 1,
      receivers: {P2: {latencyMs: expect.any(Number), copyCount: 1}},
    });
    expect(entry.receivers.P2.latencyMs).toBeGreaterThanOrEqual(60);
    expect(entry.receivers.P2.latencyMs).toBeLessThan(200);
  });

  test('counts the receivers of a group text', async () => {
    const [entry] = await runOnChain(runPhones, [
      {action: 'sendText', text: 'hi'},
    ]);

    expect(entry.receivedCount).toBe(2);
  });

  test('times a file until its last byte', async () => {
    const fileEvent = {
      action: 'sendFile',
      sizeBytes: 60000,
      recipientName: 'P1',
    };

    const [entry] = await runOnChain(runPhones, [fileEvent], [{premium: true}]);

    expect(entry.receivers.P1.latencyMs).toBeGreaterThan(1000);
  });

  test('plays every voice frame on an idle chain', async () => {
    const [entry] = await runOnChain(runPhones, [
      {action: 'transmitVoice', durationMs: 1000},
    ]);

    expect(entry.receivers.P2.playedFrameCount).toBe(entry.sentFrameCount);
  });

  test('records relays as hops', async () => {
    const [entry] = await runOnChain(runPhones, [STATE_EVENT]);

    expect(entry.peers.P0).toEqual({P1: 0, P2: 1});
  });

  test.each([
    ['moves away', {action: 'movePhone', x: -500, y: 0}],
    ['goes offline', {action: 'goOffline'}],
  ])('records no peers for a phone that %s', async (__, event) => {
    const entries = await runOnChain(runPhones, [
      {...event, atMs: 20000},
      STATE_EVENT,
    ]);

    expect([entries[0], entries[1].peers.P0]).toEqual([{}, {}]);
  });

  test('delivers nothing to a phone that blocked the sender', async () => {
    const blockEvent = {
      action: 'blockPeer',
      phoneName: 'P2',
      peerName: 'P0',
      atMs: 0,
    };

    const [entry] = await runOnChain(runPhones, [TEXT_EVENT, blockEvent]);

    expect(entry.receivers).toEqual({});
  });

  test('gives the same result for the same seed', async () => {
    const events = [TEXT_EVENT, STATE_EVENT];

    expect(await runOnChain(runPhones, events)).toEqual(
      await runOnChain(runPhones, events),
    );
  });
});

test('a restarted phone is online again, with its stored messages', async () => {
  const restartEvent = {action: 'restartPhone', phoneName: 'P2', atMs: 35000};

  const [text, , state] = await runOnChain(runScenario, [
    TEXT_EVENT,
    restartEvent,
    STATE_EVENT,
  ]);

  expect(text.receivers.P2.copyCount).toBe(1);
  expect(state.peers.P2).toEqual({P1: 0, P0: 1});
});

test('a send that the app refuses is reported with its error code', async () => {
  const [entry] = await runOnChain(runScenario, [
    {action: 'sendFile', sizeBytes: 10},
  ]);

  expect(entry).toMatchObject({
    status: 'failed',
    errorCode: 'PREMIUM_REQUIRED',
  });
});

test('a text to a phone that the sender never met is carried there', async () => {
  const {result} = await runScenario(carriedMessageScenario);

  expect(result.events[0].status).toBe('delivered');
});

test('a seed too large to multiply still gives each phone its own identity', async () => {
  const {phones} = await runScenario({
    seed: Number.MAX_SAFE_INTEGER,
    durationMs: 1,
    phones: createChainLayout(3),
  });

  expect(new Set(phones.map(({id}) => id)).size).toBe(3);
});
