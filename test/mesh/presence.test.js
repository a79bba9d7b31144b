import {createIdentity} from '../../src/crypto/identity';
import {BROADCAST_ID, FrameType, PacketType} from '../../src/mesh/packetTypes';
import {
  createPresenceTable,
  MAX_RECORD_COUNT,
} from '../../src/mesh/presence/createPresenceTable';
import {buildGraph, findPaths} from '../../src/mesh/presence/graph';
import {
  encodePresence,
  encodeRecordEntry,
} from '../../src/mesh/presence/presenceCodec';
import {DAY_MS} from '../../src/utils/time';
import {firstIdentity, thirdIdentity} from '../crypto/testIdentities';
import {nodeCrypto} from '../fakes/nodeCrypto';
import {OUT_OF_RANGE_M} from '../support/reachability';
import {createMeshChain, createSettledMesh} from './support/createMeshNetwork';
import {createTestPacketCrypto} from './support/createTestPacketCrypto';
import {PRESENCE} from './support/samplePresence';

const createRecordEntry = (identity, fields) =>
  encodeRecordEntry(
    createTestPacketCrypto(identity).createPacket({
      type: PacketType.PRESENCE,
      dstId: BROADCAST_ID,
      payload: encodePresence({...PRESENCE, ...fields}),
    }),
  );

const getNames = node => node.mesh.getReachablePeers().map(({name}) => name);

test('lists each phone with its hops and its path', async () => {
  const {
    nodes: [first, second, third, fourth],
  } = await createMeshChain(4);

  expect(first.mesh.getReachablePeers()).toMatchObject([
    {name: 'P1', hops: 0, nextHopId: second.id, parentId: null},
    {name: 'P2', hops: 1, nextHopId: second.id, parentId: second.id},
    {
      name: 'P3',
      hops: 2,
      nextHopId: second.id,
      parentId: third.id,
      publicKey: fourth.identity.publicKey,
    },
  ]);
});

test('does not list a phone behind more than 6 relays', async () => {
  const {nodes} = await createMeshChain(9);

  expect(getNames(nodes[0])).toEqual([
    'P1',
    'P2',
    'P3',
    'P4',
    'P5',
    'P6',
    'P7',
  ]);
});

test('spreads a changed name', async () => {
  const {nodes, advanceTime} = await createMeshChain(3);

  nodes[2].mesh.setProfile({name: 'Noor', color: 1});
  await advanceTime(1000);

  expect(getNames(nodes[0])).toEqual(['P1', 'Noor']);
});

test('emits no peersChanged while nothing changes', async () => {
  const {nodes, advanceTime} = await createMeshChain(3);
  const handleChange = jest.fn();
  nodes[0].mesh.on('peersChanged', handleChange);

  await advanceTime(120000);

  expect(handleChange).not.toHaveBeenCalled();
});

test('reports the changes of a large mesh together', async () => {
  const {nodes, advanceTime} = await createSettledMesh(Array(34).fill({}));
  const reportedCounts = [];
  nodes[0].mesh.on('peersChanged', () =>
    reportedCounts.push(
      getNames(nodes[0]).filter(name => name === 'Noor').length,
    ),
  );

  for (const node of nodes.slice(1, 4)) {
    node.mesh.setProfile({name: 'Noor', color: 1});
    await advanceTime(200);
  }
  await advanceTime(5000);

  expect(reportedCounts).toEqual([3]);
});

test('repairs a record lost in an outage that closed no link', async () => {
  const {nodes, advanceTime} = await createMeshChain(3);
  nodes[0].moveTo(OUT_OF_RANGE_M, 0);
  nodes[2].mesh.setProfile({name: 'Noor', color: 1});
  await advanceTime(5000);

  nodes[0].moveTo(0, 0);
  await advanceTime(10000);

  expect(getNames(nodes[0])).toEqual(['P1', 'Noor']);
});

test.each([
  ['its clock set back', fakes => fakes.clock.shiftWallClock(-DAY_MS)],
  ['its stored sequence number lost', fakes => fakes.keyValueStore.clear()],
])(
  'accepts the records of a phone that restarted with %s',
  async (_, changePhone) => {
    const {nodes, advanceTime} = await createMeshChain(3);
    await changePhone(nodes[2].fakes);
    await nodes[2].restart();

    nodes[2].mesh.setProfile({name: 'Noor', color: 1});
    await advanceTime(20000);

    expect(getNames(nodes[0])).toEqual(['P1', 'Noor']);
  },
);

describe('a phone that lost both its clock and its sequence number', () => {
  const resetSequence = async node => {
    node.fakes.clock.shiftWallClock(-DAY_MS);
    await node.fakes.keyValueStore.clear();
    await node.restart();
    node.mesh.setProfile({name: 'Noor', color: 1});
  };

  test('supersedes the old record that its neighbor holds', async () => {
    const {nodes, advanceTime} = await createMeshChain(3);

    await resetSequence(nodes[2]);
    await advanceTime(20000);

    expect(getNames(nodes[0])).toEqual(['P1', 'Noor']);
  });

  test('supersedes an old record that only a farther phone holds', async () => {
    const {nodes, addNode, advanceTime} = await createMeshChain(2);
    await nodes[1].mesh.stop();
    await addNode({x: 40});
    nodes[1].moveTo(80, 0);

    await resetSequence(nodes[1]);
    await advanceTime(45000);

    expect(getNames(nodes[0])).toEqual(['P2', 'Noor']);
  });
});

describe('a faulty neighbor', () => {
  const injectRecord = async createEntry => {
    const {nodes, advanceTime} = await createMeshChain(3);
    nodes[0].mesh.sendFrame(
      nodes[1].id,
      FrameType.PRESENCE_RECORDS,
      createEntry(nodes),
    );
    await advanceTime(1000);
    return nodes;
  };

  test('cannot rename another phone', async () => {
    const nodes = await injectRecord(([faulty, , honestNode]) =>
      createRecordEntry({
        ...honestNode.identity,
        signBytes: faulty.identity.signBytes,
      }),
    );

    expect(getNames(nodes[1]).sort()).toEqual(['P0', 'P2']);
  });

  test('cannot replay an older record', async () => {
    const nodes = await injectRecord(([, , honestNode]) =>
      createRecordEntry(honestNode.identity, {sequenceNumber: 1}),
    );

    expect(getNames(nodes[1]).sort()).toEqual(['P0', 'P2']);
  });

  test("cannot exhaust a phone's sequence numbers with a forged record", async () => {
    const {nodes, advanceTime} = await createMeshChain(3);
    const [faulty, honestNode, observer] = nodes;
    const forgedEntry = createRecordEntry(
      {...honestNode.identity, signBytes: faulty.identity.signBytes},
      {sequenceNumber: 2 ** 48 - 1},
    );
    faulty.mesh.sendFrame(
      honestNode.id,
      FrameType.PRESENCE_RECORDS,
      forgedEntry,
    );
    await advanceTime(1000);

    honestNode.mesh.setProfile({name: 'Noor', color: 1});
    await advanceTime(2000);

    expect(getNames(observer)).toEqual(['Noor', 'P0']);
  });

  test('cannot claim a link that the other end does not report', async () => {
    const nodes = await injectRecord(([, , honestNode]) =>
      createRecordEntry(thirdIdentity, {neighborIds: [honestNode.id]}),
    );

    expect(nodes[1].mesh.getRoute(thirdIdentity.id)).toBeNull();
  });

  test.each([
    ['summaries', FrameType.PRESENCE_SUMMARY, FrameType.PRESENCE_RECORDS],
    ['heartbeats', FrameType.HEARTBEAT, FrameType.PRESENCE_SUMMARY],
  ])(
    'gets a limited answer to repeated %s',
    async (_, frameType, answerType) => {
      const {
        nodes: [faulty, receiver],
        advanceTime,
      } = await createMeshChain(3);
      const handleAnswer = jest.fn();
      faulty.mesh.onFrame(answerType, handleAnswer);

      for (let index = 0; index < 50; index += 1) {
        faulty.mesh.sendFrame(receiver.id, frameType, new Uint8Array(0));
        await advanceTime(100);
      }

      expect(handleAnswer.mock.calls.length).toBeLessThanOrEqual(3);
    },
  );
});

test('keeps the records of joined phones when the table overflows', () => {
  const table = createPresenceTable({
    clock: {getMonotonicMs: () => 0},
    ownId: firstIdentity.id,
    packetCrypto: createTestPacketCrypto(firstIdentity),
  });
  const identities = Array.from({length: MAX_RECORD_COUNT + 1}, (_, index) =>
    createIdentity(nodeCrypto, String(index + 1).padStart(64, '0')),
  );
  identities.forEach(identity =>
    table.receiveRecord(createRecordEntry(identity).subarray(2)),
  );

  table.trimRecords(new Map([[identities[0].id, {linkCount: 1}]]));

  expect(identities.filter(({id}) => !table.records.has(id))).toEqual([
    identities[1],
  ]);
});

test('finds a path only over links that both ends report', () => {
  const records = new Map(
    Object.entries({b: ['c', 'd'], c: ['b'], d: []}).map(
      ([id, neighborIds]) => [id, {neighborIds}],
    ),
  );

  expect([...findPaths(buildGraph(records, 'a', ['b']), 'a').keys()]).toEqual([
    'a',
    'b',
    'c',
  ]);
});
