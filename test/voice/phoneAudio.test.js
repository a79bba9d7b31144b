import {setLockState} from '../../src/redux/appSlice';
import {refreshChecks} from '../../src/redux/checksThunks';
import {selectWalkieStatus} from '../../src/redux/voiceSlice';
import {setWalkieOpen} from '../../src/redux/voiceThunks';
import {
  createNamedChain,
  getHeardFrames,
  getSpeakerId,
  getVoice,
  pressTalk,
  talkFor,
} from './support/voiceHelpers';

const getStatus = phone => selectWalkieStatus(phone.getState());

const setInCall = (phone, isInCall) =>
  phone.fakes.player.setAudioState({isInCall});

const setAlarmOn = (phone, isOn) =>
  phone.runtime.context.voice.setSuspended(isOn);

const createTalkingPair = async () => {
  const {network, phones} = await createNamedChain(2);
  await pressTalk(phones[0]);
  await network.advanceTime(1000);
  return {network, speaker: phones[0], listener: phones[1]};
};

test.each([
  [
    'the app leaves the screen',
    phone => phone.fakes.system.setForeground(false),
  ],
  ['the app locks', phone => phone.dispatch(setLockState(true))],
  ['the Walkie tab closes', phone => phone.dispatch(setWalkieOpen(false))],
  ['a call comes in', phone => setInCall(phone, true)],
  ['an SOS alarm starts', phone => setAlarmOn(phone, true)],
])('closes the microphone and frees the floor when %s', async (title, act) => {
  const {network, speaker, listener} = await createTalkingPair();

  act(speaker);
  await network.advanceTime(0);
  expect(speaker.fakes.microphone.isOpen).toBe(false);
  await network.advanceTime(400);

  expect(getSpeakerId(listener)).toBeNull();
});

test('does not open the microphone in the background', async () => {
  const {network, phones} = await createNamedChain(2);
  phones[0].fakes.system.setForeground(false);

  await pressTalk(phones[0]);
  await network.advanceTime(100);

  expect(phones[0].fakes.microphone.isOpen).toBe(false);
});

test.each([
  ['a call', setInCall],
  ['an SOS alarm', setAlarmOn],
])('pauses incoming voice for %s, and joins it again', async (title, setOn) => {
  const {network, speaker, listener} = await createTalkingPair();
  setOn(listener, true);
  const heardCount = getHeardFrames(listener, speaker).length;

  await network.advanceTime(1000);
  expect(getHeardFrames(listener, speaker)).toHaveLength(heardCount);
  setOn(listener, false);
  await network.advanceTime(1000);

  expect(getHeardFrames(listener, speaker).length).toBeGreaterThan(heardCount);
});

test('plays the next transmission after a roger beep failed to play', async () => {
  const {network, phones} = await createNamedChain(2);
  const [speaker, listener] = phones;
  listener.fakes.sounds.playSound = () =>
    Promise.reject(new Error('No player'));

  await talkFor(network, speaker, 500);
  await talkFor(network, speaker, 500);

  expect(getVoice(listener).history).toMatchObject([
    {isMissed: false},
    {isMissed: false},
  ]);
});

test('refuses a press during a call', async () => {
  const {phones} = await createNamedChain(2);
  setInCall(phones[0], true);

  await expect(pressTalk(phones[0])).rejects.toMatchObject({
    code: 'VOICE_IN_CALL',
  });
});

test('keeps talking when a headset disconnects and reconnects', async () => {
  const {network, speaker, listener} = await createTalkingPair();

  for (const route of ['bluetooth', 'speaker', 'bluetooth']) {
    speaker.fakes.player.setAudioState({route});
    await network.advanceTime(500);
  }

  expect(getSpeakerId(listener)).toBe(speaker.id);
});

test('still plays incoming voice with the microphone denied', async () => {
  const {network, phones} = await createNamedChain(2);
  const [speaker, listener] = phones;
  listener.fakes.permissions.statuses.microphone = 'blocked';
  await listener.dispatch(refreshChecks());

  await talkFor(network, speaker, 1000);

  expect(getStatus(listener)).toBe('noMicrophone');
  expect(getHeardFrames(listener, speaker).length).toBeGreaterThan(50);
});

test('reports a busy microphone, and tries it again on the next press', async () => {
  const {network, phones} = await createNamedChain(2);
  const [speaker, listener] = phones;
  speaker.fakes.microphone.startErrorCode = 'MICROPHONE_BUSY';
  await talkFor(network, speaker, 500);
  expect(getStatus(speaker)).toBe('noMicrophone');

  speaker.fakes.microphone.startErrorCode = null;
  await talkFor(network, speaker, 500);

  expect(getVoice(listener).history).toHaveLength(1);
});

test('ends the transmission when another app takes the microphone', async () => {
  const {network, speaker, listener} = await createTalkingPair();

  speaker.fakes.microphone.failCapture('MICROPHONE_BUSY');
  await network.advanceTime(400);

  expect(getStatus(speaker)).toBe('noMicrophone');
  expect(getSpeakerId(listener)).toBeNull();
});

test('reports a microphone that stops delivering without an error', async () => {
  const {network, speaker} = await createTalkingPair();

  await speaker.fakes.microphone.stop();
  await network.advanceTime(4100);

  expect(getStatus(speaker)).toBe('noMicrophone');
});
