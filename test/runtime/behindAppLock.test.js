import {updateSettings} from '../../src/redux/settingsThunks';
import {
  createThreePhoneChain,
  deliverText,
  getStatus,
  readBodies,
  showConversation,
} from '../messaging/messagingHelpers';
import {canReach} from '../support/reachability';

/** Returns a chain whose relay, Eve, was relaunched and is still locked. */
const createLockedRelay = async () => {
  const chain = await createThreePhoneChain();
  const {network, ana, eve, cy} = chain;
  await eve.dispatch(updateSettings({lock: true}));
  await eve.restart();
  await network.waitUntil(() => canReach(eve, ana) && canReach(eve, cy));
  return chain;
};

test('a locked phone relays for others', async () => {
  const {network, ana, eve, cy} = await createLockedRelay();

  await deliverText(network, ana, cy, 'At the hut');

  expect(eve.getState().app.isLocked).toBe(true);
  expect(await readBodies(cy, ana)).toEqual(['At the hut']);
});

test('a chat under the lock receives a message without reading it', async () => {
  const {network, ana, eve} = await createLockedRelay();
  showConversation(eve, ana);

  const message = await deliverText(network, ana, eve, 'At the hut');
  await network.advanceTime(5000);

  expect(await getStatus(ana, message)).toBe('delivered');
});
