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
 * that other phones carry them.
 * @param waitingById The outbox's live Map of waiting messages.
 */
export const createCarriedCopies = (dependencies, waitingById) => {
  const {clock, logger, mesh, packetStore, session} = dependencies;
  const logError = logger.logErrorIn('carriedCopies');
  // By message id: the {channelId, storage} of the latest copy.
  const copies = new Map();
  let isScheduled = false;

  const getMissingHeader = message => {
    const {id, peerId} = message;
    if (!peerId || mesh.isBlocked(peerId) || canReachPeer(mesh, peerId)) {
      return undefined;
    }
    const storage = getStorageHeader(message, clock.getWallClockMs());
    const copy = copies.get(id);
    const isCurrent =
      copy?.channelId === session.getChannel().id &&
      copy.storage.version === storage?.version;
    return isCurrent ? undefined : storage;
  };

  const storeCopy = message => {
    const storage = getMissingHeader(message);
    copies.set(message.id, {channelId: session.getChannel().id, storage});
    return packetStore.addPacket(
      createMessagePacket(dependencies, message, storage),
    );
  };

  const isUncarried = message => hasLink(mesh) && getMissingHeader(message);

  // One at a time, because signing hundreds at once would block the event loop.
  const storeCopies = async () => {
    for (const message of waitingById.values()) {
      if (isUncarried(message)) {
        await storeCopy(message);
      }
    }
  };

  const scheduleCopies = () => {
    if (!isScheduled && [...waitingById.values()].some(isUncarried)) {
      isScheduled = true;
      clock.startTimer(CARRY_DELAY_MS, () => {
        isScheduled = false;
        storeCopies().catch(logError);
      });
    }
  };

  /** Forgets the copy of an acknowledged message. */
  const releaseCopy = ({id, senderId, wireId}) => {
    if (copies.delete(id)) {
      packetStore.removePacket(senderId, wireId).catch(logError);
    }
  };

  /** Replaces the copy of a cancelled message, wherever the store syncs to. */
  const withdrawCopy = ({id, peerId}) => {
    const copy = copies.get(id);
    copies.delete(id);
    if (mesh.isOnline() && copy?.channelId === session.getChannel().id) {
      const packet = mesh.createPacket({
        type: PacketType.MSG,
        subtype: Subtype.WITHDRAWAL,
        dstId: peerId,
        payload: new Uint8Array(0),
        storage: getWithdrawalHeader(copy.storage),
      });
      packetStore.addPacket(packet).catch(logError);
    }
  };

  return {releaseCopy, scheduleCopies, withdrawCopy};
};
