import {goOffline, goOnline} from '../../src/redux/connectionThunks';
import {deleteMessage} from '../../src/redux/conversationThunks';
import {getCarriedCount} from '../packetStore/packetStoreHelpers';
import {createChain} from '../support/createTestNetwork';
import {canReach} from '../support/reachability';
import {
  moveOutOfRange,
  readBodies,
  sendTextTo,
  waitForStatus,
} from './messagingHelpers';

const SYNC_MS = 10000;

/** Ben carries a message from Ana for Cy, who is out of range. */
const createCarriedMessage = async () => {
  const {network, phones} = await createChain(['Ana', 'Ben', 'Cy']);
  const [ana, ben, cy] = phones;
  await moveOutOfRange(network, cy);
  const message = await sendTextTo(ana, cy, 'never mind');
  await network.waitUntil(() => getCarriedCount(ben) === 1);
  return {network, ana, ben, cy, message};
};

const moveIntoRange = async (network, phone, other) => {
  const {x, y} = other.fakes.nearby.device;
  phone.moveTo(x, y);
  await network.waitUntil(() => canReach(phone, other));
  await network.advanceTime(SYNC_MS);
};

const cancelMessage = (phone, {conversationId, id}) =>
  phone.dispatch(deleteMessage(conversationId, id));

test.each([
  ['while online', cancelMessage],
  [
    'after a restart',
    async (phone, message) => {
      await phone.restart();
      await cancelMessage(phone, message);
    },
  ],
  [
    'while offline',
    async (phone, message) => {
      await phone.dispatch(goOffline());
      await cancelMessage(phone, message);
      await phone.restart();
      await phone.dispatch(goOnline());
    },
  ],
])('cancelling %s withdraws the carried copy', async (_, runCancellation) => {
  const {network, ana, ben, cy, message} = await createCarriedMessage();

  await runCancellation(ana, message);
  await moveIntoRange(network, ana, ben);
  await moveIntoRange(network, cy, ben);

  expect(await readBodies(cy, ana)).toEqual([]);
  expect(getCarriedCount(ben)).toBe(0);
});

test('a carrier stops carrying a message that was delivered without it', async () => {
  const {network, ana, ben, cy, message} = await createCarriedMessage();
  await ben.dispatch(goOffline());
  await ana.restart();
  await moveIntoRange(network, cy, ana);
  await waitForStatus(network, ana, message, 'delivered');
  await cy.dispatch(goOffline());

  await ben.dispatch(goOnline());
  await moveIntoRange(network, ben, ana);

  expect(getCarriedCount(ben)).toBe(0);
});
