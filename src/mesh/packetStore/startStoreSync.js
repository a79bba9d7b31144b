import {createTaskQueue} from '../../utils/createTaskQueue';
import {SECOND_MS} from '../../utils/time';
import {createCoalescedTask} from '../createCoalescedTask';
import {decodePacket} from '../packetCodec';
import {FrameType, Priority} from '../packetTypes';
import {createSyncSender} from './createSyncSender';
import {canHandOver, getSlotHash, isImprovement, isTombstone} from './entries';
import {isExpired} from './retention';
import {Answer, decodeSyncFrame, encodeAnswer, SyncKind} from './syncCodec';

// Long enough for a flood to reach the neighbors, who then decline the offer.
const OFFER_DELAY_MS = 300;
const REQUEST_TIMEOUT_MS = 8 * SECOND_MS;
const MAX_REQUEST_COUNT = 4000;

/**
 * Exchanges stored packets with every neighbor on the current channel.
 * `acceptPacket` resolves to false if the packet should be fetched again.
 */
export const startStoreSync = (
  {services: {clock, crypto}, mesh, logger},
  {table, getChannelId, acceptPacket},
) => {
  const links = new Map();
  const runInOrder = createTaskQueue();
  const logFailure = logger.logErrorIn('storeSync');
  const offerTask = createCoalescedTask(clock, () =>
    links.forEach(link => link.sender.offerEntries()),
  );

  const getHeldEntry = slotHash => table.getEntry(getChannelId(), slotHash);

  const isOnOffer = entry =>
    entry.channelId === getChannelId() &&
    canHandOver(entry) &&
    !isExpired(entry, clock.getMonotonicMs()) &&
    !mesh.isBlocked(entry.srcId);

  const closeLink = peerId => {
    links.get(peerId)?.sender.stopOffering();
    links.delete(peerId);
  };

  const openLink = peerId => {
    closeLink(peerId);
    const sender = createSyncSender({
      clock,
      mesh,
      peerId,
      listEntries: () => table.findEntries(isOnOffer),
      isStillHeld: entry => {
        const heldEntry = getHeldEntry(entry.slotHash);
        return heldEntry?.version === entry.version && isOnOffer(heldEntry);
      },
    });
    links.set(peerId, {sender, requests: new Map()});
    sender.offerEntries();
  };

  const scheduleOffers = () => {
    if (links.size > 0) {
      offerTask.scheduleRun(OFFER_DELAY_MS);
    }
  };

  const isAwaitedFromOtherLink = (link, {slotHash, version}) =>
    [...links.values()].some(other => {
      const request = other.requests.get(slotHash);
      return (
        other !== link &&
        request?.version === version &&
        !request.isRefused &&
        clock.getMonotonicMs() - request.atMs < REQUEST_TIMEOUT_MS
      );
    });

  const recordRequest = ({requests}, {slotHash, version}) => {
    if (requests.size >= MAX_REQUEST_COUNT) {
      requests.delete(requests.keys().next().value);
    }
    requests.set(slotHash, {version, atMs: clock.getMonotonicMs()});
  };

  const recordOfferOfHeldEntry = (link, item, heldEntry) => {
    if (isImprovement(item, heldEntry) && !isTombstone(heldEntry)) {
      table.saveEntry({...heldEntry, ttl: item.ttl});
    }
    link.sender.recordHeldByNeighbor(heldEntry, {...item, ttl: item.ttl + 1});
  };

  const answerItem = (link, item) => {
    const heldEntry = getHeldEntry(item.slotHash);
    if (heldEntry?.version >= item.version) {
      recordOfferOfHeldEntry(link, item, heldEntry);
      return Answer.DECLINE;
    }
    const request = link.requests.get(item.slotHash);
    if (request?.isRefused && request.version === item.version) {
      return Answer.DECLINE;
    }
    if (isAwaitedFromOtherLink(link, item)) {
      return Answer.DEFER;
    }
    recordRequest(link, item);
    return Answer.SEND;
  };

  const handleOffer = (link, {offerNumber, items}, peerId) =>
    mesh.sendFrame(
      peerId,
      FrameType.STORE_SYNC,
      encodeAnswer(
        offerNumber,
        items.map(item => answerItem(link, item)),
      ),
      {priority: Priority.TEXT},
    );

  const handlePacket = async (link, {ageMs, packetBytes}, peerId) => {
    const packet = decodePacket(packetBytes);
    const slotHash =
      packet?.storage &&
      getSlotHash(crypto, packet.srcId, packet.storage.slotId);
    const request = link.requests.get(slotHash);
    if (!request || request.isReceived) {
      return;
    }
    request.isReceived = true;
    const channelId = getChannelId();
    const isDone = await runInOrder(() =>
      acceptPacket(packet, {channelId, ageMs, linkPeerId: peerId}),
    );
    request.isRefused = isDone;
    if (isDone && getHeldEntry(slotHash)?.version >= request.version) {
      link.requests.delete(slotHash);
    }
  };

  const frameHandlers = {
    [SyncKind.OFFER]: handleOffer,
    [SyncKind.ANSWER]: (link, frame) => link.sender.handleAnswer(frame),
    [SyncKind.PACKET]: handlePacket,
  };

  mesh.onFrame(FrameType.STORE_SYNC, (bytes, peerId) => {
    const frame = decodeSyncFrame(bytes);
    const link = links.get(peerId);
    if (frame && link) {
      frameHandlers[frame.kind](link, frame, peerId).catch(logFailure);
    }
  });
  mesh.on('linkOpened', openLink);
  mesh.on('linkClosed', closeLink);
  mesh.on('stopped', () => [...links.keys()].forEach(closeLink));
  table.on('changed', scheduleOffers);
};
