import {DROP_OUT_DELAY_MS} from '../../src/messaging/watchDropOuts';
import {goOffline} from '../../src/redux/connectionThunks';
import {updatePeer} from '../../src/redux/peerThunks';
import {setAppLock} from '../../src/redux/settingsThunks';
import {MINUTE_MS} from '../../src/utils/time';
import {createChain} from '../support/createTestNetwork';
import {canReach} from '../support/reachability';
import {moveOutOfRange} from './messagingHelpers';

const getAlerts = phone =>
  phone.fakes.notifier.calls.filter(call => call.id?.startsWith('dropOut'));

const loseWatchedPeer = async () => {
  const {network, phones} = await createChain(['Ana', 'Ben', 'Cy']);
  const [ana, , cy] = phones;
  await ana.dispatch(updatePeer(cy.id, {isDropOutAlertOn: true}));
  const measuredAtMs = ana.fakes.clock.getWallClockMs();
  ana.runtime.context.peers.recordLocation(cy.id, {
    lat: 46.5,
    lon: 8,
    measuredAtMs,
  });
  await moveOutOfRange(network, cy);
  return {network, ana, cy};
};

test("uses the kind of notification that the phone's lock screen hides", async () => {
  const {network, ana} = await loseWatchedPeer();

  await network.advanceTime(DROP_OUT_DELAY_MS);

  expect(getAlerts(ana)).toMatchObject([{kind: 'message'}]);
});

test('says after two minutes when and where the person was last seen', async () => {
  const {network, ana} = await loseWatchedPeer();
  await network.advanceTime(DROP_OUT_DELAY_MS - 1000);
  expect(getAlerts(ana)).toEqual([]);

  await network.advanceTime(1000);

  expect(getAlerts(ana)).toMatchObject([
    {
      title: 'Cy is out of range',
      body: expect.stringMatching(
        /^Last seen at \d+:\d\d\s[AP]M, near Ben\.\nLast shared location: 46\.50000, 8\.00000 \(2 min ago\)\.$/,
      ),
    },
  ]);
});

test('comes once per absence, also across restarts', async () => {
  const {network, ana} = await loseWatchedPeer();

  await ana.restart();
  await network.advanceTime(3 * MINUTE_MS);
  await ana.restart();
  await network.advanceTime(3 * MINUTE_MS);

  expect(getAlerts(ana)).toHaveLength(1);
});

test('does not come if the person returns in time', async () => {
  const {network, ana, cy} = await loseWatchedPeer();

  cy.moveTo(80, 0);
  await network.advanceTime(3 * MINUTE_MS);

  expect(getAlerts(ana)).toEqual([]);
});

test('does not come while the user is offline', async () => {
  const {network, ana} = await loseWatchedPeer();

  await ana.dispatch(goOffline());
  await network.advanceTime(3 * MINUTE_MS);

  expect(getAlerts(ana)).toEqual([]);
});

test('is withdrawn when the person returns', async () => {
  const {network, ana, cy} = await loseWatchedPeer();
  await network.advanceTime(DROP_OUT_DELAY_MS);

  cy.moveTo(80, 0);
  await network.waitUntil(() => canReach(ana, cy));

  expect(ana.fakes.notifier.visible.size).toBe(0);
});

test('hides the name and the location under app lock', async () => {
  const {network, ana} = await loseWatchedPeer();
  await ana.dispatch(setAppLock(true));

  await network.advanceTime(DROP_OUT_DELAY_MS);

  expect(getAlerts(ana)).toMatchObject([
    {title: 'Someone is out of range', body: 'Unlock Earshot to see who.'},
  ]);
});
