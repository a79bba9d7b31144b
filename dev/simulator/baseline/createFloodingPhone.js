import {createDataView} from '../../../src/utils/bytes';
import {createFirstComeLinks} from './createFirstComeLinks';

const MAX_RELAY_COUNT = 6;
const ANNOUNCEMENT_BYTES = 200;
const ANNOUNCEMENT_INTERVAL_MS = 30000;
const PEER_TIMEOUT_MS = 2.5 * ANNOUNCEMENT_INTERVAL_MS;
const RELAY_COUNT_OFFSET = 4;

/**
 * A phone that floods every packet. On the radio a packet is only its size,
 * its index in the shared `packets` table and its relay count.
 */
export const createFloodingPhone = ({options, radio, scheduler, packets}) => {
  const nearby = radio.addDevice({x: options.x, y: options.y});
  const seenIndexes = new Set();
  const announcements = new Map();
  const blockedNames = new Set();
  const channelKey = JSON.stringify([options.channel, options.passphrase]);
  let cancelAnnouncement = null;

  /** Calls `onArrival(receiver, hops)` once at each phone that it reaches. */
  const floodPacket = (byteCount, onArrival) => {
    const index = packets.push({source: phone, channelKey, onArrival}) - 1;
    const bytes = new Uint8Array(byteCount);
    createDataView(bytes).setUint32(0, index);
    seenIndexes.add(index);
    return links.sendToLinks(bytes);
  };

  const sendAnnouncement = () => {
    cancelAnnouncement?.();
    cancelAnnouncement = scheduler.startTimer(
      ANNOUNCEMENT_INTERVAL_MS,
      sendAnnouncement,
    );
    floodPacket(ANNOUNCEMENT_BYTES, (receiver, hops) =>
      receiver.announcements.set(phone.name, {
        hops,
        atMs: scheduler.getNowMs(),
      }),
    );
  };

  const links = createFirstComeLinks({
    nearby,
    scheduler,
    maxLinkCount: radio.options.maxLinkCount,
    tag: new Uint8Array(1),
    onOpen: sendAnnouncement,
  });

  nearby.on('payloadReceived', ({endpointId, bytes}) => {
    const index = createDataView(bytes).getUint32(0);
    const packet = packets[index];
    if (seenIndexes.has(index) || blockedNames.has(packet.source.name)) {
      return;
    }
    seenIndexes.add(index);
    const hops = bytes[RELAY_COUNT_OFFSET];
    if (hops < MAX_RELAY_COUNT) {
      bytes[RELAY_COUNT_OFFSET] = hops + 1;
      links.sendToLinks(bytes, endpointId);
    }
    if (packet.channelKey === channelKey) {
      packet.onArrival(phone, hops);
    }
  });

  const clearState = () => {
    cancelAnnouncement?.();
    links.clearLinks();
    announcements.clear();
  };

  const phone = {
    name: options.name,
    fakes: {nearby},
    announcements,
    blockedNames,
    floodPacket,
    goOnline: links.start,
    goOffline: () => {
      nearby.stopAllEndpoints();
      clearState();
    },
    restart: () => {
      nearby.handleProcessDeath();
      clearState();
      links.start();
    },
    getHopsByName: () =>
      Object.fromEntries(
        [...announcements]
          .filter(([, {atMs}]) => scheduler.getNowMs() - atMs < PEER_TIMEOUT_MS)
          .map(([name, {hops}]) => [name, hops]),
      ),
  };
  return phone;
};
