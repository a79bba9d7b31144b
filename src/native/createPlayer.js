import {createNanoEvents} from 'nanoevents';
import {DeviceEventEmitter, NativeModules} from 'react-native';
import {fromByteArray} from 'react-native-quick-base64';
import {reportUncaughtError} from './reportUncaughtError';

const {EarshotAudioRoute, EarshotPlayer} = NativeModules;

const CALL_POLL_INTERVAL_MS = 2000;

// The values of Android's AudioDeviceInfo.TYPE_* constants.
const BLUETOOTH_TYPES = Object.values({sco: 7, a2dp: 8, bleHeadset: 26});
const WIRED_TYPES = Object.values({headset: 3, headphones: 4, usbHeadset: 22});

const getRoute = outputTypes => {
  const hasOutput = types => types.some(type => outputTypes.includes(type));
  if (hasOutput(WIRED_TYPES)) {
    return 'wired';
  }
  return hasOutput(BLUETOOTH_TYPES) ? 'bluetooth' : 'speaker';
};

/** The `player` service. */
export const createPlayer = ({clock}) => {
  const events = createNanoEvents();
  let lastState = {};
  let isFocusLost = false;
  let cancelPoll = null;

  // Before Android 12 nothing reports the end of a call, and no version reports
  // the end of a permanent focus loss.
  const schedulePoll = () => {
    cancelPoll ??= clock.startTimer(CALL_POLL_INTERVAL_MS, () => {
      cancelPoll = null;
      isFocusLost = false;
      refreshAudioState();
    });
  };

  const getAudioState = async () => {
    const {isCallMode, outputTypes} = await EarshotAudioRoute.getState();
    const state = {
      isInCall: isCallMode || isFocusLost,
      route: getRoute(outputTypes),
    };
    const hasChanged =
      state.isInCall !== lastState.isInCall || state.route !== lastState.route;
    lastState = state;
    if (state.isInCall) {
      schedulePoll();
    }
    if (hasChanged) {
      events.emit('audioStateChanged', state);
    }
    return state;
  };

  const refreshAudioState = () => getAudioState().catch(reportUncaughtError);

  DeviceEventEmitter.addListener(
    'EarshotAudioRoute.stateChanged',
    refreshAudioState,
  );
  DeviceEventEmitter.addListener('EarshotPlayer.focusLost', () => {
    isFocusLost = true;
    EarshotPlayer.stop(false);
    refreshAudioState();
  });

  return {
    on: events.on.bind(events),
    getAudioState,
    start: ({isBoosted = false} = {}) => EarshotPlayer.start(isBoosted),
    playFrames: frames =>
      EarshotPlayer.playFrames(
        frames.map(frame => frame && fromByteArray(frame)),
      ),
    stop: ({shouldDrain = false} = {}) => EarshotPlayer.stop(shouldDrain),
  };
};
