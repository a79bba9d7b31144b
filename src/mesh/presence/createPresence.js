import {createCoalescedTask} from '../createCoalescedTask';
import {BROADCAST_ID, FrameType, PacketType} from '../packetTypes';
import {createPresenceGossip} from './createPresenceGossip';
import {createPresenceTable} from './createPresenceTable';
import {encodePresence} from './presenceCodec';
import {computeTopology} from './topology';

// A larger mesh changes more often, and each change costs more, so both delays
// grow with the number of joined phones.
const getRefreshDelayMs = phoneCount => 20 + 3 * phoneCount;
const getPublishIntervalMs = phoneCount => 1000 + 20 * phoneCount;

/**
 * Publishes this phone's record and keeps the topology, for one channel
 * session. `onTopology(topology)` runs after each change.
 */
export const createPresence = ({
  clock,
  ownId,
  transport,
  packetCrypto,
  getProfile,
  sequenceCounter,
  onTopology,
}) => {
  const table = createPresenceTable({
    clock,
    ownId,
    packetCrypto,
    onSequenceConflict: sequenceNumber => {
      sequenceCounter.skipPast(sequenceNumber);
      schedulePublish();
    },
  });
  let topology = computeTopology(table.records, ownId, []);
  let nextPublishAtMs = 0;

  const refreshTopology = () => {
    refreshTask.cancelRun();
    topology = computeTopology(table.records, ownId, transport.getPeerIds());
    if (table.trimRecords(topology.paths)) {
      gossip.pruneDroppedRecords();
      refreshTopology();
      return;
    }
    gossip.sendUpdates();
    onTopology(topology);
  };

  const publishRecord = () => {
    const neighborIds = transport.getPeerIds();
    if (neighborIds.length === 0) {
      return;
    }
    const {name, color} = getProfile();
    const token = transport.getToken();
    const presence = {
      sequenceNumber: sequenceCounter.takeNumber(),
      token,
      name,
      color,
      neighborIds,
    };
    const packet = packetCrypto.createPacket({
      type: PacketType.PRESENCE,
      dstId: BROADCAST_ID,
      payload: encodePresence(presence),
    });
    table.setRecord(packet, presence);
    nextPublishAtMs =
      clock.getMonotonicMs() + getPublishIntervalMs(topology.paths.size);
    refreshTopology();
  };

  const refreshTask = createCoalescedTask(clock, refreshTopology);
  const publishTask = createCoalescedTask(clock, publishRecord);
  const gossip = createPresenceGossip({
    clock,
    transport,
    table,
    getTopology: () => topology,
    onRecord: () =>
      refreshTask.scheduleRun(getRefreshDelayMs(topology.paths.size)),
  });

  const schedulePublish = () =>
    publishTask.scheduleRun(
      Math.max(0, nextPublishAtMs - clock.getMonotonicMs()),
    );

  const addNeighbor = peerId => {
    gossip.addNeighbor(peerId);
    refreshTask.scheduleRun(0);
    schedulePublish();
  };

  const removeNeighbor = peerId => {
    gossip.removeNeighbor(peerId);
    refreshTopology();
    schedulePublish();
  };

  const receiveFrame = (frameType, bytes, peerId) => {
    if (frameType === FrameType.PRESENCE_SUMMARY) {
      gossip.receiveSummary(bytes, peerId);
    } else if (frameType === FrameType.PRESENCE_RECORDS) {
      gossip.receiveRecords(bytes, peerId);
    }
  };

  const stopPresence = () => {
    refreshTask.cancelRun();
    publishTask.cancelRun();
  };

  return {
    addNeighbor,
    removeNeighbor,
    receiveFrame,
    requestRecords: gossip.sendSummary,
    schedulePublish,
    getPublicKey: peerId => table.records.get(peerId)?.publicKey,
    stopPresence,
  };
};
