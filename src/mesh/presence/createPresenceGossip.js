import {concatBytes} from '../../utils/bytes';
import {createRateLimiter} from '../createRateLimiter';
import {FrameType, Priority} from '../packetTypes';
import {MAX_RECORD_COUNT} from './createPresenceTable';
import {
  decodeSummary,
  encodeSummary,
  splitRecordEntries,
} from './presenceCodec';

const MAX_RECORDS_PER_FRAME = 6;
// A heartbeat can ask for a summary, and a summary for the whole table.
const SUMMARY_RATE_LIMIT = {burstCount: 3, countPerSecond: 0.1};
const RECORD_RATE_LIMIT = {
  burstCount: 2 * MAX_RECORD_COUNT,
  countPerSecond: 100,
};

/** Sends each neighbor the presence records that it is not known to hold. */
export const createPresenceGossip = ({
  clock,
  transport,
  table,
  getTopology,
  onRecord,
}) => {
  const neighbors = new Map();

  const takeRecordTokens = createRateLimiter(clock, RECORD_RATE_LIMIT);

  const sendFrame = (peerId, frameType, bytes) =>
    transport.sendFrame(peerId, frameType, bytes, {priority: Priority.SYNC});

  const sendSummary = peerId => {
    if (neighbors.get(peerId).takeSummaryToken('sent')) {
      sendFrame(
        peerId,
        FrameType.PRESENCE_SUMMARY,
        encodeSummary(getTopology().joinedRecords),
      );
    }
  };

  // The record of a phone without a path goes only to a neighbor that holds a
  // lower number for it, so that it finds its way back to its source.
  const listMissingRecords = ({knownSequences}) => {
    const {joinedRecords, unjoinedRecords} = getTopology();
    const isNewer = ({id, sequenceNumber}) =>
      sequenceNumber > knownSequences.get(id);
    return joinedRecords
      .filter(record => isNewer(record) || !knownSequences.has(record.id))
      .concat(unjoinedRecords.filter(isNewer));
  };

  const sendRecords = async (neighbor, records) => {
    records.forEach(({id, sequenceNumber}) =>
      neighbor.knownSequences.set(id, sequenceNumber),
    );
    const bytes = concatBytes(...records.map(record => record.entryBytes));
    neighbor.isSending = true;
    const isWritten = await sendFrame(
      neighbor.peerId,
      FrameType.PRESENCE_RECORDS,
      bytes,
    );
    neighbor.isSending = false;
    return isWritten;
  };

  // One frame at a time, so that a slow link gets only the newest records.
  const sendMissingRecords = async neighbor => {
    neighbor.isBehind = neighbor.hasSummary;
    while (neighbor.isBehind && !neighbor.isSending) {
      const missingRecords = listMissingRecords(neighbor);
      const records = missingRecords.slice(0, MAX_RECORDS_PER_FRAME);
      neighbor.isBehind = missingRecords.length > records.length;
      if (records.length > 0 && !(await sendRecords(neighbor, records))) {
        return;
      }
    }
  };

  const receiveSummary = (bytes, peerId) => {
    const neighbor = neighbors.get(peerId);
    const entries =
      neighbor.takeSummaryToken('received') && decodeSummary(bytes);
    if (entries) {
      neighbor.knownSequences = new Map(entries.slice(0, MAX_RECORD_COUNT));
      neighbor.hasSummary = true;
      sendMissingRecords(neighbor);
    }
  };

  const receiveRecords = (bytes, peerId) => {
    const neighbor = neighbors.get(peerId);
    const entries = splitRecordEntries(bytes);
    if (!entries || !takeRecordTokens(peerId, entries.length)) {
      return;
    }
    for (const {id, sequenceNumber, isNew} of entries
      .map(table.receiveRecord)
      .filter(Boolean)) {
      if (table.records.has(id)) {
        const knownSequence = neighbor.knownSequences.get(id) ?? -1;
        neighbor.knownSequences.set(
          id,
          Math.max(knownSequence, sequenceNumber),
        );
      }
      if (isNew) {
        onRecord();
      }
    }
  };

  const addNeighbor = peerId => {
    neighbors.set(peerId, {
      peerId,
      knownSequences: new Map(),
      takeSummaryToken: createRateLimiter(clock, SUMMARY_RATE_LIMIT),
      hasSummary: false,
      isBehind: false,
      isSending: false,
    });
    sendSummary(peerId);
  };

  const pruneDroppedRecords = () =>
    neighbors.forEach(({knownSequences}) =>
      [...knownSequences.keys()]
        .filter(id => !table.records.has(id))
        .forEach(id => knownSequences.delete(id)),
    );

  return {
    addNeighbor,
    removeNeighbor: peerId => neighbors.delete(peerId),
    sendSummary,
    sendUpdates: () =>
      neighbors.forEach(neighbor => sendMissingRecords(neighbor)),
    receiveSummary,
    receiveRecords,
    pruneDroppedRecords,
  };
};
