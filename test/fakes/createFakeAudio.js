import {createNanoEvents} from 'nanoevents';

import {createFakeMicrophone} from './audio/createFakeMicrophone';
import {createFakeOpus} from './audio/createFakeOpus';
import {createFakePlayer} from './audio/createFakePlayer';

const createFakeSounds = () => {
  const sounds = {
    playedNames: [],
    isAlarmOn: false,
    alarmStartCount: 0,
    playSound: async name => {
      sounds.playedNames.push(name);
    },
    startAlarm: async () => {
      sounds.isAlarmOn = true;
      sounds.alarmStartCount += 1;
    },
    stopAlarm: async () => {
      sounds.isAlarmOn = false;
    },
    handleProcessDeath: () => {
      sounds.isAlarmOn = false;
    },
  };
  return sounds;
};

const createFakeVibrator = () => {
  const vibrator = {
    calls: [],
    isAlarmOn: false,
    vibrate: (patternMs, {isAlarm = false} = {}) => {
      vibrator.calls.push(patternMs);
      vibrator.isAlarmOn ||= isAlarm;
    },
    cancel: () => {
      vibrator.isAlarmOn = false;
    },
    handleProcessDeath: () => vibrator.cancel(),
  };
  return vibrator;
};

const createFakeTalkButtons = () => {
  const events = createNanoEvents();
  const talkButtons = {
    isEnabled: false,
    on: events.on.bind(events),
    setEnabled: isEnabled => {
      talkButtons.isEnabled = isEnabled;
    },
    emitButton: action => {
      if (talkButtons.isEnabled) {
        events.emit('button', {action});
      }
    },
    handleProcessDeath: () => talkButtons.setEnabled(false),
  };
  return talkButtons;
};

/** The audio services of one phone, on the scheduler's time. */
export const createFakeAudio = ({scheduler, permissions}) => {
  const microphone = createFakeMicrophone({scheduler, permissions});
  return {
    microphone,
    opus: createFakeOpus(microphone),
    player: createFakePlayer(scheduler),
    sounds: createFakeSounds(),
    vibrator: createFakeVibrator(),
    talkButtons: createFakeTalkButtons(),
  };
};
