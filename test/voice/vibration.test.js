import {deliverSos} from '../sos/sosHelpers';
import {createChain} from '../support/createTestNetwork';
import {pressTalk} from './support/voiceHelpers';

test('talk start, talk denial and SOS each have their own vibration', async () => {
  const {network, phones} = await createChain(['A', 'B', 'C']);
  const [speaker, waiter, sender] = phones;
  const getLastPattern = phone => phone.fakes.vibrator.calls.at(-1).join();

  await pressTalk(speaker);
  await network.advanceTime(500);
  const startPattern = getLastPattern(speaker);
  await pressTalk(waiter);
  await network.advanceTime(500);
  const denialPattern = getLastPattern(waiter);
  await deliverSos(network, sender);
  const sosPattern = getLastPattern(waiter);

  expect(new Set([startPattern, denialPattern, sosPattern]).size).toBe(3);
});
