import {
  selectConversation,
  selectDirectConversations,
} from '../../src/redux/conversationsSlice';
import {
  deleteConversation,
  deleteMessage,
  saveDraft,
} from '../../src/redux/conversationThunks';
import {selectPeerById} from '../../src/redux/peersSlice';
import {updateSettings} from '../../src/redux/settingsThunks';
import {writeSettings} from '../../src/storage/settingsStorage';
import {DAY_MS, HOUR_MS} from '../../src/utils/time';
import {createSinglePhone} from '../support/createTestNetwork';
import {
  addLocalTexts,
  createNumberedBodies,
  createPair,
  deliverText,
  getConversationId,
  getMessaging,
  readAllMessages,
  readBodies,
  sendTextTo,
} from './messagingHelpers';

const getStoredText = phone =>
  [...phone.fakes.keyValueStore.entries.values()].join();

// The setting goes to storage only, so that nothing is deleted before the launch.
const launchWithAutoDelete = async (network, phone) => {
  await writeSettings(phone.runtime.context.database, {
    ...phone.getState().settings,
    autoDeleteDays: 1,
  });
  await phone.restart();
  await network.advanceTime(0);
};

describe('deleting', () => {
  const addPhoto = async phone => {
    const mediaPath = '/documents/photo.jpg';
    await phone.fakes.files.appendBytes(mediaPath, new Uint8Array(10));
    const conversationId = getConversationId(phone);
    await getMessaging(phone).addLocalMessage({
      conversationId,
      kind: 'photo',
      mediaPath,
    });
    return mediaPath;
  };

  test('a deleted chat leaves the list and no text in storage', async () => {
    const {network, ana, ben} = await createPair();
    await deliverText(network, ana, ben, 'secret question');
    await deliverText(network, ben, ana, 'secret answer');

    await ana.dispatch(deleteConversation(getConversationId(ana, ben)));

    expect(selectDirectConversations(ana.getState())).toEqual([]);
    expect(getStoredText(ana)).not.toContain('secret');
  });

  test('a deleted group message is no longer handed to joining phones', async () => {
    const {network, ana, ben} = await createPair();
    await deliverText(network, ana, null, 'secret');
    ana.kill();
    await ben.dispatch(deleteConversation(getConversationId(ben)));

    const cy = await network.addPhone({name: 'Cy', x: 80});
    await deliverText(network, ben, null, 'hello');
    await network.advanceTime(10000);

    expect(await readBodies(cy)).toEqual(['hello']);
  });

  test("deleting a location forgets its sender's last location", async () => {
    const {network, ana, ben} = await createPair();
    const conversationId = getConversationId(ana, ben);
    await getMessaging(ana).submitMessage({
      conversationId,
      kind: 'location',
      lat: 1,
      lon: 2,
    });
    await network.advanceTime(1000);

    await ben.dispatch(deleteConversation(getConversationId(ben, ana)));

    expect(selectPeerById(ben.getState(), ana.id).lastLocation).toBeNull();
  });

  test('auto-delete at launch removes only old messages, with their media', async () => {
    const {network, phone} = await createSinglePhone();
    await addLocalTexts(phone, null, createNumberedBodies(200));
    const mediaPath = await addPhoto(phone);
    phone.fakes.clock.shiftWallClock(2 * DAY_MS);
    await addLocalTexts(phone, null, ['recent']);

    await launchWithAutoDelete(network, phone);

    expect(await readBodies(phone)).toEqual(['recent']);
    expect(await phone.fakes.files.getSize(mediaPath)).toBeNull();
  });

  test('auto-delete runs as soon as it is switched on', async () => {
    const {network, phone} = await createSinglePhone();
    await addLocalTexts(phone, null, ['old']);
    phone.fakes.clock.shiftWallClock(2 * DAY_MS);

    await phone.dispatch(updateSettings({autoDeleteDays: 1}));
    await network.advanceTime(1000);

    expect(await readBodies(phone)).toEqual([]);
  });

  test('auto-delete runs hourly and clears the preview', async () => {
    const {network, phone} = await createSinglePhone();
    await phone.dispatch(updateSettings({autoDeleteDays: 1}));
    const [{conversationId}] = await addLocalTexts(phone, null, ['old']);
    phone.fakes.clock.shiftWallClock(DAY_MS);

    await network.advanceTime(HOUR_MS);

    expect(
      selectConversation(phone.getState(), conversationId).lastMessage,
    ).toBeNull();
  });

  test("auto-delete counts from receipt, not from the sender's clock", async () => {
    const {network, ana, ben} = await createPair();
    ana.fakes.clock.shiftWallClock(-30 * DAY_MS);
    await deliverText(network, ana, ben, 'hello');

    await launchWithAutoDelete(network, ben);

    expect(await readBodies(ben, ana)).toEqual(['hello']);
  });
});

describe('auto-delete of a quoted message', () => {
  const createExpiredQuote = async () => {
    const {network, ana, ben} = await createPair();
    const quoted = await deliverText(network, ana, ben, 'secret');
    ben.fakes.clock.shiftWallClock(20 * HOUR_MS);
    await deliverText(network, ana, ben, 'reply', quoted.id);
    ben.fakes.clock.shiftWallClock(5 * HOUR_MS);
    await launchWithAutoDelete(network, ben);
    return {network, ana, ben};
  };

  test('keeps the reply without its excerpt', async () => {
    const {ana, ben} = await createExpiredQuote();

    expect(await readAllMessages(ben, ana)).toMatchObject([
      {body: 'reply', replyTo: null},
    ]);
  });

  test('deletes the reply once that is old too', async () => {
    const {network, ana, ben} = await createExpiredQuote();
    ben.fakes.clock.shiftWallClock(DAY_MS);

    await launchWithAutoDelete(network, ben);

    expect(await readBodies(ben, ana)).toEqual([]);
  });
});

test.each([
  ['removes an old draft', 25, ''],
  ['keeps a recent draft', 23, 'secret'],
])('auto-delete %s', async (_, ageHours, expectedDraft) => {
  const {network, phone} = await createSinglePhone();
  const id = getConversationId(phone);
  await phone.dispatch(saveDraft(id, 'secret'));
  phone.fakes.clock.shiftWallClock(ageHours * HOUR_MS);

  await launchWithAutoDelete(network, phone);

  expect(selectConversation(phone.getState(), id).draft).toBe(expectedDraft);
});

test('deleting a message also deletes the export that holds it', async () => {
  const {phone} = await createSinglePhone();
  const {conversationId, id} = await sendTextTo(phone, null, 'secret');
  const {path} = await getMessaging(phone).exportConversation(
    conversationId,
    () => 'secret',
  );

  await phone.dispatch(deleteMessage(conversationId, id));

  expect(await phone.fakes.files.getSize(path)).toBeNull();
});
