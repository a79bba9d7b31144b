import {updatePeer} from '../../src/redux/peerThunks';
import {updateSettings} from '../../src/redux/settingsThunks';
import {
  dismissAlerts,
  endSos,
  silenceAlarm,
  testAlarm,
} from '../../src/redux/sosThunks';
import {startTalking} from '../../src/redux/voiceThunks';
import {ALARM_TIMEOUT_MS} from '../../src/sos/createAlarm';
import {MINUTE_MS} from '../../src/utils/time';
import {createNativeError} from '../fakes/createNativeError';
import {createChain} from '../support/createTestNetwork';
import {
  deliverSos,
  getAlarmCount,
  getAlarmState,
  getAlert,
  getNotificationTitles,
  FIRST_POSITION,
  RINGING,
  SILENT,
} from './sosHelpers';

let network, sender, receiver, other;

beforeEach(async () => {
  ({
    network,
    phones: [sender, receiver, other],
  } = await createChain(['Jonas', 'Rin', 'Aiko']));
});

describe('the alarm', () => {
  test.each([
    ['the screen is off', () => receiver.fakes.system.setForeground(false)],
    [
      'the sender is muted',
      () => receiver.dispatch(updatePeer(sender.id, {muted: true})),
    ],
    [
      'live voice is silenced',
      () => receiver.dispatch(updateSettings({isVoiceSilenced: true})),
    ],
    [
      'notifications fail',
      () => {
        receiver.fakes.notifier.show = () =>
          Promise.reject(createNativeError('DENIED'));
      },
    ],
  ])('rings when %s', async (title, prepareReceiver) => {
    await prepareReceiver();

    await deliverSos(network, sender);

    expect(getAlarmState(receiver)).toEqual(RINGING);
  });

  test('posts a full-screen notification with the name', async () => {
    await deliverSos(network, sender);

    expect(receiver.fakes.notifier.calls).toMatchObject([
      {kind: 'sos', title: 'Jonas needs help'},
    ]);
  });

  test('retries a sound that failed to start', async () => {
    const {sounds} = receiver.fakes;
    const {startAlarm} = sounds;
    sounds.startAlarm = () => Promise.reject(createNativeError('BUSY'));
    await deliverSos(network, sender);

    sounds.startAlarm = startAlarm;
    await network.advanceTime(3000);

    expect(getAlarmState(receiver)).toEqual(RINGING);
  });

  test('stays silent through location updates once silenced', async () => {
    await deliverSos(network, sender);
    receiver.dispatch(silenceAlarm());

    sender.fakes.location.position = FIRST_POSITION;
    await network.advanceTime(2 * MINUTE_MS);

    expect(getAlert(receiver, sender).fix).toMatchObject(FIRST_POSITION);
    expect(getAlarmState(receiver)).toEqual(SILENT);
  });

  test('rings again for a new SOS from the same person', async () => {
    await deliverSos(network, sender);
    await receiver.dispatch(dismissAlerts([sender.id]));
    await sender.dispatch(endSos());

    await deliverSos(network, sender);

    expect(getAlarmState(receiver)).toEqual(RINGING);
  });

  test('resumes after a restart if nobody has seen it', async () => {
    await deliverSos(network, sender);

    await receiver.restart();

    expect(getAlarmState(receiver)).toEqual(RINGING);
    expect(receiver.getState().sos.openSenderId).toBe(sender.id);
  });

  test('does not ring again after a restart once silenced', async () => {
    await deliverSos(network, sender);
    receiver.dispatch(silenceAlarm());
    await network.advanceTime(0);

    await receiver.restart();
    await network.advanceTime(2 * MINUTE_MS);

    expect(getAlarmCount(receiver)).toBe(1);
  });

  test('times out on an unattended phone, and leaves the notification', async () => {
    await deliverSos(network, sender);

    await network.advanceTime(ALARM_TIMEOUT_MS);

    expect(getAlarmState(receiver)).toEqual(SILENT);
    expect(getNotificationTitles(receiver)).toEqual(['Jonas needs help']);
  });

  test('gives way to "is safe" when the sender ends the SOS', async () => {
    await deliverSos(network, sender);

    await sender.dispatch(endSos());
    await network.advanceTime(1000);

    expect(getAlarmState(receiver)).toEqual(SILENT);
    expect(getNotificationTitles(receiver)).toEqual(['Jonas is safe']);
  });

  test('withdraws "is safe" when that person sends a new SOS', async () => {
    await deliverSos(network, sender);
    await sender.dispatch(endSos());

    await deliverSos(network, sender);

    expect(getNotificationTitles(receiver)).toEqual(['Jonas needs help']);
  });

  test('is not cut short by an alarm test that was running', async () => {
    sender.runtime.context.sos.sendSos();
    receiver.dispatch(testAlarm());

    await network.advanceTime(10000);

    expect(getAlarmState(receiver)).toEqual(RINGING);
  });

  test("keeps vibrating through this phone's own countdown", async () => {
    await deliverSos(network, sender);

    await deliverSos(network, receiver);

    expect(getAlarmState(receiver)).toEqual(RINGING);
  });
});

describe('live voice', () => {
  const getPlayedCount = () => receiver.fakes.player.getPlayedFrames().length;

  test('stops playing while the alarm rings', async () => {
    await sender.dispatch(startTalking());
    await deliverSos(network, sender);
    const playedCount = getPlayedCount();

    await network.advanceTime(1000);

    expect(playedCount).toBeGreaterThan(0);
    expect(getPlayedCount()).toBe(playedCount);
  });

  test('plays again once the alarm is silenced', async () => {
    await sender.dispatch(startTalking());
    await deliverSos(network, sender);
    const playedCount = getPlayedCount();

    receiver.dispatch(silenceAlarm());
    await network.advanceTime(1000);

    expect(getPlayedCount()).toBeGreaterThan(playedCount);
  });

  test('ends on a talking phone without stopping its vibration', async () => {
    await other.dispatch(startTalking());

    await deliverSos(network, sender);

    expect(other.fakes.microphone.isOpen).toBe(false);
    expect(getAlarmState(other)).toEqual(RINGING);
  });
});
