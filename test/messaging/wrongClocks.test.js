import {openConversation} from '../../src/redux/conversationThunks';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../src/utils/time';
import {canReach} from '../support/reachability';
import {
  addLocalTexts,
  createNumberedBodies,
  getConversationId,
  showConversation,
  createPair,
  createSeparatedPair,
  deliverText,
  readAllMessages,
  readBodies,
  sendTextTo,
  waitForStatus,
} from './messagingHelpers';

const setClockTo1970 = ({fakes: {clock}}) =>
  clock.shiftWallClock(-clock.getWallClockMs());

test.each([-HOUR_MS, HOUR_MS, 9999 * DAY_MS])(
  'a reply follows its question on both phones with a clock off by %i ms',
  async offsetMs => {
    const {network, ana, ben} = await createPair();
    ben.fakes.clock.shiftWallClock(offsetMs);

    await deliverText(network, ana, ben, 'one');
    await deliverText(network, ben, ana, 'two');
    await deliverText(network, ana, ben, 'three');

    expect(await readBodies(ana, ben)).toEqual(['one', 'two', 'three']);
    expect(await readBodies(ben, ana)).toEqual(['one', 'two', 'three']);
  },
);

test('a message from 1970 shows its receipt time', async () => {
  const {network, ana, ben} = await createPair();
  setClockTo1970(ana);

  await deliverText(network, ana, ben, 'hello');

  const [{createdAt, receivedAt}] = await readAllMessages(ben, ana);
  expect(createdAt).toBe(receivedAt);
});

test('a delayed message from a wrong clock shows when it was really written', async () => {
  const {network, ana, ben} = await createSeparatedPair();
  setClockTo1970(ana);
  const expectedCreatedAt = ben.fakes.clock.getWallClockMs();
  const message = await sendTextTo(ana, ben, 'hello');
  await network.advanceTime(10 * MINUTE_MS);

  ben.moveTo(40, 0);
  await waitForStatus(network, ana, message, 'delivered');

  const [{createdAt}] = await readAllMessages(ben, ana);
  expect(Math.abs(createdAt - expectedCreatedAt)).toBeLessThan(1000);
});

test("a joining phone's first message from 1970 is not buried under the history", async () => {
  const {network, ana, ben} = await createPair();
  await deliverText(network, ana, null, 'earlier');
  await network.advanceTime(16 * MINUTE_MS);
  const cy = await network.addPhone({name: 'Cy', x: 80});
  setClockTo1970(cy);
  await network.waitUntil(() => canReach(cy, ben));
  await network.advanceTime(1000);

  await deliverText(network, cy, null, 'help');

  expect(await readBodies(ben)).toEqual(['earlier', 'help']);
});

test('a late message is inserted where it was written', async () => {
  const {network, ana, ben} = await createSeparatedPair();
  const message = await sendTextTo(ben, ana, 'first');
  await network.advanceTime(5 * MINUTE_MS);
  await sendTextTo(ana, ben, 'second');

  ben.moveTo(40, 0);
  await waitForStatus(network, ben, message, 'delivered');

  expect(await readBodies(ana, ben)).toEqual(['first', 'second']);
});

test('a late message that sorts out of sight is pointed out', async () => {
  const {network, ana, ben} = await createSeparatedPair();
  const message = await sendTextTo(ben, null, 'help');
  await network.advanceTime(MINUTE_MS);
  await addLocalTexts(ana, null, createNumberedBodies(20));
  await ana.dispatch(openConversation(getConversationId(ana)));
  showConversation(ana);

  ben.moveTo(40, 0);
  await waitForStatus(network, ben, message, 'delivered');

  expect(ana.getState().app.notice).toMatchObject({
    key: 'messages.late',
    values: {name: 'Ben', text: 'help'},
  });
});

test('a new location replaces the last one after the own clock was set back', async () => {
  const {ana, ben} = await createPair();
  const {peers} = ana.runtime.context;
  const recordLatitude = lat =>
    peers.recordLocation(ben.id, {
      lat,
      lon: 8,
      measuredAtMs: ana.fakes.clock.getWallClockMs(),
    });
  recordLatitude(46);

  ana.fakes.clock.shiftWallClock(-HOUR_MS);
  recordLatitude(47);

  expect(peers.getPeer(ben.id).lastLocation.lat).toBe(47);
});

test('a message written in 1970 and sent after a correction shows its receipt time', async () => {
  const {network, ana, ben} = await createSeparatedPair();
  setClockTo1970(ana);
  const message = await sendTextTo(ana, ben, 'hello');
  ana.fakes.clock.shiftWallClock(ben.fakes.clock.getWallClockMs());

  ben.moveTo(40, 0);
  await waitForStatus(network, ana, message, 'delivered');

  const [{createdAt, receivedAt}] = await readAllMessages(ben, ana);
  expect(createdAt).toBe(receivedAt);
});
