import {
  cancelSosCountdown,
  silenceAlarm,
  startSosCountdown,
} from '../../src/redux/sosThunks';
import {HOUR_MS, MINUTE_MS} from '../../src/utils/time';
import {createChain} from '../support/createTestNetwork';
import {
  deliverSos,
  getAlarmCount,
  getAlarmState,
  getOwnSos,
  RINGING,
} from './sosHelpers';

let network, sender, receiver;

beforeEach(async () => {
  ({
    network,
    phones: [sender, receiver],
  } = await createChain(['Jonas', 'Rin']));
});

const throwError = () => {
  throw new Error('Injected failure');
};

describe('a countdown', () => {
  beforeEach(async () => {
    await sender.dispatch(startSosCountdown());
    await network.advanceTime(1000);
  });

  test('starts from 3 s when pressed again after a cancel', async () => {
    sender.dispatch(cancelSosCountdown());

    await sender.dispatch(startSosCountdown());
    await network.advanceTime(2900);

    expect(sender.getState().sos).toMatchObject({secondsLeft: 1, own: null});
  });

  test('starts again after a restart, and sends', async () => {
    await sender.restart();
    await network.advanceTime(MINUTE_MS);

    expect(getAlarmCount(receiver)).toBe(1);
  });

  test('stays cancelled after a restart', async () => {
    sender.dispatch(cancelSosCountdown());
    await network.advanceTime(0);

    await sender.restart();
    await network.advanceTime(MINUTE_MS);

    expect(getOwnSos(sender)).toBeNull();
  });

  test('does not start again an hour later', async () => {
    sender.kill();
    sender.fakes.clock.shiftWallClock(HOUR_MS);

    await sender.launch();
    await network.advanceTime(MINUTE_MS);

    expect(getOwnSos(sender)).toBeNull();
  });

  test('declares location to the foreground service before the screen can go off', () => {
    expect(sender.fakes.notifier.ongoing.usesLocation).toBe(true);
  });
});

describe("the user's own SOS", () => {
  beforeEach(() => deliverSos(network, receiver));

  test('shows in front of an alert that was left open', async () => {
    sender.dispatch(silenceAlarm());

    await deliverSos(network, sender);

    expect(sender.getState().sos.openSenderId).toBeNull();
  });

  test('stays behind an alert that nobody has seen', async () => {
    await deliverSos(network, sender);

    expect(sender.getState().sos.openSenderId).toBe(receiver.id);
  });
});

describe('when a listener throws', () => {
  test('the alarm rings although voice cannot be suspended', async () => {
    receiver.runtime.context.voice.setSuspended = throwError;

    await deliverSos(network, sender);

    expect(getAlarmState(receiver)).toEqual(RINGING);
  });

  test('the alarm rings although every dispatch fails', async () => {
    receiver.runtime.store.subscribe(
      () => receiver.getState().sos.alerts.length > 0 && throwError(),
    );

    await deliverSos(network, sender);

    expect(getAlarmState(receiver)).toEqual(RINGING);
  });

  test('the SOS is sent although showing it fails', async () => {
    const unsubscribe = sender.runtime.store.subscribe(() => {
      if (getOwnSos(sender)) {
        unsubscribe();
        throwError();
      }
    });

    await deliverSos(network, sender);

    expect(getAlarmCount(receiver)).toBe(1);
  });
});
