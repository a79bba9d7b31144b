import {
  selectGroupConversationId,
  selectConversation,
  selectDirectConversations,
} from '../../../src/redux/conversationsSlice';
import {sendText} from '../../../src/redux/conversationThunks';
import {sendMediaFile} from '../../../src/redux/mediaThunks';
import {DAY_MS} from '../../../src/utils/time';
import {createChain} from '../../support/createTestNetwork';
import {renderPhones} from '../../support/renderPhones';
import {renderNewPhone} from '../shell/renderPhone';

const FILE_NAME = 'trail-map.pdf';

const sendTextAndFile = async phone => {
  const conversationId = selectGroupConversationId(phone.getState());
  const path = `${phone.fakes.files.cacheDirectory}/${FILE_NAME}`;
  await phone.fakes.files.appendBytes(path, new Uint8Array(3000).fill(7));
  await phone.dispatch(sendText({conversationId, text: 'Meet at the hut'}));
  await phone.dispatch(
    sendMediaFile({
      conversationId,
      kind: 'file',
      path,
      media: {name: FILE_NAME, mimeType: 'application/pdf'},
    }),
  );
};

test('acceptance 1: a first launch as Rin ends on Home, offline on channel 1 with no messages', async () => {
  const app = await renderNewPhone();

  await app.typeText('Your name', 'Rin');
  await app.pressControl('Teal');
  await app.pressControl('Continue');
  await app.pressControl('Allow');

  const state = app.phone.getState();
  expect(app.getByText('Channel 1')).toBeOnTheScreen();
  expect(app.getByText('Offline')).toBeOnTheScreen();
  expect(app.getByRole('switch', {name: 'Online'})).not.toBeChecked();
  expect(state.profile).toMatchObject({name: 'Rin', color: 4});
  expect(selectDirectConversations(state)).toEqual([]);
  expect(
    selectConversation(state, selectGroupConversationId(state))?.lastMessage,
  ).toBeFalsy();
});

test('acceptance 12: with auto-delete at 1 day, a 2-day-old message and its media are gone after a relaunch', async () => {
  const {network, phones} = await createChain([
    'Rin',
    {name: 'Aiko', premium: true},
  ]);
  const [rin, aiko] = phones;
  await sendTextAndFile(aiko);
  await network.advanceTime(10000);
  rin.fakes.clock.shiftWallClock(2 * DAY_MS);
  const {
    screens: [app],
    advanceTime,
  } = await renderPhones({network, phones: [rin]});
  expect(app.getByText('Meet at the hut')).toBeOnTheScreen();
  expect(app.getByText(FILE_NAME)).toBeOnTheScreen();
  expect(rin.fakes.files.contents.size).toBeGreaterThan(0);

  await app.pressControl('Settings');
  await app.pressControl(/Auto-delete/);
  await app.pressControl('1 day');
  await app.pressControl('Turn on auto-delete');
  await app.restartPhone();
  await app.waitForText('1 nearby');
  await advanceTime(10000);

  expect(app.queryByText('Meet at the hut')).toBeNull();
  expect(app.queryByText(FILE_NAME)).toBeNull();
  expect([...rin.fakes.files.contents.keys()]).toEqual([]);
});
