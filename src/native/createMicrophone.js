import {createNanoEvents} from 'nanoevents';
import {DeviceEventEmitter} from 'react-native';
import LiveAudioStream from 'react-native-live-audio-stream';
import {toByteArray} from 'react-native-quick-base64';
import {createTaskQueue} from '../utils/createTaskQueue';

const VOICE_COMMUNICATION_SOURCE = 7;
const FRAME_BYTES = 640;
const CAPTURE_OPTIONS = {
  sampleRate: 16000,
  channels: 1,
  bitsPerSample: 16,
  audioSource: VOICE_COMMUNICATION_SOURCE,
  bufferSize: FRAME_BYTES,
};

/** The `microphone` service. It uses a Bluetooth headset's once its link is open. */
export const createMicrophone = ({headsetLink}) => {
  const events = createNanoEvents();
  const runInOrder = createTaskQueue();

  const startCapture = async () => {
    LiveAudioStream.init(CAPTURE_OPTIONS);
    await LiveAudioStream.start();
    headsetLink.setCapturing(true);
  };

  const stopCapture = async () => {
    await LiveAudioStream.stop();
    headsetLink.setCapturing(false);
  };

  LiveAudioStream.on('data', chunk =>
    events.emit('frame', new Int16Array(toByteArray(chunk).buffer)),
  );
  // The patch in patches/ adds this event.
  DeviceEventEmitter.addListener('RNLiveAudioStream.error', code => {
    headsetLink.setCapturing(false);
    events.emit('error', {code});
  });

  return {
    on: events.on.bind(events),
    start: () => runInOrder(startCapture),
    stop: () => runInOrder(stopCapture),
  };
};
