import {createNanoEvents} from 'nanoevents';

import {
  createConversation,
  readConversationEntries,
  setConversation,
  setConversationIds,
} from '../storage/conversationStorage';
import {createTransactions} from '../storage/createTransactions';
import {readMessage, readMessages} from '../storage/messageStorage';
import {getConversationPeerId} from './conversationIds';
import {createConversationEditor} from './createConversationEditor';
import {getOrderKeyMessageId} from './messageOrder';

const createSummary = (conversation, lastMessage) => ({
  id: conversation.id,
  peerId: getConversationPeerId(conversation.id),
  lastMessage,
  updatedAt: conversation.updatedAt,
  unreadCount: conversation.unreadCount,
  firstUnreadId:
    conversation.firstUnreadKey &&
    getOrderKeyMessageId(conversation.firstUnreadKey),
  waitingCount: conversation.waitingIds.length,
  draft: conversation.draft,
});

const getListedIds = ({waitingIds, lastMessageId}) =>
  waitingIds.concat(lastMessageId ?? []);

// Its last message cannot be found, which leads to a repair.
const createDamagedConversation = id => ({
  ...createConversation(id),
  lastMessageId: 'unknown',
});

/**
 * All stored conversations. After each committed change it emits `changed` with
 * `{summary, savedMessages, removedIds}`.
 */
export const createHistory = ({database, logger}) => {
  const runTransaction = createTransactions(database);
  const events = createNanoEvents();
  const conversations = new Map();

  const getConversation = id => conversations.get(id) ?? createConversation(id);

  const listConversations = () => [...conversations.values()];

  const stageChanges = async (transaction, editor, original) => {
    const {conversation, savedMessages, removedIds} = editor;
    if (conversation === original && savedMessages.length === 0) {
      return;
    }
    if (conversation !== original) {
      setConversation(transaction, conversation);
    }
    const {id, lastMessageId} = conversation;
    const lastMessage =
      lastMessageId && (await readMessage(transaction, lastMessageId));
    transaction.onCommit(() => {
      conversations.set(id, conversation);
      const summary = createSummary(conversation, lastMessage);
      events.emit('changed', {summary, savedMessages, removedIds});
    });
  };

  const runEditors = (ids, runTask) =>
    runTransaction(async transaction => {
      const originals = ids.map(getConversation);
      const editors = originals.map(conversation =>
        createConversationEditor(transaction, conversation),
      );
      const result = await runTask(...editors);
      for (const [index, editor] of editors.entries()) {
        await stageChanges(transaction, editor, originals[index]);
      }
      const newIds = ids.filter(
        (id, index) =>
          !conversations.has(id) &&
          editors[index].conversation !== originals[index],
      );
      if (newIds.length > 0) {
        setConversationIds(transaction, [...conversations.keys(), ...newIds]);
      }
      return result;
    });

  const repairConversation = id =>
    runEditors([id], editor => editor.rebuildConversation());

  /** Runs `runTask(...editors)` atomically, after a repair if one is needed. */
  const editConversations = async (ids, runTask) => {
    try {
      return await runEditors(ids, runTask);
    } catch (error) {
      if (error.code !== 'INDEX_DAMAGED') {
        throw error;
      }
      for (const id of ids) {
        await repairConversation(id);
      }
      return runEditors(ids, runTask);
    }
  };

  const findMessage = id =>
    runTransaction(transaction => readMessage(transaction, id));

  /** Applies `getChanges(message)` unless it is null. Resolves the message. */
  const updateMessage = (conversationId, id, getChanges) =>
    editConversations([conversationId], async editor => {
      const message = await editor.readMessage(id);
      const changes = message && getChanges(message);
      return changes ? editor.saveMessage({...message, ...changes}) : message;
    });

  const readListedMessages = async () => {
    const ids = listConversations().flatMap(getListedIds);
    const messages = await readMessages(database, ids);
    return new Map(messages.map(message => [message.id, message]));
  };

  /** Resolves `{summaries, waitingMessages}`. Call it once, first. */
  const loadConversations = async () => {
    const entries = await readConversationEntries(database);
    for (const [id, conversation] of entries) {
      conversations.set(id, conversation ?? createDamagedConversation(id));
    }
    let messagesById = await readListedMessages();
    for (const conversation of listConversations()) {
      if (!getListedIds(conversation).every(id => messagesById.has(id))) {
        await repairConversation(conversation.id).catch(
          logger.logErrorIn('history'),
        );
        messagesById = await readListedMessages();
      }
    }
    return {
      summaries: listConversations().map(conversation =>
        createSummary(
          conversation,
          messagesById.get(conversation.lastMessageId) ?? null,
        ),
      ),
      waitingMessages: [...messagesById.values()].filter(
        message => message.isWaiting,
      ),
    };
  };

  return {
    on: events.on.bind(events),
    editConversation: (id, runTask) => editConversations([id], runTask),
    editConversations,
    findMessage,
    getConversation,
    listConversations,
    loadConversations,
    updateMessage,
  };
};
