import {
  selectGroupConversationId,
  selectConversation,
  selectDirectConversations,
} from '../../../src/redux/conversationsSlice';
import {renderNewPhone} from '../shell/renderPhone';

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
