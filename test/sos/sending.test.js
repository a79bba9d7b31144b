import {refreshChecks} from '../../src/redux/checksThunks';
import {goOffline} from '../../src/redux/connectionThunks';
import {
  cancelSosCountdown,
  endSos,
  startSosCountdown,
} from '../../src/redux/sosThunks';
import {HOUR_MS, MINUTE_MS} from '../../src/utils/time';
import {RADIOS_OFF} from '../fakes/radio/createFakeNearby';
import {createChain} from '../support/createTestNetwork';
import {
  COUNTDOWN_MS,
  deliverSos,
  getAlarmCount,
  getAlert,
  getOwnSos,
  FIRST_POSITION,
  SECOND_POSITION,
  pressSos,
  recordSosPackets,
  waitForAlert,
} from './sosHelpers';

let network, sender, receiver;

beforeEach(async () => {
  ({
    network,
    phones: [sender, receiver],
  } = await createChain(['Jonas', 'Rin']));
});

describe('the countdown', () => {
  test('sends nothing before 3 s have passed', async () => {
    await sender.dispatch(startSosCountdown());
    await network.advanceTime(COUNTDOWN_MS - 1);

    expect(getOwnSos(sender)).toBeNull();
  });

  test('sends nothing once cancelled', async () => {
    await sender.dispatch(startSosCountdown());
    await network.advanceTime(COUNTDOWN_MS - 1);

    sender.dispatch(cancelSosCountdown());
    await network.advanceTime(MINUTE_MS);

    expect(getAlarmCount(receiver)).toBe(0);
  });

  test('stops GPS once cancelled', async () => {
    await sender.dispatch(startSosCountdown());

    sender.dispatch(cancelSosCountdown());

    expect(sender.fakes.location.watchers.size).toBe(0);
  });

  test('is not delayed by a second press', async () => {
    await sender.dispatch(startSosCountdown());
    await network.advanceTime(2000);

    await sender.dispatch(startSosCountdown());
    await network.advanceTime(1000);

    expect(getOwnSos(sender)).not.toBeNull();
  });

  test('finishes after the screen went off', async () => {
    await sender.dispatch(startSosCountdown());

    sender.fakes.system.setForeground(false);
    await network.advanceTime(COUNTDOWN_MS + 1000);

    expect(getAlarmCount(receiver)).toBe(1);
  });
});

describe('the location', () => {
  test('is not waited for', async () => {
    await deliverSos(network, sender);

    expect(getAlert(receiver, sender)).toMatchObject({
      isActive: true,
      fix: null,
    });
  });

  test('is the last fix with its age until GPS answers', async () => {
    const measuredAtMs = sender.fakes.clock.getWallClockMs() - HOUR_MS;
    sender.fakes.location.lastFix = {...FIRST_POSITION, measuredAtMs};

    await deliverSos(network, sender);

    const {fix} = getAlert(receiver, sender);
    expect(fix).toMatchObject(FIRST_POSITION);
    expect(Math.abs(fix.measuredAtMs - measuredAtMs)).toBeLessThan(1000);
  });

  test('follows as soon as a fix arrives', async () => {
    await deliverSos(network, sender);

    sender.fakes.location.position = FIRST_POSITION;
    await network.advanceTime(3000);

    expect(getAlert(receiver, sender).fix).toMatchObject(FIRST_POSITION);
  });

  test('is updated within a minute with the screen off', async () => {
    sender.fakes.location.position = FIRST_POSITION;
    await deliverSos(network, sender);
    sender.fakes.system.setForeground(false);

    sender.fakes.location.position = SECOND_POSITION;
    await network.advanceTime(MINUTE_MS);

    expect(getAlert(receiver, sender).fix).toMatchObject(SECOND_POSITION);
  });

  test('costs one packet a minute', async () => {
    sender.fakes.location.position = FIRST_POSITION;
    await deliverSos(network, sender);
    const packets = recordSosPackets(receiver);

    await network.advanceTime(5 * MINUTE_MS);

    expect(packets).toHaveLength(5);
  });

  test('follows once the permission is granted', async () => {
    const {permissions, location} = sender.fakes;
    permissions.statuses.location = 'denied';
    location.position = FIRST_POSITION;
    await sender.dispatch(refreshChecks());
    await deliverSos(network, sender);

    permissions.statuses.location = 'granted';
    await sender.dispatch(refreshChecks());
    await network.advanceTime(3000);

    expect(getAlert(receiver, sender).fix).toMatchObject(FIRST_POSITION);
  });

  test('is left out once the permission was withdrawn', async () => {
    const {permissions, location} = sender.fakes;
    location.position = FIRST_POSITION;
    await deliverSos(network, sender);
    await sender.dispatch(endSos());
    permissions.statuses.location = 'denied';
    await sender.dispatch(refreshChecks());

    await deliverSos(network, sender);

    expect(getAlert(receiver, sender)).toMatchObject({
      isActive: true,
      fix: null,
    });
  });

  test('is declared to the foreground service only during the SOS', async () => {
    await deliverSos(network, sender);
    expect(sender.fakes.notifier.ongoing.usesLocation).toBe(true);

    await sender.dispatch(endSos());
    await network.advanceTime(0);
    expect(sender.fakes.notifier.ongoing.usesLocation).toBe(false);
  });

  test('pauses GPS after an accurate fix', async () => {
    sender.fakes.location.position = FIRST_POSITION;

    await deliverSos(network, sender);

    expect(sender.fakes.location.watchers.size).toBe(0);
  });

  test('stops GPS when the SOS ends', async () => {
    await deliverSos(network, sender);

    await sender.dispatch(endSos());
    await network.advanceTime(MINUTE_MS);

    expect(sender.fakes.location.watchers.size).toBe(0);
  });
});

describe('while offline', () => {
  beforeEach(() => sender.dispatch(goOffline()));

  test('goes online first', async () => {
    await pressSos(network, sender);
    await waitForAlert(network, receiver, sender);

    expect(getAlarmCount(receiver)).toBe(1);
  });

  test('stays active and names what keeps the phone offline', async () => {
    sender.fakes.nearby.setRadioState(RADIOS_OFF);

    await pressSos(network, sender);

    expect(getOwnSos(sender)).not.toBeNull();
    expect(sender.getState().connection.errorCode).toBe('RADIOS_OFF');
  });

  test('goes out by itself when a radio comes on', async () => {
    sender.fakes.nearby.setRadioState(RADIOS_OFF);
    await pressSos(network, sender);

    sender.fakes.nearby.setRadioState({isBluetoothOn: true});
    await waitForAlert(network, receiver, sender);

    expect(getAlarmCount(receiver)).toBe(1);
  });
});
