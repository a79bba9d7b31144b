const GROUP_PREFIX = 'group-';
const DIRECT_PREFIX = 'direct-';

export const getGroupConversationId = channelId => GROUP_PREFIX + channelId;

export const getDirectConversationId = peerId => DIRECT_PREFIX + peerId;

/** Returns the other person of a direct conversation, or null for a group. */
export const getConversationPeerId = conversationId =>
  conversationId.startsWith(DIRECT_PREFIX)
    ? conversationId.slice(DIRECT_PREFIX.length)
    : null;
