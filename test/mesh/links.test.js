import {OUT_OF_RANGE_M} from '../support/reachability';
import {
  areAllReachable,
  createMeshChain,
  createMeshNetwork,
  createSettledMesh,
} from './support/createMeshNetwork';

const getLinkCounts = nodes =>
  nodes.map(node => node.mesh.getLinkPeerIds().length);

/** A phone in the middle that is the only link of four others. */
const createStar = () =>
  createSettledMesh([{}, {x: 45}, {x: -45}, {y: 45}, {y: -45}]);

test.each([1, 2, 3, 4, 5])(
  'links two phones within 15 s (seed %i)',
  async seed => {
    const {nodes, addNode, waitUntil} = createMeshNetwork({seed});
    await addNode();
    await addNode();

    expect(await waitUntil(() => areAllReachable(nodes))).toBeLessThan(15000);
  },
);

test('links two phones when most requests fail', async () => {
  const {nodes} = await createMeshChain(2, {radio: {connectFailureRate: 0.6}});

  expect(areAllReachable(nodes)).toBe(true);
});

test('holds at most four links on a radio that allows more', async () => {
  const {nodes} = await createSettledMesh(Array(12).fill({}), {
    radio: {maxLinkCount: 20},
  });

  expect(Math.max(...getLinkCounts(nodes))).toBeLessThanOrEqual(4);
});

test('joins 15 phones on a radio that allows only three links', async () => {
  const {nodes} = await createSettledMesh(Array(15).fill({}), {
    radio: {maxLinkCount: 3},
  });

  expect(areAllReachable(nodes)).toBe(true);
});

test('lets a joining phone in when every radio is full at three links', async () => {
  const {nodes, addNode, waitUntil} = await createSettledMesh(
    Array(4).fill({}),
    {radio: {maxLinkCount: 3}},
  );

  await addNode();

  expect(await waitUntil(() => areAllReachable(nodes))).toBeLessThan(45000);
});

test.each([
  ['Nearby reports the loss', {}],
  ['Nearby never reports the loss', {lossDetectionMs: 3600000}],
])('drops a phone that left within 45 s when %s', async (_, radio) => {
  const {nodes, waitUntil} = await createMeshChain(3, {radio});

  nodes[2].moveTo(OUT_OF_RANGE_M, 0);

  expect(
    await waitUntil(() => !nodes[0].mesh.getRoute(nodes[2].id)),
  ).toBeLessThan(45000);
});

test('keeps a link through an outage of 20 s', async () => {
  const {nodes, radio, advanceTime} = await createMeshChain(2);

  nodes[1].moveTo(OUT_OF_RANGE_M, 0);
  await advanceTime(20000);
  nodes[1].moveTo(40, 0);
  await advanceTime(60000);

  expect([
    areAllReachable(nodes),
    radio.getTotals().totalConnectionCount,
  ]).toEqual([true, 1]);
});

test('keeps a link to a phone whose timers Android has suspended', async () => {
  const {nodes, radio, advanceTime} = await createMeshChain(2);

  nodes[1].fakes.clock.startTimer = () => () => {};
  await advanceTime(300000);

  expect([
    areAllReachable(nodes),
    radio.getTotals().totalConnectionCount,
  ]).toEqual([true, 1]);
});

test.each([31, 40, 55, 70, 85, 100, 200, 3600])(
  'reconnects within 30 s of a return after %i s',
  async absenceSeconds => {
    const {nodes, advanceTime, waitUntil} = await createMeshChain(3, {
      seed: absenceSeconds,
    });
    nodes[2].moveTo(OUT_OF_RANGE_M, 0);
    await advanceTime(absenceSeconds * 1000);

    nodes[2].moveTo(80, 0);

    expect(await waitUntil(() => areAllReachable(nodes))).toBeLessThan(30000);
  },
);

test('reconnects after a dropped link without finding the endpoint again', async () => {
  const {nodes, advanceTime} = await createMeshChain(2);
  nodes.forEach(node => (node.fakes.nearby.startDiscovery = async () => {}));

  nodes[0].fakes.nearby.dropLinks();
  await advanceTime(10000);

  expect(areAllReachable(nodes)).toBe(true);
});

test('replaces the dead link of a restarted peer before Nearby reports it', async () => {
  const {nodes, advanceTime} = await createMeshChain(3);
  await nodes[2].restart();
  await advanceTime(15000);

  nodes[0].sendText('hello', nodes[2]);
  await advanceTime(500);

  expect([nodes[2].getTexts(), getLinkCounts(nodes)]).toEqual([
    ['hello'],
    [1, 2, 1],
  ]);
});

test('takes a restarted peer back on a full phone', async () => {
  const {nodes, waitUntil} = await createStar();

  await nodes[1].restart();

  expect(await waitUntil(() => areAllReachable(nodes))).toBeLessThan(40000);
});

test('gives up no link for a neighbor that has left', async () => {
  const {nodes, advanceTime} = await createSettledMesh(Array(12).fill({}));
  const closedPeerIds = new Set();
  nodes
    .slice(1)
    .forEach(node =>
      node.mesh.on('linkClosed', peerId => closedPeerIds.add(peerId)),
    );

  nodes[0].moveTo(OUT_OF_RANGE_M, 0);
  await advanceTime(120000);

  expect([...closedPeerIds]).toEqual([nodes[0].id]);
});

test('gives up no bridge for a joining phone', async () => {
  const {nodes, radio, addNode, advanceTime} = await createSettledMesh(
    [0, 72, 144, 216]
      .map(degrees => ({
        x: 48 * Math.cos((degrees * Math.PI) / 180),
        y: 48 * Math.sin((degrees * Math.PI) / 180),
      }))
      .concat({}),
  );

  await addNode({x: 15, y: -46});
  await advanceTime(120000);

  expect([
    areAllReachable(nodes.slice(0, 5)),
    radio.getTotals().totalConnectionCount,
  ]).toEqual([true, 4]);
});

describe('25 phones in a room', () => {
  let network;
  beforeAll(async () => {
    network = await createSettledMesh(Array(25).fill({}));
  });

  test('all reach each other', () => {
    expect(areAllReachable(network.nodes)).toBe(true);
  });

  test('make no new connection while idle', async () => {
    const {totalConnectionCount} = network.radio.getTotals();

    await network.advanceTime(300000);

    expect(network.radio.getTotals().totalConnectionCount).toBe(
      totalConnectionCount,
    );
  });

  test('let each of several joining phones in within 30 s', async () => {
    const waitsMs = [];
    for (let index = 0; index < 5; index += 1) {
      await network.addNode();
      waitsMs.push(
        await network.waitUntil(() => areAllReachable(network.nodes)),
      );
    }

    expect(Math.max(...waitsMs)).toBeLessThan(30000);
  });
});

test('merges two groups within 30 s of meeting', async () => {
  const positions = [
    ...Array(8).fill({}),
    ...Array(8).fill({x: OUT_OF_RANGE_M}),
  ];
  const {nodes, advanceTime, waitUntil} = await createSettledMesh(positions);
  await advanceTime(120000);

  nodes.slice(8).forEach(node => node.moveTo(10, 0));

  expect(await waitUntil(() => areAllReachable(nodes))).toBeLessThan(30000);
});

test('shortens a chain that is too long when its phones gather', async () => {
  const {nodes, waitUntil} = await createMeshChain(12);

  nodes.forEach((node, index) => node.moveTo(index * 15, 0));

  expect(await waitUntil(() => areAllReachable(nodes))).toBeLessThan(30000);
});
