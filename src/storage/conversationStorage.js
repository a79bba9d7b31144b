import * as v from 'valibot';

import {defineCollection} from './defineCollection';

const CONVERSATION_SCHEMA = v.object({
  id: v.string(),
  lamport: v.number(),
  updatedAt: v.number(),
  lastMessageId: v.nullable(v.string()),
  draft: v.string(),
  draftSavedAt: v.optional(v.number(), 0),
  waitingIds: v.array(v.string()),
  unreadCount: v.number(),
  firstUnreadKey: v.nullable(v.string()),
  // A message is unread while its `unreadEpoch` equals this one, so marking a
  // conversation read rewrites no message.
  unreadEpoch: v.number(),
  // Received messages whose sender gets a read receipt once they are seen.
  unseenWireIds: v.array(v.string()),
});

const CONVERSATIONS = defineCollection('conversation', CONVERSATION_SCHEMA);

export const createConversation = id => ({
  id,
  lamport: 0,
  updatedAt: 0,
  lastMessageId: null,
  draft: '',
  draftSavedAt: 0,
  waitingIds: [],
  unreadCount: 0,
  firstUnreadKey: null,
  unreadEpoch: 0,
  unseenWireIds: [],
});

export const readConversationEntries = CONVERSATIONS.readEntries;

export const setConversation = (transaction, conversation) =>
  transaction.set(CONVERSATIONS.getKey(conversation.id), conversation);

export const setConversationIds = (transaction, ids) =>
  transaction.set(CONVERSATIONS.idsKey, ids);
