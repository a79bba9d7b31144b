import {AppError} from '../utils/AppError';
import {createUuid} from '../utils/createUuid';
import {parseInput} from '../utils/parseInput';
import {getConversationPeerId, getGroupConversationId} from './conversationIds';
import {createMessage, createQuote, getLocalMessageId} from './message';
import {getNextLamport} from './messageOrder';
import {CONTENT_SCHEMA} from './payloads';

export const MAX_WAITING_COUNT = 500;
const MAX_DRAFT_CODE_UNITS = 100000;

/** Writes own messages, local entries and drafts to the history. */
export const createComposer = dependencies => {
  const {clock, random, logger, ownId, peers, history, outbox, session} =
    dependencies;

  const requireOutboxSpace = () => {
    if (outbox.getWaitingCount() >= MAX_WAITING_COUNT) {
      throw new AppError(
        'OUTBOX_FULL',
        `waitingCount must be below ${MAX_WAITING_COUNT}`,
      );
    }
  };

  const requireRecipient = peerId => {
    const peer = peers.getPeer(peerId);
    if (!peer) {
      throw new AppError('UNKNOWN', `peerId ${peerId} is not a known peer`);
    }
    if (peer.blocked) {
      throw new AppError('PEER_BLOCKED', `peerId ${peerId} is blocked`);
    }
  };

  // A channel that is no longer listed gets the stricter, public rules.
  const getChannelFields = conversationId => {
    const channel = session
      .listChannels()
      .find(({id}) => getGroupConversationId(id) === conversationId);
    return {
      channel: (channel ?? session.getChannel()).number,
      isPublic: !getConversationPeerId(conversationId) && !channel?.passphrase,
    };
  };

  const createNextMessage = ({id: conversationId, lamport}, fields) => {
    const nowMs = clock.getWallClockMs();
    return createMessage({
      ownId,
      conversationId,
      senderId: ownId,
      lamport: getNextLamport(lamport, nowMs),
      createdAt: nowMs,
      receivedAt: nowMs,
      ...getChannelFields(conversationId),
      ...fields,
    });
  };

  const storeOwnMessage = async (editor, content, input) => {
    const {id = createUuid(random), replyToId, mediaPath} = input;
    requireOutboxSpace();
    const quoted = replyToId && (await editor.readMessage(replyToId));
    if (editor.conversation.draft.trim() === content.body) {
      editor.updateConversation({draft: ''});
    }
    return editor.insertMessage(
      createNextMessage(editor.conversation, {
        ...content,
        wireId: id,
        mediaPath,
        replyTo: quoted ? createQuote(quoted) : null,
        status: 'queued',
        isWaiting: true,
        queuedAt: clock.getWallClockMs(),
      }),
    );
  };

  /**
   * Resolves the message once it is stored. The outbox sends it from there.
   * `input.id` is an optional new UUID, for a caller that needs it beforehand.
   */
  const submitMessage = async input => {
    const content = parseInput(CONTENT_SCHEMA, input, 'message');
    const peerId = getConversationPeerId(input.conversationId);
    if (peerId) {
      requireRecipient(peerId);
    }
    const message = await history.editConversation(
      input.conversationId,
      editor => storeOwnMessage(editor, content, input),
    );
    if (peerId && !peers.getPeer(peerId).isContact) {
      peers
        .updatePeer(peerId, {isContact: true})
        .catch(logger.logErrorIn('composer'));
    }
    return message;
  };

  /**
   * Stores an entry that is shown but never sent, such as an SOS. A repeated
   * `wireId` adds nothing and resolves the existing entry, or null if deleted.
   */
  const addLocalMessage = ({
    conversationId,
    senderId = ownId,
    wireId = createUuid(random),
    ...fields
  }) =>
    history.editConversation(conversationId, async editor => {
      const id = getLocalMessageId(ownId, senderId, wireId);
      if (await editor.readMessageRecord(id)) {
        return editor.readMessage(id);
      }
      return editor.insertMessage(
        createNextMessage(editor.conversation, {...fields, senderId, wireId}),
        {isUnread: senderId !== ownId && !session.isBeingRead(conversationId)},
      );
    });

  const retryMessage = (conversationId, id) =>
    history.updateMessage(conversationId, id, message => {
      if (!message.isOwn || message.status !== 'failed') {
        return null;
      }
      requireOutboxSpace();
      return {
        status: 'queued',
        isWaiting: true,
        queuedAt: clock.getWallClockMs(),
        isEnvelopeReceived: false,
        retryCount: message.retryCount + 1,
        mediaError: null,
      };
    });

  const saveDraft = (conversationId, text) =>
    history.editConversation(conversationId, editor => {
      const draft = text.trim() ? text.slice(0, MAX_DRAFT_CODE_UNITS) : '';
      const {updatedAt, draft: savedDraft} = editor.conversation;
      if (draft !== savedDraft) {
        const nowMs = clock.getWallClockMs();
        editor.updateConversation({
          draft,
          draftSavedAt: nowMs,
          updatedAt: updatedAt || nowMs,
        });
      }
    });

  return {addLocalMessage, retryMessage, saveDraft, submitMessage};
};
