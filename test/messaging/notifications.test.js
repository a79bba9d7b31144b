import {
  deleteConversation,
  retryMessage,
} from '../../src/redux/conversationThunks';
import {updatePeer} from '../../src/redux/peerThunks';
import {setAppLock} from '../../src/redux/settingsThunks';
import {MINUTE_MS} from '../../src/utils/time';
import {createSinglePhone} from '../support/createTestNetwork';
import {
  createNumberedBodies,
  createPair,
  deliverText,
  getConversationId,
  moveOutOfRange,
  sendTextTo,
  showConversation,
} from './messagingHelpers';

const getVisible = phone => [...phone.fakes.notifier.visible.values()];

test('a direct message notifies with a route to its chat', async () => {
  const {network, ana, ben} = await createPair();

  await deliverText(network, ana, ben, 'hello');

  expect(getVisible(ben)).toMatchObject([
    {
      title: 'Ana',
      body: 'hello',
      isSilent: false,
      route: {name: 'DirectChat', params: {peerId: ana.id}},
    },
  ]);
});

test('a group message names the channel and the sender', async () => {
  const {network, ana, ben} = await createPair();

  await deliverText(network, ana, null, 'hello');

  expect(getVisible(ben)).toMatchObject([
    {
      title: 'Channel 5',
      body: 'Ana: hello',
      route: {params: {screen: 'Group'}},
    },
  ]);
});

test('markup and placeholders in a text stay text', async () => {
  const {network, ana, ben} = await createPair();
  const text = '<b>{{name}}</b> & $t(common.back) $&';

  await deliverText(network, ana, null, text);

  expect(getVisible(ben)[0].body).toBe(`Ana: ${text}`);
});

test('the visible chat does not notify', async () => {
  const {network, ana, ben} = await createPair();
  showConversation(ben, ana);

  await sendTextTo(ana, ben, 'hello');
  await network.advanceTime(1000);

  expect(ben.fakes.notifier.calls).toEqual([]);
});

test('a muted sender notifies silently', async () => {
  const {network, ana, ben} = await createPair();
  await ben.dispatch(updatePeer(ana.id, {muted: true}));

  await deliverText(network, ana, ben, 'hello');

  expect(getVisible(ben)).toMatchObject([{isSilent: true}]);
});

test('app lock hides the name and the text', async () => {
  const {network, ana, ben} = await createPair();
  await ben.dispatch(setAppLock(true));

  await deliverText(network, ana, ben, 'hello');

  expect(getVisible(ben)).toMatchObject([
    {title: 'New message', body: 'Unlock Earshot to read it.'},
  ]);
});

test('a burst sounds once and ends with the latest text and the count', async () => {
  const {network, ana, ben} = await createPair();

  for (const body of createNumberedBodies(20)) {
    await sendTextTo(ana, ben, body);
  }
  await network.advanceTime(3000);

  expect(ben.fakes.notifier.calls.filter(call => !call.isSilent)).toHaveLength(
    1,
  );
  expect(getVisible(ben)).toMatchObject([
    {title: 'Ana (20 messages)', body: 'message 19'},
  ]);
});

test.each([
  ['reading the chat', (ben, ana) => showConversation(ben, ana)],
  [
    'deleting the chat',
    (ben, ana) => ben.dispatch(deleteConversation(getConversationId(ben, ana))),
  ],
  ['turning app lock on', ben => ben.dispatch(setAppLock(true))],
])('%s removes the notification', async (_, runAction) => {
  const {network, ana, ben} = await createPair();
  await deliverText(network, ana, ben, 'hello');

  await runAction(ben, ana);
  await network.advanceTime(2000);

  expect(getVisible(ben)).toEqual([]);
});

test('turning app lock on removes a notification from before a restart', async () => {
  const {network, ana, ben} = await createPair();
  await deliverText(network, ana, ben, 'hello');
  await ben.restart();

  await ben.dispatch(setAppLock(true));

  expect(getVisible(ben)).toEqual([]);
});

test('a restart under app lock keeps the notification', async () => {
  const {network, ana, ben} = await createPair();
  await ben.dispatch(setAppLock(true));
  await deliverText(network, ana, ben, 'hello');

  await ben.restart();

  expect(getVisible(ben)).toHaveLength(1);
});

test('turning app lock on removes a drop-out alert', async () => {
  const {network, ana, ben} = await createPair();
  await network.waitUntil(() => ana.runtime.context.peers.getPeer(ben.id));
  await ana.dispatch(updatePeer(ben.id, {isDropOutAlertOn: true}));
  await moveOutOfRange(network, ben);
  await network.waitUntil(() => getVisible(ana).length === 1, 3 * MINUTE_MS);

  await ana.dispatch(setAppLock(true));

  expect(getVisible(ana)).toEqual([]);
});

test('retrying a failed message removes its notification', async () => {
  const {network, phone} = await createSinglePhone();
  const {conversationId, id} = await sendTextTo(phone, null, 'hello');
  await network.advanceTime(15 * MINUTE_MS);
  await network.waitUntil(() => getVisible(phone).length === 1);

  await phone.dispatch(retryMessage(conversationId, id));

  expect(getVisible(phone)).toEqual([]);
});
