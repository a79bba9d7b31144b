import {MAX_WAITING_COUNT} from '../../src/messaging/createComposer';
import {PAGE_SIZE} from '../../src/messaging/createHistoryReader';
import {MAX_OPEN_MESSAGE_COUNT} from '../../src/messaging/openPage';
import {
  selectConversation,
  selectDirectConversations,
  selectDirectUnreadCount,
  selectOpenPage,
} from '../../src/redux/conversationsSlice';
import {
  closeConversation,
  deleteConversation,
  deleteMessage,
  loadNewerMessages,
  loadOlderMessages,
  openConversation,
  saveDraft,
} from '../../src/redux/conversationThunks';
import {createSinglePhone} from '../support/createTestNetwork';
import {
  addLocalTexts,
  createNumberedBodies,
  createPair,
  deliverText,
  getConversationId,
  readAllMessages,
  readBodies,
  sendTextTo,
  showConversation,
} from './messagingHelpers';

const getPage = (phone, other) =>
  selectOpenPage(phone.getState(), getConversationId(phone, other));

const getPageBodies = phone => getPage(phone).messages.map(({body}) => body);

const createOpenHistory = async (messageCount, aroundIndex) => {
  const {network, phone} = await createSinglePhone();
  const id = getConversationId(phone);
  const bodies = createNumberedBodies(messageCount);
  const messages = await addLocalTexts(phone, null, bodies);
  const aroundMessageId = messages[aroundIndex]?.id;
  await phone.dispatch(openConversation(id, {aroundMessageId}));
  return {network, phone, id, bodies};
};

describe('pages', () => {
  test('opening loads only the latest page', async () => {
    const {phone, bodies} = await createOpenHistory(200);

    expect(getPageBodies(phone)).toEqual(bodies.slice(-PAGE_SIZE));
  });

  test('paging back stops at the start and keeps a bounded range', async () => {
    const {phone, id, bodies} = await createOpenHistory(1100);

    while (getPage(phone).hasOlder) {
      await phone.dispatch(loadOlderMessages(id));
    }

    const pageBodies = getPageBodies(phone);
    expect(pageBodies).toEqual(bodies.slice(0, pageBodies.length));
    expect(pageBodies.length).toBeLessThanOrEqual(MAX_OPEN_MESSAGE_COUNT);
    expect(getPage(phone).hasNewer).toBe(true);
  });

  test('paging forward from a message reaches the end without gaps', async () => {
    const {phone, id, bodies} = await createOpenHistory(300, 10);

    while (getPage(phone).hasNewer) {
      await phone.dispatch(loadNewerMessages(id));
    }

    expect(getPageBodies(phone)).toEqual(bodies);
  });

  test('sending from an old range jumps to the latest messages', async () => {
    const {phone} = await createOpenHistory(300, 10);

    await sendTextTo(phone, null, 'new');

    expect(getPageBodies(phone).slice(-2)).toEqual(['message 299', 'new']);
  });

  test('a page stays loaded until its last screen closes', async () => {
    const {phone, id} = await createOpenHistory(1);
    await phone.dispatch(openConversation(id));

    phone.dispatch(closeConversation(id));
    expect(getPage(phone).status).toBe('ready');
    phone.dispatch(closeConversation(id));
    expect(getPage(phone).messages).toEqual([]);
  });

  test('an open chat shows new messages after it was deleted', async () => {
    const {phone, id} = await createOpenHistory(200);
    await phone.dispatch(deleteConversation(id));

    await addLocalTexts(phone, null, ['new']);

    expect(getPageBodies(phone)).toEqual(['new']);
  });
});

describe('unread messages', () => {
  const createUnreadChat = async () => {
    const {network, ana, ben} = await createPair();
    await deliverText(network, ben, ana, 'own');
    await deliverText(network, ana, ben, 'first');
    await deliverText(network, ana, ben, 'second');
    const [, first, second] = await readAllMessages(ben, ana);
    return {network, ana, ben, first, second};
  };

  test('are still counted after a restart', async () => {
    const {ben} = await createUnreadChat();

    await ben.restart();

    expect(selectDirectUnreadCount(ben.getState())).toBe(2);
  });

  test('keep their marker after the chat is marked read', async () => {
    const {network, ana, ben, first} = await createUnreadChat();

    ben.dispatch(openConversation(first.conversationId));
    showConversation(ben, ana);
    await network.advanceTime(0);

    expect(selectDirectUnreadCount(ben.getState())).toBe(0);
    expect(getPage(ben, ana).firstUnreadId).toBe(first.id);
  });

  test('deleting the first moves the marker and lowers the count', async () => {
    const {ben, first, second} = await createUnreadChat();

    await ben.dispatch(deleteMessage(first.conversationId, first.id));

    expect(
      selectConversation(ben.getState(), first.conversationId),
    ).toMatchObject({
      unreadCount: 1,
      firstUnreadId: second.id,
    });
  });
});

describe('composing', () => {
  test.each([
    ['TEXT_EMPTY', ' \n '],
    ['TEXT_TOO_LONG', 'x'.repeat(4001)],
  ])('%s refuses the text and keeps the draft', async (code, text) => {
    const {phone} = await createSinglePhone();
    const id = getConversationId(phone);
    await phone.dispatch(saveDraft(id, 'draft'));

    await expect(sendTextTo(phone, null, text)).rejects.toMatchObject({code});

    expect(selectConversation(phone.getState(), id).draft).toBe('draft');
  });

  test('4,000 emoji arrive unchanged', async () => {
    const {network, ana, ben} = await createPair();
    const text = '🏔'.repeat(4000);

    await deliverText(network, ana, ben, text);

    expect(await readBodies(ben, ana)).toEqual([text]);
  });

  test('a draft survives a restart', async () => {
    const {ana, ben} = await createPair();
    await ana.dispatch(saveDraft(getConversationId(ana, ben), 'see you'));

    await ana.restart();

    expect(selectDirectConversations(ana.getState())).toMatchObject([
      {peerId: ben.id, draft: 'see you'},
    ]);
  });

  test('sending a draft clears it', async () => {
    const {phone} = await createSinglePhone();
    const id = getConversationId(phone);
    await phone.dispatch(saveDraft(id, 'see you '));

    await sendTextTo(phone, null, 'see you ');

    expect(selectConversation(phone.getState(), id).draft).toBe('');
  });

  test('a reply points to the local copy of the quoted message', async () => {
    const {network, ana, ben} = await createPair();
    const question = await deliverText(network, ana, ben, 'Where?');
    const [{id}] = await readAllMessages(ben, ana);

    await deliverText(network, ben, ana, 'Here', id);

    expect((await readAllMessages(ana, ben))[1].replyTo).toMatchObject({
      id: question.id,
      senderId: ana.id,
      body: 'Where?',
    });
  });

  test('a full outbox refuses more messages', async () => {
    const {phone} = await createSinglePhone();
    for (const body of createNumberedBodies(MAX_WAITING_COUNT)) {
      await sendTextTo(phone, null, body);
    }

    await expect(sendTextTo(phone, null, 'more')).rejects.toMatchObject({
      code: 'OUTBOX_FULL',
    });
  });
});
