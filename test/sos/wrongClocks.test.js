import {endSos} from '../../src/redux/sosThunks';
import {DAY_MS, MINUTE_MS} from '../../src/utils/time';
import {createChain} from '../support/createTestNetwork';
import {
  deliverSos,
  getAlarmCount,
  getAlert,
  FIRST_POSITION,
  pressSos,
} from './sosHelpers';

const YEAR_MS = 365 * DAY_MS;

let network, sender, receiver;

beforeEach(async () => {
  ({
    network,
    phones: [sender, receiver],
  } = await createChain(['Jonas', 'Rin']));
});

const getAgeMinutes = timeMs =>
  Math.floor((receiver.fakes.clock.getWallClockMs() - timeMs) / MINUTE_MS);

describe('with an SOS and its only fix 5 minutes old', () => {
  const getShownAgesMinutes = () => {
    const {startedAtMs, fix} = getAlert(receiver, sender);
    return [startedAtMs, fix.measuredAtMs].map(getAgeMinutes);
  };

  beforeEach(async () => {
    sender.fakes.location.position = FIRST_POSITION;
    await deliverSos(network, sender);
    Object.assign(sender.fakes.location, {position: null, lastFix: null});
    await network.advanceTime(5 * MINUTE_MS);
  });

  test.each([
    ['back', -YEAR_MS],
    ['ahead', YEAR_MS],
  ])("the ages stay true when the sender's clock is set %s", async (_, ms) => {
    sender.fakes.clock.shiftWallClock(ms);

    await network.advanceTime(2.5 * MINUTE_MS);

    expect(getShownAgesMinutes()).toEqual([7, 7]);
  });

  test("the ages stay true when a reboot resets the sender's clock", async () => {
    sender.kill();
    sender.fakes.clock.shiftWallClock(-YEAR_MS);

    await sender.launch();
    await network.advanceTime(2.5 * MINUTE_MS);

    expect(getShownAgesMinutes()).toEqual([7, 7]);
  });
});

test('an SOS ends although the clock was set back since it began', async () => {
  await deliverSos(network, sender);
  sender.fakes.clock.shiftWallClock(-YEAR_MS);

  await sender.dispatch(endSos());
  await network.advanceTime(1000);

  expect(getAlert(receiver, sender).isActive).toBe(false);
});

test('a new SOS alarms after the stored version was lost and the clock reset', async () => {
  sender.fakes.keyValueStore.isFull = true;
  await deliverSos(network, sender);
  await sender.dispatch(endSos());
  await network.advanceTime(MINUTE_MS);
  sender.fakes.clock.shiftWallClock(-YEAR_MS);
  await sender.restart();
  await network.advanceTime(MINUTE_MS);

  await pressSos(network, sender);
  await network.advanceTime(2000);

  expect(getAlarmCount(receiver)).toBe(2);
});
