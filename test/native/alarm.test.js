import {createNativeError} from '../fakes/createNativeError';
import {startServices} from './support/installAndroid';

const PATTERN_MS = [0, 600, 400];

describe('sounds', () => {
  test('loops the alarm on the alarm stream', async () => {
    const {sounds, native} = await startServices();

    await sounds.startAlarm();

    const [name, key] = native.RNSound.prepare.mock.lastCall;
    expect(name).toBe('sos_alarm');
    expect(native.RNSound.setCategory).toHaveBeenCalledWith('Alarm', true);
    expect(native.RNSound.setLooping).toHaveBeenCalledWith(key, true);
  });

  test('plays the alarm when Android refuses to raise the volume', async () => {
    const {sounds, native} = await startServices();
    native.EarshotAlarm.raiseVolume.mockRejectedValue(
      createNativeError('VOLUME_LOCKED'),
    );

    await sounds.startAlarm();

    expect(native.RNSound.play).toHaveBeenCalledTimes(1);
  });

  test('plays one alarm when it is started twice', async () => {
    const {sounds, native} = await startServices();

    await Promise.all([sounds.startAlarm(), sounds.startAlarm()]);

    expect(native.RNSound.play).toHaveBeenCalledTimes(1);
  });

  test('stops an alarm that is still loading', async () => {
    const {sounds, native} = await startServices();

    await Promise.all([sounds.startAlarm(), sounds.stopAlarm()]);

    expect(native.RNSound.release).toHaveBeenCalledTimes(1);
    expect(native.EarshotAlarm.restoreVolume).toHaveBeenCalledTimes(1);
  });

  test('keeps a beep off the alarm stream after an alarm', async () => {
    const {sounds, native} = await startServices();
    await sounds.startAlarm();
    native.RNSound.play.mockImplementation((key, onEnd) => onEnd(true));

    await sounds.playSound('roger_classic');

    expect(native.RNSound.setCategory.mock.lastCall).toEqual([
      'Playback',
      true,
    ]);
  });

  test('rejects a sound that does not exist', async () => {
    const {sounds, native} = await startServices();
    native.RNSound.prepare.mockImplementation((name, key, options, onLoad) =>
      onLoad({code: -1, message: 'resource not found'}, null),
    );

    await expect(sounds.playSound('missing')).rejects.toThrow('"missing"');
  });
});

describe('vibrator', () => {
  test('restarts an alarm after each cycle, until it is cancelled', async () => {
    const {vibrator, native, advanceTime} = await startServices();

    vibrator.vibrate(PATTERN_MS, {isAlarm: true});
    await advanceTime(2500);
    vibrator.cancel();
    await advanceTime(5000);

    expect(native.EarshotAlarm.vibrate).toHaveBeenCalledTimes(3);
  });

  test('ignores a short cue during an alarm', async () => {
    const {vibrator, native} = await startServices();
    vibrator.vibrate(PATTERN_MS, {isAlarm: true});

    vibrator.vibrate([0, 30]);

    expect(native.EarshotAlarm.vibrate.mock.calls).toEqual([
      [PATTERN_MS, true],
    ]);
  });
});
