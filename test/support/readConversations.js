import {getDirectConversationId} from '../../src/messaging/conversationIds';
import {selectGroupConversationId} from '../../src/redux/conversationsSlice';

/** Returns the id of `phone`'s chat with `other`, or of its group without. */
export const getConversationId = (phone, other) =>
  other
    ? getDirectConversationId(other.id)
    : selectGroupConversationId(phone.getState());

/** Resolves every stored message of that conversation, oldest first. */
export const readAllMessages = async (phone, other) => {
  const {messaging} = phone.runtime.context;
  const id = getConversationId(phone, other);
  const messages = [];
  let range = {hasMore: true};
  while (range.hasMore) {
    range = await messaging.readNewerMessages(id, range.nextKey);
    messages.push(...range.messages);
  }
  return messages;
};
