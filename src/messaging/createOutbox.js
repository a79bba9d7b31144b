import {Priority} from '../mesh/packetTypes';
import {getConversationPeerId, getGroupConversationId} from './conversationIds';
import {createCarriedCopies} from './createCarriedCopies';
import {createMessagePacket} from './createMessagePacket';
import {createRetryQueue} from './createRetryQueue';
import {compareOrderKeys} from './messageOrder';
import {getRemainingWaitMs, getStorageHeader} from './storagePolicy';
import {canReachPeer, hasLink, watchReachability} from './watchReachability';

/**
 * Sends the stored messages that have `isWaiting`, until a receipt clears it.
 * It follows the history, so a message is on disk before it is on the air.
 */
export const createOutbox = dependencies => {
  const {clock, logger, mesh, packetStore, history, session, events} =
    dependencies;
  const logError = logger.logErrorIn('outbox');
  const messagesById = new Map();
  const cancelExpiryTimersById = new Map();

  const listMessages = () => [...messagesById.values()];

  const carriedCopies = createCarriedCopies(dependencies, messagesById);

  const canSend = conversationId => {
    const peerId = getConversationPeerId(conversationId);
    return peerId
      ? canReachPeer(mesh, peerId)
      : hasLink(mesh) &&
          conversationId === getGroupConversationId(session.getChannel().id);
  };

  const updateWaitingMessage = ({conversationId, id}, getChanges) =>
    history.updateMessage(conversationId, id, message =>
      message.isWaiting ? getChanges(message) : null,
    );

  const refreshStatus = (message, isWritten) =>
    updateWaitingMessage(message, ({conversationId, status: current}) => {
      const isSent =
        canSend(conversationId) && (isWritten || current === 'sent');
      const status = isSent ? 'sent' : 'queued';
      return status === current ? null : {status};
    });

  const transmitMessage = async (id, {isFlooded}) => {
    const message = messagesById.get(id);
    if (!canSend(message.conversationId)) {
      return;
    }
    const storage = message.peerId
      ? undefined
      : getStorageHeader(message, clock.getWallClockMs());
    const packet = createMessagePacket(dependencies, message, storage);
    const [isWritten] = await Promise.all([
      mesh.sendPacket(packet, {priority: Priority.TEXT, isFlooded}),
      storage && packetStore.addPacket(packet),
    ]);
    await refreshStatus(message, isWritten);
  };

  const queue = createRetryQueue({
    clock,
    canSend,
    sendItem: (id, options) => transmitMessage(id, options).catch(logError),
  });

  const failMessage = async message => {
    const result = await updateWaitingMessage(message, () => ({
      isWaiting: false,
      status: 'failed',
    }));
    if (result?.status === 'failed') {
      events.emit('messageFailed', result);
      await packetStore.removePacket(message.senderId, message.wireId);
    }
  };

  const putMessage = message => {
    const {id, conversationId} = message;
    const remainingMs = getRemainingWaitMs(message, clock.getWallClockMs());
    if (!messagesById.has(id) && remainingMs !== Infinity) {
      cancelExpiryTimersById.set(
        id,
        clock.startTimer(remainingMs, () =>
          failMessage(message).catch(logError),
        ),
      );
    }
    messagesById.set(id, message);
    if (message.isEnvelopeReceived) {
      queue.removeItem(conversationId, id);
    } else if (remainingMs > 0) {
      queue.addItem(conversationId, id);
    }
  };

  const dropMessage = message => {
    const {id, conversationId} = message;
    messagesById.delete(id);
    cancelExpiryTimersById.get(id)?.();
    cancelExpiryTimersById.delete(id);
    queue.removeItem(conversationId, id);
    carriedCopies.removeCopies(message);
  };

  const reportChange = () => {
    events.emit(
      'waitingChanged',
      listMessages().sort((first, second) => first.queuedAt - second.queuedAt),
    );
    carriedCopies.scheduleUpdate();
  };

  const handleHistoryChange = ({savedMessages, removedIds}) => {
    const waiting = savedMessages.filter(({isWaiting}) => isWaiting);
    const settled = savedMessages.filter(
      ({id, isWaiting}) => !isWaiting && messagesById.has(id),
    );
    const cancelled = removedIds.flatMap(id => messagesById.get(id) ?? []);
    const ended = [...settled, ...cancelled];
    // Latest first: freeing a slot must not send a message that is dropped too.
    ended.reverse().forEach(dropMessage);
    waiting.forEach(putMessage);
    if (waiting.length + ended.length > 0) {
      reportChange();
    }
  };

  const hasOutdatedStatus = ({status, conversationId, isEnvelopeReceived}) =>
    canSend(conversationId)
      ? isEnvelopeReceived && status === 'queued'
      : status === 'sent';

  const refreshOutbox = options => {
    queue.refreshDestinations(options);
    listMessages()
      .filter(hasOutdatedStatus)
      .forEach(message =>
        refreshStatus(message, message.isEnvelopeReceived).catch(logError),
      );
    carriedCopies.scheduleUpdate();
  };

  /** Starts with the messages that were waiting when the app last ran. */
  const startOutbox = waitingMessages => {
    waitingMessages.sort(compareOrderKeys).forEach(putMessage);
    history.on('changed', handleHistoryChange);
    watchReachability(dependencies, refreshOutbox);
    refreshOutbox();
    reportChange();
  };

  return {getWaitingCount: () => messagesById.size, startOutbox};
};
