import {getDirectConversationId} from '../../src/messaging/conversationIds';
import {
  selectGroupConversationId,
  selectOpenPage,
} from '../../src/redux/conversationsSlice';
import {
  closeConversation,
  loadOlderMessages,
  openConversation,
} from '../../src/redux/conversationThunks';

/** Returns the id of `phone`'s chat with `other`, or of its group without. */
export const getConversationId = (phone, other) =>
  other
    ? getDirectConversationId(other.id)
    : selectGroupConversationId(phone.getState());

/** Returns every stored message of a conversation, without marking it read. */
export const readMessages = async (phone, conversationId) => {
  const getPage = () => selectOpenPage(phone.getState(), conversationId);
  await phone.dispatch(openConversation(conversationId));
  let {messages} = getPage();
  while (getPage().hasOlder) {
    await phone.dispatch(loadOlderMessages(conversationId));
    const knownIds = new Set(messages.map(({id}) => id));
    const olderMessages = getPage().messages.filter(
      ({id}) => !knownIds.has(id),
    );
    messages = [...olderMessages, ...messages];
  }
  await phone.dispatch(closeConversation(conversationId));
  return messages;
};
