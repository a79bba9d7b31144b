import {createNanoEvents} from 'nanoevents';
import {DeviceEventEmitter, NativeModules} from 'react-native';
import {getRoute} from './audioOutputs';
import {createVoiceOutput} from './createVoiceOutput';
import {reportUncaughtError} from './reportUncaughtError';

const {EarshotAudioRoute} = NativeModules;

const CALL_POLL_INTERVAL_MS = 2000;

/** The `player` service. */
export const createPlayer = ({clock, headsetLink}) => {
  const events = createNanoEvents();
  const output = createVoiceOutput(headsetLink);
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
    output.stop();
    refreshAudioState();
  });

  return {on: events.on.bind(events), getAudioState, ...output};
};
