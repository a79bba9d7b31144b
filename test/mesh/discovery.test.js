import {MAX_HOLD_MS} from '../../src/mesh/transport/createDiscovery';
import {
  areAllReachable,
  createMeshChain,
  createMeshNetwork,
  createSettledMesh,
} from './support/createMeshNetwork';

const IDLE_MS = 600000;

/** Returns the share of `durationMs` by which `getTotalMs` grows. */
const measureShare = async (network, getTotalMs, durationMs = IDLE_MS) => {
  const startTotalMs = getTotalMs();
  await network.advanceTime(durationMs);
  return (getTotalMs() - startTotalMs) / durationMs;
};

const measureDiscoveryShare = (network, durationMs) =>
  measureShare(
    network,
    network.nodes[0].fakes.nearby.getDiscoveryTotalMs,
    durationMs,
  );

test('discovers at most 20% of the time when idle and connected', async () => {
  expect(
    await measureDiscoveryShare(await createMeshChain(3)),
  ).toBeLessThanOrEqual(0.2);
});

test('holds the wake lock at most 2% of the time when idle and connected', async () => {
  const network = await createMeshChain(3);

  expect(
    await measureShare(
      network,
      network.nodes[1].fakes.clock.getWakeLockTotalMs,
    ),
  ).toBeLessThanOrEqual(0.02);
});

test('backs discovery off after minutes alone', async () => {
  const network = await createMeshChain(1);
  await network.advanceTime(120000);

  expect(await measureDiscoveryShare(network)).toBeLessThan(0.33);
});

test('discovers at most 10% of the time in power saving', async () => {
  const network = await createSettledMesh([{isPowerSaving: true}, {}]);

  expect(await measureDiscoveryShare(network)).toBeLessThanOrEqual(0.1);
});

test('advertises and discovers with BLE only in power saving', async () => {
  const node = await createMeshNetwork().addNode({isPowerSaving: true});

  expect(node.fakes.nearby.device).toMatchObject({
    advertisement: {isLowPower: true},
    discovery: {isLowPower: true},
  });
});

test.each([
  ['alone', 1, 20000],
  ['linked', 2, 30000],
])(
  'advertises again while %s after Play services ended it without notice',
  async (_, nodeCount, waitMs) => {
    const {
      nodes: [{fakes}],
      advanceTime,
    } = await createMeshChain(nodeCount);

    await fakes.nearby.stopAdvertising();
    await advanceTime(waitMs);

    expect(fakes.nearby.device.advertisement).not.toBeNull();
  },
);

test('limits its scans while phones keep coming and going', async () => {
  const network = await createMeshChain(3);
  const {nearby} = network.nodes[0].fakes;
  const startTotalMs = nearby.getDiscoveryTotalMs();

  for (let index = 0; index < 40; index += 1) {
    await network.nodes[2].goOnline();
    await network.advanceTime(IDLE_MS / 40);
  }

  expect((nearby.getDiscoveryTotalMs() - startTotalMs) / IDLE_MS).toBeLessThan(
    0.3,
  );
});

describe('a hold', () => {
  test('stops a running scan at once', async () => {
    const network = await createMeshChain(2);
    const [{mesh, fakes}] = network.nodes;
    await network.waitUntil(() => fakes.nearby.device.discovery);

    mesh.holdDiscovery();

    expect(await measureDiscoveryShare(network, 60000)).toBe(0);
  });

  test('lets the overdue scan start on release', async () => {
    const {
      nodes: [{mesh, fakes}],
      advanceTime,
    } = await createMeshChain(2);
    const releaseHold = mesh.holdDiscovery();
    await advanceTime(40000);

    releaseHold();
    await advanceTime(0);

    expect(fakes.nearby.device.discovery).not.toBeNull();
  });

  test('cannot pause discovery for ever', async () => {
    const network = await createMeshChain(2);

    network.nodes[0].mesh.holdDiscovery();

    expect(
      await measureDiscoveryShare(network, MAX_HOLD_MS + 5000),
    ).toBeGreaterThan(0);
  });

  test('does not keep phones without links from finding each other', async () => {
    const {nodes, addNode, advanceTime} = createMeshNetwork();
    (await addNode()).mesh.holdDiscovery();
    (await addNode()).mesh.holdDiscovery();

    await advanceTime(15000);

    expect(areAllReachable(nodes)).toBe(true);
  });
});
