import {AppError} from '../../src/utils/AppError';
import {
  getConversationId,
  readAllMessages,
} from '../../test/support/readConversations';
import {introducePeer} from './introducePeer';

/** Returns the virtual time at which `phone` stored `message`. */
const getReceiptTimeMs = (simulation, phone, message) =>
  simulation.getNowMs() -
  (phone.fakes.clock.getWallClockMs() - message.receivedAt);

const findCopies = async (receiver, {phone, recipient}, message) => {
  const messages = await readAllMessages(receiver, recipient && phone);
  return messages.filter(
    ({senderId, wireId}) => senderId === phone.id && wireId === message.id,
  );
};

const collectDelivery = async (action, message, getArrivalMs) => {
  const {simulation, phone, event} = action;
  const receivers = [];
  for (const receiver of simulation.getOtherPhones(phone)) {
    const copies = await findCopies(receiver, action, message);
    const arrivalMs = copies[0]
      ? await getArrivalMs(receiver, copies[0])
      : null;
    if (arrivalMs !== null) {
      const latencyMs = Math.round(arrivalMs - event.atMs);
      receivers.push([receiver.name, {latencyMs, copyCount: copies.length}]);
    }
  }
  const {messaging} = phone.runtime.context;
  const stored = await messaging.getMessage(message.conversationId, message.id);
  return {
    status: stored.status,
    receivedCount: stored.receivedCount,
    receivers: Object.fromEntries(receivers),
  };
};

/**
 * Calls `submitMessage(conversationId)` and returns the collector of its entry.
 * `getArrivalMs(receiver, copy)` returns null for a copy that does not count.
 * A send that the app refuses is reported as `failed`, with its `errorCode`.
 */
export const trackDelivery = async (
  action,
  submitMessage,
  getArrivalMs = (receiver, copy) =>
    getReceiptTimeMs(action.simulation, receiver, copy),
) => {
  const {phone, recipient} = action;
  if (recipient) {
    await introducePeer(phone, recipient);
  }
  try {
    const message = await submitMessage(getConversationId(phone, recipient));
    return () => collectDelivery(action, message, getArrivalMs);
  } catch (error) {
    if (!(error instanceof AppError)) {
      throw error;
    }
    const errorCode = error.code;
    return () => ({
      status: 'failed',
      receivedCount: 0,
      receivers: {},
      errorCode,
    });
  }
};
