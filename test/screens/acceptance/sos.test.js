import {updatePeer} from '../../../src/redux/peerThunks';
import {
  COUNTDOWN_MS,
  FIRST_POSITION,
  SECOND_POSITION,
} from '../../sos/sosHelpers';
import {createChain} from '../../support/createTestNetwork';
import {renderPhones} from '../../support/renderPhones';
import {getArrowDeg} from '../sos/getArrowDeg';

test('acceptance 8: SOS from a muted peer opens the alarm with sound, distance and arrow', async () => {
  const {
    screens: [a, b],
    advanceTime,
  } = await renderPhones(await createChain(['A', 'B']));
  a.phone.fakes.location.position = SECOND_POSITION;
  b.phone.fakes.location.position = FIRST_POSITION;
  await a.dispatch(updatePeer(b.phone.id, {muted: true}));

  await b.pressControl('SOS');
  await advanceTime(COUNTDOWN_MS);
  await a.waitForText('860 m');

  expect(a.getByRole('heading', {name: 'B needs help'})).toBeOnTheScreen();
  expect(a.phone.fakes.sounds.isAlarmOn).toBe(true);
  expect(getArrowDeg(a)).toBe(315);
});
