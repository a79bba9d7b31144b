import {updateSettings} from '../../src/redux/settingsThunks';
import {selectTalkTarget, setWalkieOpen} from '../../src/redux/voiceThunks';
import {SPEECH_AMPLITUDE} from '../fakes/audio/createFakeMicrophone';
import {canReach} from '../support/reachability';
import {
  collectSentFrames,
  createPremiumPair,
  getHeardFrames,
  getNoticeKey,
  getVoice,
  pressTalk,
  releaseTalk,
  SETTLE_MS,
  talkFor,
} from './support/voiceHelpers';

const openWalkie = async settings => {
  const {network, phones} = await createPremiumPair(settings);
  const [phone, other] = phones;
  phone.fakes.microphone.amplitude = 0;
  phone.dispatch(setWalkieOpen(true));
  await network.advanceTime(1000);
  return {network, phone, other};
};

const setSteadyAmplitude = (phone, amplitude) => {
  phone.fakes.microphone.createFrame = () =>
    new Int16Array(320).fill(amplitude);
};

describe('VOX', () => {
  test('sends speech from before its onset', async () => {
    const {network, phone, other} = await openWalkie({voxLevel: 'medium'});
    const onsetMs = network.scheduler.getNowMs();

    setSteadyAmplitude(phone, SPEECH_AMPLITUDE);
    await network.advanceTime(1000);

    const times = getHeardFrames(other, phone).map(each => each.capturedAtMs);
    expect(times[0]).toBeLessThan(onsetMs - 100);
    expect(times).toEqual(
      expect.arrayContaining(
        [0, 20, 40, 60, 80].map(offsetMs => onsetMs + offsetMs),
      ),
    );
  });

  test('stops after a pause, but not between words', async () => {
    const {network, phone} = await openWalkie({voxLevel: 'medium'});
    setSteadyAmplitude(phone, SPEECH_AMPLITUDE);
    await network.advanceTime(500);

    setSteadyAmplitude(phone, 0);
    await network.advanceTime(800);
    expect(getVoice(phone).talkStatus).toBe('talking');
    await network.advanceTime(800);

    expect(getVoice(phone).talkStatus).toBe('idle');
  });

  test.each([
    ['low', 1200, 'idle'],
    ['medium', 1200, 'talking'],
    ['medium', 500, 'idle'],
    ['high', 500, 'talking'],
  ])('at %s and amplitude %i is %s', async (voxLevel, amplitude, status) => {
    const {network, phone} = await openWalkie({voxLevel});

    setSteadyAmplitude(phone, amplitude);
    await network.advanceTime(500);

    expect(getVoice(phone).talkStatus).toBe(status);
  });

  test("ignores the phone's own playback and roger beep", async () => {
    const {network, phone, other} = await openWalkie({voxLevel: 'high'});
    const sentFrames = collectSentFrames(phone);
    await pressTalk(other);
    await network.waitUntil(() => phone.fakes.player.isStarted);

    setSteadyAmplitude(phone, SPEECH_AMPLITUDE);
    await network.advanceTime(1000);
    releaseTalk(other);
    await network.waitUntil(() => phone.fakes.sounds.playedNames.length > 0);
    await network.advanceTime(300);
    setSteadyAmplitude(phone, 0);
    await network.advanceTime(SETTLE_MS);

    expect(sentFrames).toEqual([]);
  });

  test('says that speech was lost while the recipient was busy', async () => {
    const {network, phone, other} = await openWalkie({voxLevel: 'medium'});
    const third = await network.addPhone({name: 'C', x: 80});
    await network.waitUntil(() => canReach(other, third));
    await pressTalk(other, third);
    phone.dispatch(selectTalkTarget(other.id));

    setSteadyAmplitude(phone, SPEECH_AMPLITUDE);
    await network.advanceTime(1000);
    setSteadyAmplitude(phone, 0);
    await network.advanceTime(SETTLE_MS);

    expect(getNoticeKey(phone)).toBe('errors.TALK_OVERRULED');
  });

  test('closes the microphone when the Walkie tab closes', async () => {
    const {network, phone} = await openWalkie({voxLevel: 'medium'});
    expect(phone.fakes.microphone.isOpen).toBe(true);

    phone.dispatch(setWalkieOpen(false));
    await network.advanceTime(0);

    expect(phone.fakes.microphone.isOpen).toBe(false);
  });

  test('keeps the screen on while it listens', async () => {
    const {phone} = await openWalkie({voxLevel: 'medium'});

    expect(phone.fakes.system.isScreenKeptOn).toBe(true);
  });

  test('stays off without Premium', async () => {
    const {network, other} = await openWalkie({});

    await other.dispatch(updateSettings({voxLevel: 'high'}));
    other.dispatch(setWalkieOpen(true));
    await network.advanceTime(100);

    expect(other.fakes.microphone.isOpen).toBe(false);
  });
});

describe('talk buttons', () => {
  const collectStatuses = async ({network, phone}, actions) => {
    const statuses = [];
    for (const action of actions) {
      phone.fakes.talkButtons.emitButton(action);
      await network.advanceTime(500);
      statuses.push(getVoice(phone).talkStatus);
    }
    return statuses;
  };

  test.each([
    ['hold', ['press', 'release'], ['talking', 'idle']],
    ['hold', ['toggle', 'toggle'], ['talking', 'idle']],
    ['hold', ['toggle', 'hangUp'], ['talking', 'idle']],
    ['toggle', ['toggle', 'hangUp', 'hangUp'], ['talking', 'idle', 'idle']],
    ['toggle', ['press', 'release', 'press'], ['talking', 'talking', 'idle']],
  ])('in %s mode, %j gives %j', async (pttMode, actions, statuses) => {
    const walkie = await openWalkie({areTalkButtonsOn: true, pttMode});

    expect(await collectStatuses(walkie, actions)).toEqual(statuses);
  });

  test('a headset button works after the headset reconnects', async () => {
    const walkie = await openWalkie({areTalkButtonsOn: true});

    for (const route of ['bluetooth', 'speaker', 'bluetooth']) {
      walkie.phone.fakes.player.setAudioState({route});
    }

    expect(await collectStatuses(walkie, ['toggle'])).toEqual(['talking']);
  });

  test('are captured only while the Walkie tab is open', async () => {
    const {phone} = await openWalkie({areTalkButtonsOn: true});

    phone.dispatch(setWalkieOpen(false));

    expect(phone.fakes.talkButtons.isEnabled).toBe(false);
  });
});

test("listeners hear the speaker's roger beep", async () => {
  const {network, phone, other} = await openWalkie({beep: 2});

  await talkFor(network, phone, 500);

  expect(other.fakes.sounds.playedNames).toEqual(['roger_chirp']);
});

test('boosts incoming voice', async () => {
  const {network, phone, other} = await openWalkie({isVoiceBoosted: true});

  await talkFor(network, other, 500);

  expect(phone.fakes.player.isBoosted).toBe(true);
});
