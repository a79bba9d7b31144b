import {createNanoEvents} from 'nanoevents';

import {deriveChannelKeys} from '../crypto/channelKeys';
import {createKeyring} from '../crypto/createKeyring';
import {AppError} from '../utils/AppError';
import {createCoalescedTask} from './createCoalescedTask';
import {createMeshLifecycle} from './createMeshLifecycle';
import {createPacketCrypto} from './createPacketCrypto';
import {createPacketHandlers} from './createPacketHandlers';
import {createRouter} from './createRouter';
import {MAX_TTL} from './packetTypes';
import {createPresence} from './presence/createPresence';
import {loadSequenceCounter} from './presence/loadSequenceCounter';
import {arePeersEqual, computeTopology} from './presence/topology';
import {isAddressedTo} from './routingRules';
import {createTransport} from './transport/createTransport';

const EMPTY_DIRECTORY = {isBlocked: () => false, getPublicKey: () => null};
// In a crowd some route changes several times a second, and each report
// rebuilds the peer lists and the ongoing notification.
const LARGE_MESH_PHONE_COUNT = 32;
const LARGE_MESH_REPORT_DELAY_MS = 1500;

/**
 * This phone's node of the mesh; docs/protocol.md describes what it sends.
 * Events: `started`, `stopped`, `failed({code})`, `peersChanged`,
 * `linkOpened(peerId)`, `linkClosed(peerId)`, `storablePacket(packet)` and
 * `streamPacket({packet, linkPeerId, isFlooded})`, which is not yet verified.
 */
export const createMesh = context => {
  const {services, logger, identity} = context;
  const {clock, crypto} = services;
  const ownId = identity.id;
  const events = createNanoEvents();
  const frameEvents = createNanoEvents();
  const emptyTopology = computeTopology(new Map(), ownId, []);
  let topology = emptyTopology;
  let directory = EMPTY_DIRECTORY;
  let profile = null;
  let sequenceCounter = null;
  let packetCrypto = null;
  let presence = null;

  const findPublicKey = peerId =>
    presence?.getPublicKey(peerId) ?? directory.getPublicKey(peerId);
  const keyring = createKeyring({crypto, identity, findPublicKey});
  const transport = createTransport({
    services,
    logger,
    identity,
    keyring,
    getTopology: () => topology,
  });

  const getRoute = peerId => {
    const peer = topology.reachablePeers.get(peerId);
    return peer ? {hops: peer.hops, nextHopId: peer.nextHopId} : null;
  };

  const verifyPacket = packet =>
    packetCrypto !== null &&
    !directory.isBlocked(packet.srcId) &&
    packetCrypto.isAuthentic(packet);

  const decryptPacket = packet => packetCrypto?.decryptPacket(packet) ?? null;

  const createPacket = options => {
    if (!packetCrypto) {
      throw new AppError('MESH_STOPPED', 'createPacket needs a started mesh');
    }
    return packetCrypto.createPacket(options);
  };

  const {onPacket, deliverPacket} = createPacketHandlers({
    clock,
    logger,
    keyring,
    decryptPacket,
  });
  const router = createRouter({
    clock,
    ownId,
    events,
    transport,
    getRoute,
    getFarthestLinkCount: () => topology.farthestLinkCount,
    verifyPacket,
    deliverPacket,
  });

  const deliverStoredPacket = async (
    packet,
    {ageMs = 0, linkPeerId = null} = {},
  ) =>
    packet.srcId === ownId ||
    !isAddressedTo(packet, ownId) ||
    deliverPacket({
      packet,
      hops: MAX_TTL - packet.ttl,
      isFlooded: false,
      isFromStore: true,
      ageMs,
      linkPeerId,
    });

  const reportTask = createCoalescedTask(clock, () =>
    events.emit('peersChanged'),
  );

  const reportPeers = () => {
    if (topology.paths.size > LARGE_MESH_PHONE_COUNT) {
      reportTask.scheduleRun(LARGE_MESH_REPORT_DELAY_MS);
    } else {
      reportTask.cancelRun();
      events.emit('peersChanged');
    }
  };

  const setTopology = nextTopology => {
    const previous = topology;
    topology = nextTopology;
    transport.reviewLinks();
    if (topology.paths.size !== previous.paths.size) {
      transport.requestScan();
    }
    if (!arePeersEqual(previous.reachablePeers, topology.reachablePeers)) {
      reportPeers();
    }
  };

  const openChannel = async ({
    channelNumber,
    passHash,
    profile: ownProfile,
  }) => {
    profile = ownProfile;
    sequenceCounter ??= await loadSequenceCounter(context);
    const {groupKey} = deriveChannelKeys(crypto, channelNumber, passHash);
    packetCrypto = createPacketCrypto({
      services,
      identity,
      keyring,
      channelNumber,
      groupKey,
    });
    presence = createPresence({
      clock,
      ownId,
      transport,
      packetCrypto,
      sequenceCounter,
      getProfile: () => profile,
      onTopology: setTopology,
    });
  };

  const closeChannel = () => {
    presence.stopPresence();
    presence = null;
    packetCrypto = null;
    setTopology(emptyTopology);
  };

  transport.on('peerFound', peerId => {
    presence.addNeighbor(peerId);
    events.emit('linkOpened', peerId);
  });
  transport.on('peerLost', peerId => {
    presence.removeNeighbor(peerId);
    events.emit('linkClosed', peerId);
  });
  transport.on('presenceDiverged', peerId => presence.requestRecords(peerId));
  transport.on('frame', (frameType, bytes, peerId) => {
    presence.receiveFrame(frameType, bytes, peerId);
    frameEvents.emit(frameType, bytes, peerId);
  });
  transport.on('packet', arrival => {
    if (arrival.packet.stream) {
      events.emit('streamPacket', arrival);
    } else {
      router
        .receivePacket(arrival)
        .catch(error => logger.logError('mesh.receivePacket', error));
    }
  });

  return {
    ...createMeshLifecycle({
      services,
      logger,
      events,
      transport,
      openChannel,
      closeChannel,
    }),
    on: events.on.bind(events),
    onPacket,
    onFrame: frameEvents.on.bind(frameEvents),
    setProfile: nextProfile => {
      profile = nextProfile;
      presence?.schedulePublish();
    },
    setPeerDirectory: nextDirectory => {
      directory = nextDirectory;
    },
    isBlocked: peerId => directory.isBlocked(peerId),
    holdDiscovery: transport.holdDiscovery,
    getRoute,
    getReachablePeers: () => [...topology.reachablePeers.values()],
    getLinkPeerIds: transport.getPeerIds,
    createPacket,
    verifyPacket,
    decryptPacket,
    deliverStoredPacket,
    sendPacket: router.sendPacket,
    sendPacketToLink: (peerId, packet, options) =>
      transport.send(packet, peerId, options),
    sendFrame: transport.sendFrame,
  };
};
