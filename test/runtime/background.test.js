import {MINUTE_MS} from '../../src/utils/time';
import {
  createThreePhoneChain,
  deliverText,
  readBodies,
} from '../messaging/messagingHelpers';

const createBackgroundRelay = async () => {
  const chain = await createThreePhoneChain();
  chain.eve.fakes.system.setForeground(false);
  await chain.network.advanceTime(15 * MINUTE_MS);
  return chain;
};

test('a phone in the background keeps its foreground service', async () => {
  const {eve} = await createBackgroundRelay();

  expect(eve.fakes.notifier.ongoing).toMatchObject({body: '2 nearby'});
});

test('a phone in the background receives messages', async () => {
  const {network, ana, eve} = await createBackgroundRelay();

  await deliverText(network, ana, eve, 'Still there?');

  expect(await readBodies(eve, ana)).toEqual(['Still there?']);
});

test('a phone in the background relays for others', async () => {
  const {network, ana, cy} = await createBackgroundRelay();

  await deliverText(network, ana, cy, 'Still there?');

  expect(await readBodies(cy, ana)).toEqual(['Still there?']);
});
