import {goOffline} from '../../src/redux/connectionThunks';
import {updatePeer} from '../../src/redux/peerThunks';
import {updateSettings} from '../../src/redux/settingsThunks';
import {selectTalkTarget, toggleTalking} from '../../src/redux/voiceThunks';
import {FRAME_MS} from '../../src/voice/audioFormat';
import {MAX_FRAME_COUNT} from '../../src/voice/voicePackets';
import {createChain, createTestNetwork} from '../support/createTestNetwork';
import {OUT_OF_RANGE_M} from '../support/reachability';
import {
  collectSentFrames,
  createNamedChain,
  getHeardFrames,
  getNoticeKey,
  getSpeakerId,
  getVoice,
  pressTalk,
  releaseTalk,
  SETTLE_MS,
  talkFor,
} from './support/voiceHelpers';

const createPair = async options => {
  const {network, phones} = await createChain(['A', 'B'], options);
  return {network, speaker: phones[0], listener: phones[1]};
};

test('plays every frame in order behind a relay', async () => {
  const {network, phones} = await createNamedChain(3);
  const sentFrames = collectSentFrames(phones[0]);

  await talkFor(network, phones[0], 2000);

  expect(sentFrames.length).toBeGreaterThanOrEqual(100);
  expect(phones[2].fakes.player.getOutputFrames()).toEqual(sentFrames);
});

test('keeps the first syllable: playout starts at the press', async () => {
  const {network, speaker, listener} = await createPair();
  const pressedAtMs = network.scheduler.getNowMs();

  await talkFor(network, speaker, 1000);

  expect(getHeardFrames(listener, speaker)[0].capturedAtMs).toBe(pressedAtMs);
});

test('keeps the last word: a tail follows the release', async () => {
  const {network, speaker, listener} = await createPair();
  const releasedAtMs = network.scheduler.getNowMs() + 1000;

  await talkFor(network, speaker, 1000);

  const {capturedAtMs} = getHeardFrames(listener, speaker).at(-1);
  expect(capturedAtMs + FRAME_MS - releasedAtMs).toBeGreaterThanOrEqual(150);
});

test('sends nothing of an earlier press with the next', async () => {
  const {network, speaker, listener} = await createPair();
  await talkFor(network, speaker, 1010);
  const firstCount = getHeardFrames(listener, speaker).length;
  const pressedAtMs = network.scheduler.getNowMs();

  await talkFor(network, speaker, 1000);

  expect(getHeardFrames(listener, speaker)[firstCount].capturedAtMs).toBe(
    pressedAtMs,
  );
});

test('continues the transmission when the finger slips for a moment', async () => {
  const {network, speaker, listener} = await createPair();
  await pressTalk(speaker);
  await network.advanceTime(1000);
  releaseTalk(speaker);
  await network.advanceTime(100);

  await talkFor(network, speaker, 1000);

  expect(getVoice(listener).history).toHaveLength(1);
});

test('plays the roger beep only after the last word', async () => {
  const {network, speaker, listener} = await createPair();
  const sentFrames = collectSentFrames(speaker);
  await pressTalk(speaker);
  await network.advanceTime(1000);

  releaseTalk(speaker);
  await network.waitUntil(() => listener.fakes.sounds.playedNames.length > 0);

  expect(listener.fakes.sounds.playedNames).toEqual(['roger_classic']);
  expect(getHeardFrames(listener, speaker)).toHaveLength(sentFrames.length);
});

test('toggles between talking and idle', async () => {
  const {network, speaker} = await createPair();
  await speaker.dispatch(toggleTalking());
  await network.advanceTime(1000);
  expect(getVoice(speaker).talkStatus).toBe('talking');

  await speaker.dispatch(toggleTalking());
  await network.advanceTime(SETTLE_MS);

  expect(getVoice(speaker).talkStatus).toBe('idle');
});

test('ends a press after 60 s and says why', async () => {
  const {network, speaker, listener} = await createPair();

  await pressTalk(speaker);
  await network.advanceTime(62000);

  expect(getHeardFrames(listener, speaker)).toHaveLength(MAX_FRAME_COUNT);
  expect(speaker.fakes.microphone.isOpen).toBe(false);
  expect(getNoticeKey(speaker)).toBe('errors.TALK_LIMIT');
});

test('refuses a press with nobody in range', async () => {
  const network = createTestNetwork();
  const phone = await network.addPhone({name: 'A'});

  await pressTalk(phone);
  await network.advanceTime(100);

  expect(phone.fakes.microphone.isOpen).toBe(false);
  expect(getNoticeKey(phone)).toBe('errors.TALK_UNREACHABLE');
});

test.each(['group', 'one-to-one'])(
  'says so when %s talk goes into a link that died silently',
  async kind => {
    const {network, speaker, listener} = await createPair();
    listener.moveTo(OUT_OF_RANGE_M, 0);

    await talkFor(network, speaker, 1500, kind === 'group' ? null : listener);

    expect(getNoticeKey(speaker)).toBe('errors.TALK_UNHEARD');
    expect(speaker.fakes.sounds.playedNames).toEqual(['talk_denied']);
  },
);

test('withdraws the warning when a listener is back in range', async () => {
  const {network, speaker, listener} = await createPair();
  await pressTalk(speaker);
  listener.moveTo(OUT_OF_RANGE_M, 0);
  await network.advanceTime(1500);
  expect(getVoice(speaker).isUnheard).toBe(true);

  listener.moveTo(40, 0);
  await network.advanceTime(300);

  expect(getVoice(speaker).isUnheard).toBe(false);
});

test('joins a transmission midway', async () => {
  const {network, speaker} = await createPair();
  await pressTalk(speaker);
  await network.advanceTime(1000);

  const joiningPhone = await network.addPhone({name: 'C', x: 80});
  await network.waitUntil(
    () => getHeardFrames(joiningPhone, speaker).length > 0,
    30000,
  );

  expect(getSpeakerId(joiningPhone)).toBe(speaker.id);
});

test('plays incoming voice with the screen off', async () => {
  const {network, speaker, listener} = await createPair();
  listener.fakes.system.setForeground(false);

  await talkFor(network, speaker, 1000);

  expect(getHeardFrames(listener, speaker).length).toBeGreaterThan(50);
});

test('makes no sound for a muted speaker', async () => {
  const {network, speaker, listener} = await createPair();
  await listener.dispatch(updatePeer(speaker.id, {muted: true}));

  await talkFor(network, speaker, 1000);

  expect(listener.fakes.player.getOutputFrames()).toEqual([]);
  expect(listener.fakes.sounds.playedNames).toEqual([]);
});

test.each(['muted', 'blocked'])(
  'silences a speaker who is %s in mid-sentence',
  async flag => {
    const {network, speaker, listener} = await createPair();
    await pressTalk(speaker);
    await network.advanceTime(1000);

    await listener.dispatch(updatePeer(speaker.id, {[flag]: true}));

    expect(listener.fakes.player.isStarted).toBe(false);
  },
);

test('lists a transmission as missed while live voice is silenced', async () => {
  const {network, speaker, listener} = await createPair();
  await listener.dispatch(updateSettings({isVoiceSilenced: true}));

  await talkFor(network, speaker, 1000);

  expect(listener.fakes.player.getOutputFrames()).toEqual([]);
  expect(getVoice(listener).history).toMatchObject([
    {senderId: speaker.id, recipientId: null, isMissed: true},
  ]);
});

test('never moves a running press to another audience', async () => {
  const {network, speaker, listener} = await createPair();
  await pressTalk(speaker, listener);
  await network.advanceTime(500);

  speaker.dispatch(selectTalkTarget(null));

  expect(getVoice(speaker).talkStatus).toBe('idle');
});

test('closes the microphone on going offline', async () => {
  const {network, speaker} = await createPair();
  await pressTalk(speaker);
  await network.advanceTime(500);

  await speaker.dispatch(goOffline());
  await network.advanceTime(100);

  expect(speaker.fakes.microphone.isOpen).toBe(false);
  expect(speaker.loggedErrors).toEqual([]);
});

test('releases the player after the speaker vanishes', async () => {
  const {network, speaker, listener} = await createPair();
  await pressTalk(speaker);
  await network.advanceTime(500);

  speaker.moveTo(OUT_OF_RANGE_M, 0);
  await network.advanceTime(2200);

  expect(listener.fakes.player.isStarted).toBe(false);
});

test('dispatches nothing per frame', async () => {
  const {network, speaker, listener} = await createPair();
  await network.advanceTime(5000);
  await pressTalk(speaker);
  await network.advanceTime(500);
  const states = [speaker, listener].map(getVoice);

  await network.advanceTime(5000);

  expect(getVoice(speaker)).toBe(states[0]);
  expect(getVoice(listener)).toBe(states[1]);
});

test('lowers the bitrate for a slow link behind a relay, and loses no frame', async () => {
  const {network, phones} = await createNamedChain(3);
  const [speaker, , listener] = phones;
  await network.advanceTime(5000);
  listener.fakes.nearby.setBytesPerSecond(3000);
  const sentFrames = collectSentFrames(speaker);

  await talkFor(network, speaker, 10000);

  expect(speaker.fakes.opus.lastBitsPerSecond).toBeLessThan(12000);
  expect(getHeardFrames(listener, speaker)).toHaveLength(sentFrames.length);
});
