// STUB: the voice owner replaces this file.
import {createNanoEvents} from 'nanoevents';

export const createFakeAudio = () => {
  const events = createNanoEvents();
  const on = events.on.bind(events);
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
  };
  const vibrator = {
    calls: [],
    isAlarmOn: false,
    vibrate: (patternMs, {isAlarm = false} = {}) => {
      vibrator.calls.push(patternMs);
      vibrator.isAlarmOn = isAlarm;
    },
    cancel: () => {
      vibrator.isAlarmOn = false;
    },
  };
  return {
    microphone: {on},
    opus: {},
    player: {on},
    talkButtons: {on},
    sounds,
    vibrator,
  };
};
