import {createNativeError} from '../fakes/createNativeError';
import {startServices} from './support/installAndroid';

const WIRED_HEADSET = 3;

const setAudioState = async (android, state) => {
  android.native.EarshotAudioRoute.getState.mockReturnValue({
    isCallMode: false,
    outputTypes: [],
    ...state,
  });
  android.emitEvent('EarshotAudioRoute.stateChanged');
  await android.flushPromises();
};

const recordEvents = (service, eventName) => {
  const values = [];
  service.on(eventName, value => values.push(value));
  return values;
};

describe('microphone', () => {
  test('captures 20 ms chunks from the voice communication source', async () => {
    const {microphone, native} = await startServices();

    await microphone.start();

    expect(native.RNLiveAudioStream.init).toHaveBeenCalledWith({
      sampleRate: 16000,
      channels: 1,
      bitsPerSample: 16,
      audioSource: 7,
      bufferSize: 640,
    });
  });

  test('emits a chunk as 16-bit samples', async () => {
    const {microphone, emitEvent} = await startServices();
    const frames = recordEvents(microphone, 'frame');

    emitEvent('data', 'AQD//w==');

    expect(frames).toEqual([Int16Array.of(1, -1)]);
  });

  test('rejects with the code of a refused start', async () => {
    const {microphone, native} = await startServices();
    const error = createNativeError('MICROPHONE_BUSY');
    native.RNLiveAudioStream.start.mockRejectedValue(error);

    await expect(microphone.start()).rejects.toBe(error);
  });

  test('reports a capture that another app ended', async () => {
    const {microphone, emitEvent} = await startServices();
    const errors = recordEvents(microphone, 'error');

    emitEvent('RNLiveAudioStream.error', 'MICROPHONE_BUSY');

    expect(errors).toEqual([{code: 'MICROPHONE_BUSY'}]);
  });
});

test('opus encodes little-endian samples', async () => {
  const {opus, native} = await startServices();
  native.EarshotOpus.encodeFrame.mockReturnValue('Bw==');
  const pcmFrame = new Int16Array(new ArrayBuffer(4));
  pcmFrame.set([1, -1]);

  const frame = await opus.encodeFrame(pcmFrame, 16000);

  expect(native.EarshotOpus.encodeFrame.mock.calls).toEqual([
    ['AQD//w==', 16000],
  ]);
  expect(frame).toEqual(Uint8Array.of(7));
});

describe('player', () => {
  test('passes a lost frame as null', async () => {
    const {player, native} = await startServices();

    player.playFrames([Uint8Array.of(7), null]);

    expect(native.EarshotPlayer.playFrames).toHaveBeenCalledWith([
      'Bw==',
      null,
    ]);
  });

  test('reports a wired headset as the route', async () => {
    const android = await startServices();

    await setAudioState(android, {outputTypes: [WIRED_HEADSET]});

    expect((await android.player.getAudioState()).route).toBe('wired');
  });

  test('notices the end of a call that Android does not report', async () => {
    const android = await startServices();
    const states = recordEvents(android.player, 'audioStateChanged');
    await setAudioState(android, {isCallMode: true});

    android.native.EarshotAudioRoute.getState.mockReturnValue({
      isCallMode: false,
      outputTypes: [],
    });
    await android.advanceTime(2000);

    expect(states.map(state => state.isInCall)).toEqual([true, false]);
  });

  test('recovers from a permanent loss of audio focus', async () => {
    const {player, emitEvent, advanceTime} = await startServices();
    const states = recordEvents(player, 'audioStateChanged');

    emitEvent('EarshotPlayer.focusLost');
    await advanceTime(2000);

    expect(states.map(state => state.isInCall)).toEqual([true, false]);
  });
});

test.each([
  ['a held volume key', true, ['press', 'release']],
  ['a held headset button', false, ['toggle']],
])('talkButtons reports %s once', async (title, isVolumeKey, expected) => {
  const {talkButtons, emitEvent} = await startServices();
  const buttons = recordEvents(talkButtons, 'button');

  for (const keyState of [
    {isDown: true, repeatCount: 0},
    {isDown: true, repeatCount: 1},
    {isDown: false, repeatCount: 0},
  ]) {
    emitEvent('EarshotTalkButtons.key', {isVolumeKey, ...keyState});
  }

  expect(buttons.map(button => button.action)).toEqual(expected);
});
