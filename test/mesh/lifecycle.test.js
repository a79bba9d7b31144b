import {RADIOS_OFF} from '../fakes/radio/createFakeNearby';
import {
  areAllReachable,
  createMeshChain,
  createMeshNetwork,
} from './support/createMeshNetwork';

const createOfflineNode = () => createMeshNetwork().addNode({isOnline: false});

const recordFailures = node => {
  const codes = [];
  node.mesh.on('failed', ({code}) => codes.push(code));
  return codes;
};

test('does not start with both radios off', async () => {
  const node = await createOfflineNode();
  node.fakes.nearby.setRadioState(RADIOS_OFF);

  await expect(node.goOnline()).rejects.toMatchObject({code: 'RADIOS_OFF'});
});

test.each([
  ['API_NOT_CONNECTED', 'NO_PLAY_SERVICES'],
  ['MISSING_PERMISSION', 'NEARBY_DENIED'],
  ['MISSING_SETTING_LOCATION_MUST_BE_ON', 'LOCATION_OFF'],
  ['MISSING_PERMISSION_ACCESS_FINE_LOCATION', 'LOCATION_OFF'],
  ['STATUS_RADIO_ERROR', 'START_FAILED'],
])('reports the Nearby status %s as %s', async (status, code) => {
  const node = await createOfflineNode();
  node.fakes.nearby.startErrorCode = status;

  await expect(node.goOnline()).rejects.toMatchObject({code});
});

test('stops advertising when discovery fails to start', async () => {
  const node = await createOfflineNode();
  node.fakes.nearby.startDiscovery = () => Promise.reject(new Error('refused'));

  await node.goOnline().catch(() => {});

  expect([
    node.mesh.isOnline(),
    node.fakes.nearby.device.advertisement,
  ]).toEqual([false, null]);
});

test('ends offline when a stop overlaps a start', async () => {
  const node = await createOfflineNode();
  const options = {
    channelNumber: 5,
    passHash: new Uint8Array(32),
    profile: {name: 'Rin', color: 0},
  };

  await Promise.all([node.mesh.start(options), node.mesh.stop()]);

  expect(node.fakes.nearby.device).toMatchObject({
    advertisement: null,
    discovery: null,
  });
});

test('lists no peers after a stop, and its neighbor sees that at once', async () => {
  const {nodes, advanceTime} = await createMeshChain(2);

  await nodes[0].mesh.stop();
  await advanceTime(100);

  expect(nodes.flatMap(node => node.mesh.getReachablePeers())).toEqual([]);
});

test.each([500, 3000, 4500, 6000, 20000])(
  'uses no radio or wake lock after a stop at %i ms',
  async stopAtMs => {
    const {addNode, advanceTime} = createMeshNetwork();
    const [{mesh, fakes}] = [await addNode(), await addNode(), await addNode()];
    const readTotals = () => [
      fakes.clock.getWakeLockTotalMs(),
      fakes.nearby.getDiscoveryTotalMs(),
      fakes.nearby.device.sentByteCount,
    ];
    await advanceTime(stopAtMs);
    await mesh.stop();
    const totals = readTotals();

    await advanceTime(120000);

    expect(readTotals()).toEqual(totals);
  },
);

test('stops and reports it when both radios go off', async () => {
  const {nodes, advanceTime} = await createMeshChain(2);
  const failureCodes = recordFailures(nodes[0]);

  nodes[0].fakes.nearby.setRadioState(RADIOS_OFF);
  await advanceTime(100);

  expect([
    failureCodes,
    nodes[0].mesh.isOnline(),
    nodes[0].mesh.getLinkPeerIds(),
  ]).toEqual([['RADIOS_OFF'], false, []]);
});

test('sends again after Bluetooth was switched off and on', async () => {
  const {nodes, advanceTime} = await createMeshChain(3);
  nodes[1].fakes.nearby.setRadioState({isBluetoothOn: false});
  await advanceTime(2000);
  nodes[1].fakes.nearby.setRadioState({isBluetoothOn: true});
  await advanceTime(20000);

  nodes[0].sendText('hello', nodes[2]);
  await advanceTime(500);

  expect(nodes[2].getTexts()).toEqual(['hello']);
});

test('keeps its links when a radio event repeats the current state', async () => {
  const {nodes, advanceTime} = await createMeshChain(2);

  nodes[0].fakes.nearby.setRadioState({isWifiOn: true});
  await advanceTime(100);

  expect(areAllReachable(nodes)).toBe(true);
});

test('retries a restart that Nearby refuses for a moment', async () => {
  const {nodes, advanceTime} = await createMeshChain(2);
  const {nearby} = nodes[0].fakes;
  nearby.startErrorCode = 'STATUS_RADIO_ERROR';
  nearby.setRadioState({isWifiOn: false});
  await advanceTime(2000);

  nearby.startErrorCode = null;
  await advanceTime(20000);

  expect(areAllReachable(nodes)).toBe(true);
});

test('reports a restart that Nearby keeps refusing', async () => {
  const {
    nodes: [node],
    advanceTime,
  } = await createMeshChain(1);
  const failureCodes = recordFailures(node);
  node.fakes.nearby.startErrorCode = 'STATUS_RADIO_ERROR';

  node.fakes.nearby.setRadioState({isWifiOn: false});
  await advanceTime(10000);

  expect(failureCodes).toEqual(['START_FAILED']);
});
