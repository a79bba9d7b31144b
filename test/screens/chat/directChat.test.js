import {goOffline} from '../../../src/redux/connectionThunks';
import {reportTyping} from '../../../src/redux/conversationThunks';
import {
  deliverText,
  getConversationId,
  getStatus,
  moveOutOfRange,
  readBodies,
  sendTextTo,
} from '../../messaging/messagingHelpers';
import {canReach} from '../../support/reachability';
import {
  chooseChatAction,
  openMessageMenu,
  renderDirectChat,
  renderRin,
  submitText,
} from './chatHelpers';

const receiveGreeting = ({network, rin, aiko}) =>
  deliverText(network, aiko, rin, 'Hello Rin');

/** Aiko leaves with a message waiting, and returns with a new identity. */
const renderKeyChange = async () => {
  const app = await renderDirectChat({
    prepare: async ({network, rin, aiko}) => {
      await moveOutOfRange(network, aiko);
      await sendTextTo(rin, aiko, 'Still there?');
      const newAiko = await network.addPhone({name: 'Aiko', x: 10});
      await network.waitUntil(() => canReach(rin, newAiko));
    },
  });
  await app.waitForText("Aiko's safety number changed");
  await app.pressControl('Review');
  return {...app, newAiko: app.network.phones.at(-1)};
};

test('shows the typing line', async () => {
  const app = await renderDirectChat();

  app.aiko.dispatch(reportTyping(getConversationId(app.aiko, app.rin)));
  await app.advanceTime(500);

  expect(app.getByText('Aiko is typing…')).toBeOnTheScreen();
});

test('sends a read receipt for an open chat', async () => {
  const app = await renderDirectChat();

  const message = await sendTextTo(app.aiko, app.rin, 'Hello Rin');
  await app.advanceTime(3000);

  expect(await getStatus(app.aiko, message)).toBe('read');
});

test('sends no read receipt while another screen covers the chat', async () => {
  const app = await renderDirectChat();
  await app.openRoute('Outbox');

  const message = await sendTextTo(app.aiko, app.rin, 'Hello Rin');
  await app.advanceTime(3000);

  expect(await getStatus(app.aiko, message)).toBe('delivered');
});

test('marks where the unread messages start', async () => {
  const app = await renderDirectChat({prepare: receiveGreeting});

  expect(app.getByText('Unread messages')).toBeOnTheScreen();
});

test('offers to go online while this phone is offline', async () => {
  const app = await renderDirectChat({
    prepare: ({rin}) => rin.dispatch(goOffline()),
  });

  await app.pressControl('Go online');

  expect(app.rin.getState().connection.status).toBe('online');
});

test('says why going online failed', async () => {
  const app = await renderDirectChat({
    prepare: ({rin}) => rin.dispatch(goOffline()),
  });
  await app.runInAct(() =>
    app.rin.fakes.nearby.setRadioState({isBluetoothOn: false, isWifiOn: false}),
  );

  await app.pressControl('Go online');

  expect(app.getByText(/Turn on Bluetooth and Wi-Fi/)).toBeOnTheScreen();
});

test('loads the chat on retry after a storage error', async () => {
  const app = await renderRin({prepare: receiveGreeting});
  await app.restartPhone();
  const {keyValueStore} = app.rin.fakes;
  const {getMany} = keyValueStore;
  keyValueStore.getMany = () => Promise.reject(new Error('SQLITE_IOERR'));
  await app.openRoute('DirectChat', {peerId: app.aiko.id});
  keyValueStore.getMany = getMany;

  await app.pressControl('Try again');

  expect(app.getByText('Hello Rin')).toBeOnTheScreen();
});

test('copies a message', async () => {
  const app = await renderDirectChat({prepare: receiveGreeting});

  await openMessageMenu(app, 'Hello Rin');
  await app.pressControl('Copy');

  expect(app.rin.fakes.sharing.clipboardText).toBe('Hello Rin');
});

test('deletes a message only after confirmation', async () => {
  const app = await renderDirectChat({prepare: receiveGreeting});
  await openMessageMenu(app, 'Hello Rin');

  await app.pressControl('Delete');
  expect(app.getByText('Hello Rin')).toBeOnTheScreen();
  await app.pressControl('Delete');

  expect(app.queryByText('Hello Rin')).toBeNull();
});

test('says so when a quoted message was deleted', async () => {
  const app = await renderDirectChat({prepare: receiveGreeting});
  await openMessageMenu(app, 'Hello Rin');
  await app.pressControl('Reply');
  await submitText(app, 'Hello');
  await app.fireOn(app.getAllByText('Hello Rin')[0], 'longPress');
  await app.pressControl('Delete');
  await app.pressControl('Delete');

  await app.pressText('Hello Rin');

  expect(app.getByText(/no longer on this phone/)).toBeOnTheScreen();
});

test('deletes the chat', async () => {
  const app = await renderDirectChat({prepare: receiveGreeting});

  await chooseChatAction(app, 'Delete chat');
  await app.pressControl('Delete chat');

  expect(await readBodies(app.rin, app.aiko)).toEqual([]);
});

test('exports the chat for a Premium user', async () => {
  const app = await renderDirectChat({premium: true, prepare: receiveGreeting});

  await chooseChatAction(app, 'Export as text');

  expect(app.rin.fakes.sharing.sharedFiles).toHaveLength(1);
});

test('replaces the composer while the person is blocked', async () => {
  const app = await renderDirectChat();

  await chooseChatAction(app, 'Block');
  await app.pressControl('Block');
  expect(app.queryByLabelText('Message')).toBeNull();
  await app.pressControl('Unblock');

  expect(app.getByLabelText('Message')).toBeOnTheScreen();
});

test('opens Walkie with the person as the target', async () => {
  const app = await renderDirectChat();

  await app.pressControl('Talk to Aiko');

  expect(app.getControl(/Walkie/)).toBeSelected();
});

test('delivers waiting messages to a new key once the user confirms it', async () => {
  const app = await renderKeyChange();

  await app.pressControl("It's the same person");
  await app.waitForText('Delivered');

  expect(await readBodies(app.newAiko, app.rin)).toEqual(['Still there?']);
});

test('keeps waiting messages from a new key that is someone else', async () => {
  const app = await renderKeyChange();

  await app.pressControl("It's someone else");
  await app.advanceTime(5000);

  expect(app.queryByText(/safety number changed/)).toBeNull();
  expect(await readBodies(app.newAiko, app.rin)).toEqual([]);
});
