import {PacketType, StorageClass} from '../../src/mesh/packetTypes';
import {OUT_OF_RANGE_M} from '../support/reachability';
import {
  createMeshChain,
  createMeshDiamond,
  createSettledMesh,
} from './support/createMeshNetwork';

const STORAGE = {
  storageClass: StorageClass.GROUP,
  slotId: '0b0e7a52-6f1c-4d0b-9a53-3c1f6f0f9f11',
  version: 1,
};

const blockNode = (blocker, blocked) =>
  blocker.mesh.setPeerDirectory({
    isBlocked: id => id === blocked.id,
    getPublicKey: () => null,
  });

const getRelay = (nodes, sender, recipient) =>
  nodes.find(({id}) => id === sender.mesh.getRoute(recipient.id).nextHopId);

const recordStorablePackets = node => {
  const packets = [];
  node.mesh.on('storablePacket', packet => packets.push(packet));
  return packets;
};

test('delivers a direct packet to its recipient only', async () => {
  const {nodes, advanceTime} = await createMeshChain(3);

  nodes[0].sendText('hello', nodes[2]);
  await advanceTime(500);

  expect(nodes.map(node => node.getTexts())).toEqual([[], [], ['hello']]);
});

test('gives a relay no way to open a direct packet', async () => {
  const {
    nodes: [sender, relay, recipient],
  } = await createMeshChain(3);

  expect(
    relay.mesh.decryptPacket(sender.createText('hello', recipient)),
  ).toBeNull();
});

test('floods a group packet across 6 relays and no farther', async () => {
  const {nodes, advanceTime} = await createMeshChain(9);

  nodes[0].sendText('hello');
  await advanceTime(1000);

  expect(nodes.map(node => node.deliveries.map(({hops}) => hops))).toEqual([
    [],
    [0],
    [1],
    [2],
    [3],
    [4],
    [5],
    [6],
    [],
  ]);
});

test('delivers a flooded packet once when it arrives on several links', async () => {
  const {nodes, advanceTime} = await createSettledMesh(Array(6).fill({}));

  nodes[0].sendText('hello');
  await advanceTime(1000);

  expect(nodes.slice(1).map(node => node.getTexts())).toEqual(
    Array(5).fill(['hello']),
  );
});

test('writes a direct packet only on the links of its route', async () => {
  const {nodes, advanceTime} = await createMeshDiamond();
  const unusedRelay = nodes
    .slice(1, 3)
    .find(node => node !== getRelay(nodes, nodes[0], nodes[3]));
  const {device} = unusedRelay.fakes.nearby;
  const bytesBefore = device.sentByteCount;

  nodes[0].sendText('hello', nodes[3]);
  await advanceTime(500);

  expect(device.sentByteCount).toBe(bytesBefore);
});

test('reports a direct packet without a route as not written', async () => {
  const {nodes, advanceTime} = await createMeshChain(3);
  await nodes[2].mesh.stop();
  await advanceTime(3000);

  expect(await nodes[0].sendText('hello', nodes[2])).toBe(false);
});

test('gets a flooded direct packet past a silently dead link', async () => {
  const {nodes, advanceTime} = await createMeshDiamond();
  getRelay(nodes, nodes[0], nodes[3]).moveTo(OUT_OF_RANGE_M, 0);

  nodes[0].sendText('routed', nodes[3]);
  nodes[0].sendText('flooded', nodes[3], {isFlooded: true});
  await advanceTime(500);

  expect(nodes[3].getTexts()).toEqual(['flooded']);
});

test('gets a flooded direct packet past a relay that blocks its source', async () => {
  const {nodes, advanceTime} = await createMeshDiamond();
  blockNode(getRelay(nodes, nodes[0], nodes[3]), nodes[0]);

  nodes[0].sendText('routed', nodes[3]);
  nodes[0].sendText('flooded', nodes[3], {isFlooded: true});
  await advanceTime(500);

  expect(nodes[3].getTexts()).toEqual(['flooded']);
});

test('neither delivers nor forwards the packets of a blocked source', async () => {
  const {nodes, advanceTime} = await createMeshChain(3);
  blockNode(nodes[1], nodes[0]);

  nodes[0].sendText('hello');
  await advanceTime(500);

  expect(nodes.flatMap(node => node.getTexts())).toEqual([]);
});

test('accepts the packets that a blocked phone relays for others', async () => {
  const {nodes, advanceTime} = await createMeshChain(3);
  blockNode(nodes[2], nodes[1]);

  nodes[0].sendText('hello');
  await advanceTime(500);

  expect(nodes[2].getTexts()).toEqual(['hello']);
});

test('offers a relayed packet with storage to the packet store', async () => {
  const {nodes, advanceTime} = await createMeshChain(3);
  const storablePackets = recordStorablePackets(nodes[1]);

  nodes[0].mesh.sendPacket(
    nodes[0].createText('hello', nodes[2], {storage: STORAGE}),
  );
  await advanceTime(500);

  expect(storablePackets.map(packet => packet.storage)).toEqual([STORAGE]);
});

test('does not offer a packet to the store when its handler failed', async () => {
  const {nodes, advanceTime} = await createMeshChain(2);
  const storablePackets = recordStorablePackets(nodes[1]);
  nodes[1].mesh.onPacket(PacketType.MSG, 0, () =>
    Promise.reject(new Error('disk full')),
  );

  nodes[0].mesh.sendPacket(
    nodes[0].createText('hello', null, {storage: STORAGE}),
  );
  await advanceTime(500);

  expect(storablePackets).toEqual([]);
});

test('delivers a stored packet with its age and does not forward it', async () => {
  const {nodes, advanceTime} = await createMeshChain(3);
  const packet = nodes[0].createText('hello', null, {storage: STORAGE});

  await nodes[1].mesh.deliverStoredPacket(packet, {ageMs: 5000});
  await advanceTime(500);

  expect(nodes.map(node => node.deliveries)).toMatchObject([
    [],
    [{isFromStore: true, ageMs: 5000}],
    [],
  ]);
});
