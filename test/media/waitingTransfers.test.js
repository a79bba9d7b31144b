import {selectWaitingMessages} from '../../src/redux/conversationsSlice';
import {canReach, OUT_OF_RANGE_M} from '../support/reachability';
import {
  createDataFile,
  createPremiumChain,
  sendFile,
} from './support/transferHelpers';

const getWaitingStatuses = phone =>
  selectWaitingMessages(phone.getState()).map(({status}) => status);

const interruptTransfer = async () => {
  const {network, phones} = await createPremiumChain(['A', 'B']);
  const [sender, recipient] = phones;
  await sendFile(sender, recipient, createDataFile(500000));
  await network.advanceTime(2000);
  recipient.moveTo(OUT_OF_RANGE_M, 0);
  await network.waitUntil(() => !canReach(sender, recipient));
  await network.advanceTime(2000);
  return {network, sender, recipient};
};

test('shows an unfinished file as queued once its recipient has left', async () => {
  const {sender} = await interruptTransfer();

  expect(getWaitingStatuses(sender)).toEqual(['queued']);
});

test('shows it as sent again when the recipient returns', async () => {
  const {network, sender, recipient} = await interruptTransfer();

  recipient.moveTo(40, 0);
  await network.waitUntil(() => canReach(sender, recipient));
  await network.advanceTime(500);

  expect(getWaitingStatuses(sender)).toEqual(['sent']);
});

test('takes it out of the outbox when it is complete', async () => {
  const {network, sender, recipient} = await interruptTransfer();

  recipient.moveTo(40, 0);
  await network.advanceTime(60000);

  expect(getWaitingStatuses(sender)).toEqual([]);
});
