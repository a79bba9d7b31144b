import {createSharedCrypto} from '../../../dev/simulator/createSharedCrypto';
import {derivePassHash} from '../../../src/crypto/channelKeys';
import {loadIdentity} from '../../../src/crypto/identity';
import {createMesh} from '../../../src/mesh/createMesh';
import {BROADCAST_ID, PacketType} from '../../../src/mesh/packetTypes';
import {openDatabase} from '../../../src/storage/openDatabase';
import {decodeUtf8, encodeUtf8} from '../../../src/utils/bytes';
import {createFakeClock} from '../../fakes/createFakeClock';
import {createFakeKeychain} from '../../fakes/createFakeKeychain';
import {createFakeKeyValueStore} from '../../fakes/createFakeKeyValueStore';
import {createSeededRandom} from '../../fakes/createSeededRandom';
import {nodeCrypto} from '../../fakes/nodeCrypto';
import {createFakeRadio} from '../../fakes/radio/createFakeRadio';
import {createScheduler} from '../../support/createScheduler';
import {startFakeProcess} from '../../support/startFakeProcess';

export const CHANNEL_NUMBER = 5;
const POLL_INTERVAL_MS = 100;

/** A phone that runs only the mesh. It records the MSG packets it is given. */
const createMeshNode = ({
  fakes,
  name,
  channelNumber,
  passphrase,
  isPowerSaving,
}) => {
  let appProcess = null;
  const logger = {logError: (scope, error) => node.errors.push({scope, error})};

  const node = {
    name,
    fakes,
    errors: [],
    deliveries: [],
    getTexts: () => node.deliveries.map(({payload}) => decodeUtf8(payload)),
    moveTo: fakes.nearby.moveTo,
    kill: () => appProcess.kill(),
    launch: async () => {
      appProcess = startFakeProcess(fakes);
      const {services} = appProcess;
      const database = await openDatabase({services, logger});
      node.identity = await loadIdentity(services);
      node.id = node.identity.id;
      node.mesh = createMesh({
        services,
        logger,
        database,
        identity: node.identity,
      });
      node.mesh.onPacket(PacketType.MSG, 0, delivery => {
        node.deliveries.push(delivery);
      });
    },
    goOnline: async () =>
      node.mesh.start({
        channelNumber,
        passHash: await derivePassHash(nodeCrypto, {
          number: channelNumber,
          passphrase,
        }),
        profile: {name, color: 3},
        isPowerSaving,
      }),
    restart: async () => {
      node.kill();
      await node.launch();
      await node.goOnline();
    },
    createText: (text, recipient, fields) =>
      node.mesh.createPacket({
        type: PacketType.MSG,
        dstId: recipient?.id ?? BROADCAST_ID,
        payload: encodeUtf8(text),
        ...fields,
      }),
    sendText: (text, recipient, options) =>
      node.mesh.sendPacket(node.createText(text, recipient), options),
  };
  return node;
};

export const areAllReachable = nodes =>
  nodes.every(node =>
    nodes.every(other => other === node || node.mesh.getRoute(other.id)),
  );

/** Mesh nodes without the rest of the app, on the fake radio in virtual time. */
export const createMeshNetwork = ({seed = 1, radio: options} = {}) => {
  const scheduler = createScheduler();
  const radio = createFakeRadio({
    scheduler,
    random: createSeededRandom(seed),
    options,
  });
  const crypto = createSharedCrypto();
  const nodes = [];

  const addNode = async ({
    name = `P${nodes.length}`,
    x = 0,
    y = 0,
    channelNumber = CHANNEL_NUMBER,
    isOnline = true,
    ...channelOptions
  } = {}) => {
    const fakes = {
      clock: createFakeClock({scheduler}),
      crypto,
      random: createSeededRandom(seed * 1000 + nodes.length + 1),
      keyValueStore: createFakeKeyValueStore(),
      keychain: createFakeKeychain(),
      nearby: radio.addDevice({x, y}),
    };
    const node = createMeshNode({
      fakes,
      name,
      channelNumber,
      ...channelOptions,
    });
    nodes.push(node);
    await node.launch();
    if (isOnline) {
      await node.goOnline();
    }
    return node;
  };

  /** Returns the time waited. */
  const waitUntil = async (isDone, timeoutMs = 60000) => {
    const startMs = scheduler.getNowMs();
    while (!isDone()) {
      if (scheduler.getNowMs() - startMs >= timeoutMs) {
        throw new Error(`Condition still false after timeoutMs=${timeoutMs}`);
      }
      await scheduler.advanceTime(POLL_INTERVAL_MS);
    }
    return scheduler.getNowMs() - startMs;
  };

  return {
    scheduler,
    radio,
    nodes,
    addNode,
    waitUntil,
    advanceTime: scheduler.advanceTime,
  };
};

/** Returns a network with a node at each `{x, y}`, once its links have settled. */
export const createSettledMesh = async (positions, options) => {
  const network = createMeshNetwork(options);
  for (const position of positions) {
    await network.addNode(position);
  }
  await network.advanceTime(45000);
  return network;
};

/** Each node is in radio range of its neighbors only. */
export const createMeshChain = (nodeCount, options) =>
  createSettledMesh(
    Array.from({length: nodeCount}, (_, index) => ({x: index * 40})),
    options,
  );

/** The first and last node are joined through each of the other two. */
export const createMeshDiamond = options =>
  createSettledMesh(
    [{x: 0}, {x: 35, y: 30}, {x: 35, y: -30}, {x: 70}],
    options,
  );
