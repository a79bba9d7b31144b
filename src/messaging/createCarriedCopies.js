import {createCoalescedTask} from '../mesh/createCoalescedTask';
import {PacketType} from '../mesh/packetTypes';
import {SECOND_MS} from '../utils/time';
import {createMessagePacket} from './createMessagePacket';
import {Subtype} from './payloads';
import {getStorageHeader, getWithdrawalHeader} from './storagePolicy';
import {canReachPeer, hasLink} from './watchReachability';

// Routes arrive shortly after a link opens, and make a carried copy needless.
const CARRY_DELAY_MS = SECOND_MS;

/**
 * Hands waiting direct messages for unreachable people to the packet store, so
 * that other phones carry them, and withdraws the copies that no longer wait.
 * @param waitingById The outbox's live Map of waiting messages.
 */
export const createCarriedCopies = (dependencies, waitingById) => {
  const {clock, logger, mesh, packetStore, session} = dependencies;
  const logError = logger.logErrorIn('carriedCopies');
  // By message id: the {channelId, version} of the latest copy.
  const copies = new Map();

  const getHeader = message =>
    getStorageHeader(message, clock.getWallClockMs());

  const isCarriable = ({peerId}) =>
    peerId !== null &&
    hasLink(mesh) &&
    !mesh.isBlocked(peerId) &&
    !canReachPeer(mesh, peerId);

  const needsCopy = message => {
    const storage = isCarriable(message) && getHeader(message);
    const copy = copies.get(message.id);
    const isCurrent =
      copy?.channelId === session.getChannel().id &&
      copy.version === storage?.version;
    return Boolean(storage) && !isCurrent;
  };

  const storeCopy = message => {
    const storage = getHeader(message);
    const channelId = session.getChannel().id;
    copies.set(message.id, {channelId, version: storage.version});
    return packetStore.addPacket(
      createMessagePacket(dependencies, message, storage),
    );
  };

  const canWithdraw = ({channelId}) =>
    mesh.isOnline() && channelId === session.getChannel().id;

  const storeWithdrawal = entry =>
    packetStore.addPacket(
      mesh.createPacket({
        type: PacketType.MSG,
        subtype: Subtype.WITHDRAWAL,
        dstId: entry.dstId,
        payload: new Uint8Array(0),
        storage: getWithdrawalHeader(entry),
      }),
    );

  // One at a time, because signing hundreds at once would block the event loop.
  const updateCopies = async () => {
    for (const message of waitingById.values()) {
      if (needsCopy(message)) {
        await storeCopy(message);
      }
    }
    for (const entry of packetStore.listRemovedOwnCopies()) {
      if (canWithdraw(entry)) {
        await storeWithdrawal(entry);
      }
    }
  };

  const updateTask = createCoalescedTask(clock, () =>
    updateCopies().catch(logError),
  );

  const scheduleUpdate = () => {
    if (
      [...waitingById.values()].some(needsCopy) ||
      packetStore.listRemovedOwnCopies().some(canWithdraw)
    ) {
      updateTask.scheduleRun(CARRY_DELAY_MS);
    }
  };

  /** Removes the copies of a message that was acknowledged or cancelled. */
  const removeCopies = ({id, peerId, senderId, wireId}) => {
    if (peerId) {
      copies.delete(id);
      packetStore.removePacket(senderId, wireId).catch(logError);
    }
  };

  return {removeCopies, scheduleUpdate};
};
