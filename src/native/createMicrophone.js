import {createNanoEvents} from 'nanoevents';
import {DeviceEventEmitter, NativeModules} from 'react-native';
import LiveAudioStream from 'react-native-live-audio-stream';
import {toByteArray} from 'react-native-quick-base64';
import {createTaskQueue} from '../utils/createTaskQueue';
import {reportUncaughtError} from './reportUncaughtError';

const {EarshotAudioRoute} = NativeModules;

const VOICE_COMMUNICATION_SOURCE = 7;
const FRAME_BYTES = 640;
const CAPTURE_OPTIONS = {
  sampleRate: 16000,
  channels: 1,
  bitsPerSample: 16,
  audioSource: VOICE_COMMUNICATION_SOURCE,
  bufferSize: FRAME_BYTES,
};

/** The `microphone` service. It follows `player`'s route to a headset. */
export const createMicrophone = ({player}) => {
  const events = createNanoEvents();
  const runInOrder = createTaskQueue();
  let isCapturing = false;
  let isHeadsetSelected = false;

  // If this fails, the phone's own microphone still works.
  const selectInput = route => {
    const needsHeadset = isCapturing && route === 'bluetooth';
    if (needsHeadset !== isHeadsetSelected) {
      isHeadsetSelected = needsHeadset;
      EarshotAudioRoute.setBluetoothMicrophone(needsHeadset).catch(
        reportUncaughtError,
      );
    }
  };

  const finishCapture = () => {
    isCapturing = false;
    selectInput(null);
  };

  const startCapture = async () => {
    LiveAudioStream.init(CAPTURE_OPTIONS);
    await LiveAudioStream.start();
    isCapturing = true;
    player
      .getAudioState()
      .then(({route}) => selectInput(route), reportUncaughtError);
  };

  const stopCapture = async () => {
    await LiveAudioStream.stop();
    finishCapture();
  };

  LiveAudioStream.on('data', chunk =>
    events.emit('frame', new Int16Array(toByteArray(chunk).buffer)),
  );
  // The patch in patches/ adds this event.
  DeviceEventEmitter.addListener('RNLiveAudioStream.error', code => {
    finishCapture();
    events.emit('error', {code});
  });
  player.on('audioStateChanged', ({route}) => selectInput(route));

  return {
    on: events.on.bind(events),
    start: () => runInOrder(startCapture),
    stop: () => runInOrder(stopCapture),
  };
};
