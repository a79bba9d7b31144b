import {MINUTE_MS} from '../../src/utils/time';
import {
  createTrio,
  deliverText,
  readBodies,
} from '../messaging/messagingHelpers';

const createBackgroundTrio = async () => {
  const trio = await createTrio();
  trio.eve.fakes.system.setForeground(false);
  await trio.network.advanceTime(15 * MINUTE_MS);
  return trio;
};

test('a phone in the background keeps its foreground service', async () => {
  const {eve} = await createBackgroundTrio();

  expect(eve.fakes.notifier.ongoing).toMatchObject({body: '2 nearby'});
});

test('a phone in the background receives messages', async () => {
  const {network, ana, eve} = await createBackgroundTrio();

  await deliverText(network, ana, eve, 'Still there?');

  expect(await readBodies(eve, ana)).toEqual(['Still there?']);
});

test('a phone in the background relays for others', async () => {
  const {network, ana, cy} = await createBackgroundTrio();

  await deliverText(network, ana, cy, 'Still there?');

  expect(await readBodies(cy, ana)).toEqual(['Still there?']);
});
