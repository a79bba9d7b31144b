import {FrameType, Priority} from '../../src/mesh/packetTypes';
import {createNativeError} from '../fakes/createNativeError';
import {
  areAllReachable,
  createMeshChain,
  createMeshNetwork,
} from './support/createMeshNetwork';

const createPendingPromise = () => new Promise(() => {});

/** The next call of `nearby[name]` has no effect and never settles. */
const hangNextCall = ({fakes}, name) =>
  jest.spyOn(fakes.nearby, name).mockImplementationOnce(createPendingPromise);

test.each(['startAdvertising', 'startDiscovery'])(
  'reports a failed start when %s never settles',
  async name => {
    const {addNode, advanceTime} = createMeshNetwork();
    const node = await addNode({isOnline: false});
    const handleError = jest.fn();
    hangNextCall(node, name);

    node.goOnline().catch(error => handleError(error.code));
    await advanceTime(30000);

    expect(handleError).toHaveBeenCalledWith('START_FAILED');
  },
);

test('stops after a later scan that never settles', async () => {
  const {nodes, advanceTime} = await createMeshChain(1);
  hangNextCall(nodes[0], 'startDiscovery');
  await advanceTime(10000);

  nodes[0].mesh.stop();
  await advanceTime(30000);

  expect(nodes[0].fakes.nearby.device.advertisement).toBeNull();
});

test('replaces a link on which a write never settles', async () => {
  const {nodes, advanceTime} = await createMeshChain(2);
  hangNextCall(nodes[0], 'sendPayload');
  await advanceTime(75000);

  nodes[0].sendText('hello', nodes[1]);
  await advanceTime(500);

  expect(nodes[1].getTexts()).toEqual(['hello']);
});

test('links when Nearby refuses requests until a stale connection is closed', async () => {
  const {nodes, addNode, advanceTime} = createMeshNetwork();
  for (const {fakes} of [await addNode(), await addNode()]) {
    const request = jest
      .spyOn(fakes.nearby, 'requestConnection')
      .mockRejectedValue(
        createNativeError('STATUS_ALREADY_CONNECTED_TO_ENDPOINT'),
      );
    jest
      .spyOn(fakes.nearby, 'disconnect')
      .mockImplementationOnce(async () => request.mockRestore());
  }

  await advanceTime(30000);

  expect(areAllReachable(nodes)).toBe(true);
});

test('cancels a request that never settles', async () => {
  const {addNode, advanceTime} = createMeshNetwork();
  const [node, other] = [await addNode(), await addNode()];
  const disconnect = jest.spyOn(node.fakes.nearby, 'disconnect');
  [node, other].forEach(each => hangNextCall(each, 'requestConnection'));

  await advanceTime(45000);

  expect(disconnect).toHaveBeenCalledWith(other.fakes.nearby.device.endpointId);
});

test('closes a connection that Nearby completes after it was given up', async () => {
  const {nodes} = await createMeshChain(1);
  const {nearby} = nodes[0].fakes;
  const disconnect = jest.spyOn(nearby, 'disconnect');

  nearby.device.events.emit('connectionResult', {
    endpointId: 'LATE',
    isConnected: true,
  });

  expect(disconnect).toHaveBeenCalledWith('LATE');
});

test('leaves no request pending when a peer restarts under the same endpoint id', async () => {
  const {nodes, advanceTime} = await createMeshChain(2);
  const [{fakes}, peer] = nodes;
  const {device} = peer.fakes.nearby;
  const {endpointId} = device;
  // Nearby reuses an endpoint id for a while after advertising stops.
  Object.defineProperty(device, 'endpointId', {
    get: () => endpointId,
    set: () => {},
  });
  const startLockMs = fakes.clock.getWakeLockTotalMs();

  await peer.goOnline();
  await advanceTime(120000);

  expect(fakes.clock.getWakeLockTotalMs() - startLockMs).toBeLessThan(15000);
});

test('lets no SOS overtake the last handshake frame on a busy radio', async () => {
  const {nodes, radio, addNode, advanceTime} = await createMeshChain(2, {
    radio: {bytesPerSecond: 5000, connectFailureRate: 0},
  });
  const [neighbor, {mesh, fakes}] = nodes;
  const sendSyncFrame = (peerId, byteCount, priority) =>
    mesh.sendFrame(peerId, FrameType.STORE_SYNC, new Uint8Array(byteCount), {
      priority,
    });
  fakes.nearby.on('connectionResult', () =>
    sendSyncFrame(neighbor.id, 1000, Priority.BULK),
  );
  mesh.on('linkOpened', peerId => sendSyncFrame(peerId, 10, Priority.SOS));

  await addNode({x: 80});
  await advanceTime(30000);

  expect(radio.getTotals().totalConnectionCount).toBe(2);
});

test.each([1, 2, 3])(
  'links within 30 s after a long time in discovery range only (seed %i)',
  async seed => {
    const {nodes, radio, advanceTime, waitUntil} = await createMeshChain(2, {
      seed,
      radio: {connectFailureRate: 1},
    });
    await advanceTime(900000);

    radio.options.connectFailureRate = 0;

    expect(await waitUntil(() => areAllReachable(nodes))).toBeLessThan(30000);
  },
);
