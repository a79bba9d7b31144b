import {NativeModules} from 'react-native';
import Sound from 'react-native-sound';
import {createTaskQueue} from '../utils/createTaskQueue';
import {reportUncaughtError} from './reportUncaughtError';

const {EarshotAlarm} = NativeModules;

const ALARM_SOUND_NAME = 'sos_alarm';
const MIN_ALARM_VOLUME = 0.8;
const ENDLESS_LOOP = -1;
const MIXES_WITH_OTHERS = true;

const loadSound = (name, category) =>
  new Promise((resolve, reject) => {
    // The category is global, and applies to the next sound constructed.
    Sound.setCategory(category, MIXES_WITH_OTHERS);
    const sound = new Sound(name, Sound.MAIN_BUNDLE, cause =>
      cause
        ? reject(new Error(`Sound "${name}" did not load`, {cause}))
        : resolve(sound),
    );
  });

const playSound = async name => {
  const sound = await loadSound(name, 'Playback');
  await new Promise(resolve => sound.play(resolve));
  sound.release();
};

/** The `sounds` service. */
export const createSounds = () => {
  const runInOrder = createTaskQueue();
  let alarm = null;

  const startAlarm = async () => {
    // A refused volume change must not prevent the alarm.
    await EarshotAlarm.raiseVolume(MIN_ALARM_VOLUME).catch(reportUncaughtError);
    if (!alarm) {
      alarm = await loadSound(ALARM_SOUND_NAME, 'Alarm');
      alarm.setNumberOfLoops(ENDLESS_LOOP).play();
    }
  };

  const stopAlarm = async () => {
    alarm?.release();
    alarm = null;
    await EarshotAlarm.restoreVolume().catch(reportUncaughtError);
  };

  return {
    playSound,
    startAlarm: () => runInOrder(startAlarm),
    stopAlarm: () => runInOrder(stopAlarm),
  };
};
