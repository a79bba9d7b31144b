import {installAndroid, startServices} from './support/installAndroid';

const WIRED_HEADSET = 3;
const BLUETOOTH_SCO = 7;
const BLUETOOTH_A2DP = 8;
const HANDS_FREE_ONLY = [BLUETOOTH_SCO];
const STEREO_HEADSET = [BLUETOOTH_SCO, BLUETOOTH_A2DP];
const FRAME = Uint8Array.of(7);

const startWithOutputs = async outputTypes => {
  const android = installAndroid();
  const {EarshotAudioRoute, EarshotPlayer} = android.native;
  const state = {isCallMode: false, isHeadsetLinkOpen: false, outputTypes};
  EarshotAudioRoute.getState.mockImplementation(() => ({...state}));
  return {
    ...(await startServices(android)),
    changeAudioState: async changes => {
      Object.assign(state, changes);
      android.emitEvent('EarshotAudioRoute.stateChanged');
      await android.flushPromises();
    },
    getLinkRequests: () =>
      EarshotAudioRoute.setHeadsetLinkRequested.mock.calls.flat(),
    getTrackRoutes: () =>
      EarshotPlayer.start.mock.calls.map(([, usesHeadsetLink]) =>
        usesHeadsetLink ? 'link' : 'media',
      ),
  };
};

const startCaptureOnLink = async () => {
  const android = await startWithOutputs(STEREO_HEADSET);
  const onButton = jest.fn();
  android.talkButtons.on('button', onButton);
  await android.microphone.start();
  await android.changeAudioState({isHeadsetLinkOpen: true});
  return {...android, onButton};
};

describe('microphone', () => {
  test('holds the link only while capturing', async () => {
    const {microphone, getLinkRequests} = await startCaptureOnLink();

    await microphone.stop();

    expect(getLinkRequests()).toEqual([true, false]);
  });

  test.each([
    ['a Bluetooth loudspeaker', [BLUETOOTH_A2DP]],
    ['a wired headset beside a Bluetooth one', [WIRED_HEADSET, BLUETOOTH_SCO]],
  ])('requests no link with %s', async (title, outputTypes) => {
    const {microphone, getLinkRequests} = await startWithOutputs(outputTypes);

    await microphone.start();

    expect(getLinkRequests()).toEqual([]);
  });

  test('requests the link again when the profiles reconnect one by one', async () => {
    const {changeAudioState, getLinkRequests} = await startCaptureOnLink();
    await changeAudioState({outputTypes: [], isHeadsetLinkOpen: false});
    await changeAudioState({outputTypes: [BLUETOOTH_A2DP]});
    expect(getLinkRequests()).toEqual([true, false]);

    await changeAudioState({outputTypes: STEREO_HEADSET});

    expect(getLinkRequests()).toEqual([true, false, true]);
  });
});

describe('button', () => {
  test('reports a link that the headset closes as a hang-up', async () => {
    const {advanceTime, changeAudioState, onButton} =
      await startCaptureOnLink();
    await advanceTime(2000);

    await changeAudioState({isHeadsetLinkOpen: false});

    expect(onButton.mock.calls).toEqual([[{action: 'hangUp'}]]);
  });

  test('ignores the late close of the previous link', async () => {
    const {changeAudioState, onButton} = await startCaptureOnLink();

    await changeAudioState({isHeadsetLinkOpen: false});

    expect(onButton).not.toHaveBeenCalled();
  });

  test('reopens the link for a capture that outlasts a hang-up', async () => {
    const {advanceTime, changeAudioState, getLinkRequests} =
      await startCaptureOnLink();
    await advanceTime(2000);
    await changeAudioState({isHeadsetLinkOpen: false});

    await advanceTime(2000);

    expect(getLinkRequests()).toEqual([true, false, true]);
  });
});

describe('player', () => {
  test('plays to a stereo headset at once, without the link', async () => {
    const {player, getLinkRequests, getTrackRoutes} = await startWithOutputs(
      STEREO_HEADSET,
    );

    player.start();

    expect([getLinkRequests(), getTrackRoutes()]).toEqual([[], ['media']]);
  });

  test('plays through the link that the microphone holds', async () => {
    const {player, getTrackRoutes} = await startCaptureOnLink();

    player.start();

    expect(getTrackRoutes()).toEqual(['link']);
  });

  test('keeps speech until the link of a hands-free headset is open', async () => {
    const {player, native, changeAudioState, getTrackRoutes} =
      await startWithOutputs(HANDS_FREE_ONLY);
    player.start();
    player.playFrames([FRAME]);
    player.stop({shouldDrain: true});
    expect(native.EarshotPlayer.playFrames).not.toHaveBeenCalled();

    await changeAudioState({isHeadsetLinkOpen: true});

    expect(getTrackRoutes()).toEqual(['link']);
    expect(native.EarshotPlayer.playFrames).toHaveBeenCalledTimes(1);
  });

  test('discards waiting speech on a stop without draining', async () => {
    const {player, native, changeAudioState} = await startWithOutputs(
      HANDS_FREE_ONLY,
    );
    player.start();
    player.playFrames([FRAME]);

    player.stop();
    await changeAudioState({isHeadsetLinkOpen: true});

    expect(native.EarshotPlayer.playFrames).not.toHaveBeenCalled();
  });

  test('uses the loudspeaker when the link does not open', async () => {
    const {player, advanceTime, getTrackRoutes} = await startWithOutputs(
      HANDS_FREE_ONLY,
    );

    player.start();
    await advanceTime(3000);

    expect(getTrackRoutes()).toEqual(['media']);
  });

  test('does not wait again for a link that timed out', async () => {
    const {player, advanceTime, getTrackRoutes} = await startWithOutputs(
      HANDS_FREE_ONLY,
    );
    player.start();
    await advanceTime(3000);
    player.stop();
    await advanceTime(60000);

    player.start();

    expect(getTrackRoutes()).toEqual(['media', 'media']);
  });

  test('moves to the loudspeaker when the headset disconnects', async () => {
    const {player, changeAudioState, getTrackRoutes} = await startWithOutputs(
      HANDS_FREE_ONLY,
    );
    player.start();
    await changeAudioState({isHeadsetLinkOpen: true});

    await changeAudioState({outputTypes: [], isHeadsetLinkOpen: false});

    expect(getTrackRoutes()).toEqual(['link', 'media']);
  });

  test('keeps the link for 5 s after speech', async () => {
    const {player, advanceTime, changeAudioState, getLinkRequests} =
      await startWithOutputs(HANDS_FREE_ONLY);
    player.start();
    await changeAudioState({isHeadsetLinkOpen: true});
    player.stop({shouldDrain: true});
    await advanceTime(4900);
    expect(getLinkRequests()).toEqual([true]);

    await advanceTime(100);

    expect(getLinkRequests()).toEqual([true, false]);
  });
});
