import {OUT_OF_RANGE_M} from '../support/reachability';
import {
  createNamedChain,
  createRing,
  getNoticeKey,
  getVoice,
  pressTalk,
  releaseTalk,
  talkFor,
} from './support/voiceHelpers';

const SHORT_PRESS_MS = 150;
const OUTCOME_MS = 3000;

const talkBriefly = async (network, phone, recipient) => {
  await talkFor(network, phone, SHORT_PRESS_MS, recipient);
  await network.advanceTime(OUTCOME_MS);
};

describe('the speaker is told about lost words', () => {
  test('after releasing a press that was overruled', async () => {
    const {network, phones} = await createNamedChain(2);
    await Promise.all(phones.map(phone => pressTalk(phone)));
    await network.advanceTime(800);
    const loser = phones.find(phone => getVoice(phone).wasPreempted);

    releaseTalk(loser);

    expect(getNoticeKey(loser)).toBe('errors.TALK_OVERRULED');
  });

  test('when a busy recipient answers only after the press', async () => {
    const {network, phones} = await createNamedChain(8);
    await pressTalk(phones[7], phones[6]);

    await talkBriefly(network, phones[0], phones[7]);

    expect(getNoticeKey(phones[0])).toBe('errors.TALK_OVERRULED');
  });

  test('when the winner of an overlap arrives only after the press', async () => {
    const {network, phones} = await createNamedChain(8);
    const [winner, loser] = [phones[0], phones[7]].sort((first, second) =>
      first.id.localeCompare(second.id),
    );
    await pressTalk(loser);
    await network.advanceTime(SHORT_PRESS_MS);

    releaseTalk(loser);
    await pressTalk(winner);
    await network.advanceTime(OUTCOME_MS);

    expect(getNoticeKey(loser)).toBe('errors.TALK_OVERRULED');
  });

  test('when a short press goes into a link that died silently', async () => {
    const {network, phones} = await createNamedChain(2);
    phones[1].moveTo(OUT_OF_RANGE_M, 0);

    await talkBriefly(network, phones[0]);

    expect(getNoticeKey(phones[0])).toBe('errors.TALK_UNHEARD');
  });

  test('when a short press misses a recipient behind a relay', async () => {
    const {network, phones} = await createNamedChain(3);
    phones[2].moveTo(OUT_OF_RANGE_M, 0);

    await talkBriefly(network, phones[0], phones[2]);

    expect(getNoticeKey(phones[0])).toBe('errors.TALK_UNHEARD');
  });

  test('while talking, when a recipient behind a relay leaves', async () => {
    const {network, phones} = await createNamedChain(3);
    await pressTalk(phones[0], phones[2]);
    await network.advanceTime(1000);

    phones[2].moveTo(OUT_OF_RANGE_M, 0);
    await network.advanceTime(OUTCOME_MS);

    expect(getVoice(phones[0]).isUnheard).toBe(true);
  });
});

describe('the speaker gets no warning', () => {
  test('for a short press that crosses 6 relays', async () => {
    const {network, phones} = await createNamedChain(8);

    await talkBriefly(network, phones[0], phones[7]);

    expect(getNoticeKey(phones[0])).toBeUndefined();
  });

  test('for a short press that is answered at once', async () => {
    const {network, phones} = await createNamedChain(2);
    await pressTalk(phones[0]);
    await network.advanceTime(SHORT_PRESS_MS);

    releaseTalk(phones[0]);
    await pressTalk(phones[1]);
    await network.advanceTime(OUTCOME_MS);

    expect(getNoticeKey(phones[0])).toBeUndefined();
  });

  test('for one-to-one talk that finds a way around a vanished relay', async () => {
    const {network, phones} = await createRing();
    await pressTalk(phones[0], phones[2]);
    await network.advanceTime(1000);

    phones[1].moveTo(OUT_OF_RANGE_M, 0);
    await network.advanceTime(2 * OUTCOME_MS);

    expect(getVoice(phones[0]).isUnheard).toBe(false);
  });
});
