import {
  collectSentFrames,
  createNamedChain,
  getHeardFrames,
  getSpeakerId,
  getVoice,
  pressTalk,
  releaseTalk,
  SETTLE_MS,
  startFaultyTalk,
  talkFor,
} from './support/voiceHelpers';

const isTalking = phone => getVoice(phone).talkStatus === 'talking';

const expectOneSpeaker = phones => {
  const talkers = phones.filter(isTalking);
  expect(talkers).toHaveLength(1);
  const listeners = phones.filter(phone => !isTalking(phone));
  expect(listeners.map(getSpeakerId)).toEqual(
    listeners.map(() => talkers[0].id),
  );
};

/** Returns a chain whose first phone talks while the second one waits. */
const createWaitingChain = async (phoneCount = 2) => {
  const {network, phones} = await createNamedChain(phoneCount);
  await pressTalk(phones[0]);
  await network.advanceTime(1000);
  await pressTalk(phones[1]);
  await network.advanceTime(1000);
  return {network, phones, speaker: phones[0], waiter: phones[1]};
};

describe('the group floor', () => {
  test('holds a press back with the microphone closed', async () => {
    const {speaker, waiter} = await createWaitingChain();

    expect(getVoice(waiter)).toMatchObject({
      talkStatus: 'waiting',
      blockerId: speaker.id,
    });
    expect(waiter.fakes.microphone.isOpen).toBe(false);
  });

  test('starts a held press by itself, with a cue, when the channel clears', async () => {
    const {network, speaker, waiter} = await createWaitingChain();

    releaseTalk(speaker);
    await network.advanceTime(800);

    expect(getSpeakerId(speaker)).toBe(waiter.id);
    expect(waiter.fakes.sounds.playedNames).toContain('talk_start');
  });

  test('sends nothing for a press that is released while it waits', async () => {
    const {network, speaker, waiter} = await createWaitingChain();
    const sentFrames = collectSentFrames(waiter);

    releaseTalk(waiter);
    releaseTalk(speaker);
    await network.advanceTime(SETTLE_MS);

    expect(sentFrames).toEqual([]);
  });

  test('is released after 2 s of silence', async () => {
    const {network, speaker, waiter} = await createWaitingChain();

    speaker.kill();
    await network.advanceTime(1900);
    expect(isTalking(waiter)).toBe(false);
    await network.advanceTime(200);

    expect(isTalking(waiter)).toBe(true);
  });

  test('gives each waiting phone one turn, in the order of their presses', async () => {
    const {network, phones} = await createWaitingChain(4);
    await pressTalk(phones[3]);
    await network.advanceTime(1000);
    await pressTalk(phones[2]);
    await network.advanceTime(1000);

    for (const index of [0, 1, 3, 2]) {
      expect(phones.filter(isTalking)).toEqual([phones[index]]);
      releaseTalk(phones[index]);
      await network.advanceTime(2000);
    }

    const cues = phones.flatMap(phone => phone.fakes.sounds.playedNames);
    expect(cues).not.toContain('talk_denied');
  });

  test('puts a speaker who presses again behind those who wait', async () => {
    const {network, phones, speaker, waiter} = await createWaitingChain();
    releaseTalk(speaker);
    await network.advanceTime(220);

    await pressTalk(speaker);
    await network.advanceTime(SETTLE_MS);

    expect(phones.filter(isTalking)).toEqual([waiter]);
  });

  test('passes over a waiting phone that has vanished', async () => {
    const {network, phones, speaker, waiter} = await createWaitingChain(3);
    releaseTalk(waiter);
    await pressTalk(phones[2]);
    await network.advanceTime(500);
    await pressTalk(waiter);
    phones[2].kill();

    releaseTalk(speaker);
    await network.advanceTime(2000);

    expect(isTalking(waiter)).toBe(true);
  });

  test('leaves one speaker after simultaneous presses 6 relays apart', async () => {
    const {network, phones} = await createNamedChain(8);

    await Promise.all([pressTalk(phones[0]), pressTalk(phones[7])]);
    await network.advanceTime(1200);

    expectOneSpeaker(phones);
  });

  test('tells the phone that lost a simultaneous press', async () => {
    const {network, phones} = await createNamedChain(2);

    await Promise.all(phones.map(phone => pressTalk(phone)));
    await network.advanceTime(500);

    const loser = phones.find(phone => !isTalking(phone));
    expect(getVoice(loser).wasPreempted).toBe(true);
    expect(loser.fakes.sounds.playedNames).toEqual(['talk_denied']);
  });

  test('plays the winner of an overlap from the first frame', async () => {
    const {network, phones} = await createNamedChain(4);
    const pressedAtMs = network.scheduler.getNowMs();

    await Promise.all([pressTalk(phones[0]), pressTalk(phones[3])]);
    await network.advanceTime(1200);

    const winner = phones.find(isTalking);
    const firstTimes = phones
      .filter(phone => phone !== winner)
      .map(phone => getHeardFrames(phone, winner)[0].capturedAtMs);
    expect(firstTimes).toEqual([pressedAtMs, pressedAtMs, pressedAtMs]);
  });

  test('leaves one speaker when two partitions merge', async () => {
    const {network, phones} = await createNamedChain(4);
    phones[2].moveTo(1000, 0);
    phones[3].moveTo(1040, 0);
    await Promise.all([pressTalk(phones[0]), pressTalk(phones[3])]);
    await network.advanceTime(5000);
    expect(phones.filter(isTalking)).toHaveLength(2);

    phones[2].moveTo(80, 0);
    phones[3].moveTo(120, 0);
    await network.advanceTime(SETTLE_MS);

    expectOneSpeaker(phones);
  });
});

describe('one-to-one talk', () => {
  test('is heard by the recipient and not by the relay', async () => {
    const {network, phones} = await createNamedChain(3);
    const [speaker, relay, recipient] = phones;
    const sentFrames = collectSentFrames(speaker);

    await talkFor(network, speaker, 1000, recipient);

    expect(recipient.fakes.player.getOutputFrames()).toEqual(sentFrames);
    expect(relay.fakes.player.getOutputFrames()).toEqual([]);
  });

  test('lets two pairs talk at the same time', async () => {
    const {network, phones} = await createNamedChain(4);

    await pressTalk(phones[0], phones[2]);
    await pressTalk(phones[3], phones[1]);
    await network.advanceTime(1000);

    expect(getSpeakerId(phones[2])).toBe(phones[0].id);
    expect(getSpeakerId(phones[1])).toBe(phones[3].id);
  });

  test('leaves one speaker when two people call each other at once', async () => {
    const {network, phones} = await createNamedChain(2);

    await Promise.all([
      pressTalk(phones[0], phones[1]),
      pressTalk(phones[1], phones[0]),
    ]);
    await network.advanceTime(1000);

    expectOneSpeaker(phones);
  });

  test('waits while the recipient hears someone else, then starts', async () => {
    const {network, phones} = await createNamedChain(3);
    const [first, recipient, second] = phones;
    await pressTalk(first, recipient);
    await network.advanceTime(500);

    await pressTalk(second, recipient);
    await network.advanceTime(10000);
    expect(getVoice(second).blockerId).toBe(recipient.id);
    releaseTalk(first);
    await network.advanceTime(1000);

    expect(getSpeakerId(recipient)).toBe(second.id);
  });

  test('waits while the recipient talks to someone else', async () => {
    const {network, phones} = await createNamedChain(3);
    await pressTalk(phones[1], phones[0]);
    await network.advanceTime(500);

    await pressTalk(phones[2], phones[1]);
    await network.advanceTime(500);

    expect(getVoice(phones[2]).talkStatus).toBe('waiting');
  });

  test('is not interrupted by group talk, which is joined afterwards', async () => {
    const {network, phones} = await createNamedChain(3);
    const [caller, recipient, groupSpeaker] = phones;
    await pressTalk(caller, recipient);
    await network.advanceTime(500);

    await pressTalk(groupSpeaker);
    await network.advanceTime(1000);
    expect(getHeardFrames(recipient, groupSpeaker)).toEqual([]);
    releaseTalk(caller);
    await network.advanceTime(1000);

    expect(getSpeakerId(recipient)).toBe(groupSpeaker.id);
  });
});

describe('a faulty phone cannot hold the floor', () => {
  test.each([
    ['one endless stream', 600000],
    ['back-to-back streams', 3000],
  ])('with %s', async (title, streamDurationMs) => {
    const {network, phones} = await createNamedChain(3);
    const [faulty, waiter, listener] = phones;
    startFaultyTalk(faulty, streamDurationMs);
    await network.advanceTime(1000);

    await pressTalk(waiter);
    await network.waitUntil(() => isTalking(waiter), 70000);
    await network.advanceTime(4000);

    expect(isTalking(waiter)).toBe(true);
    expect(getSpeakerId(listener)).toBe(waiter.id);
  });
});
