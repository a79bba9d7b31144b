import {AccessibilityInfo} from 'react-native';

import {refreshChecks} from '../../../src/redux/checksThunks';
import {readAllMessages} from '../../messaging/messagingHelpers';
import {createChain, createTestNetwork} from '../../support/createTestNetwork';
import {renderPhones} from '../../support/renderPhones';
import {
  createPremiumPair,
  getSpeakerId,
  pressTalk,
  talkFor,
} from '../../voice/support/voiceHelpers';

/** Renders only the first phone of `chain`. */
const renderFirstPhone = async ({network, phones}) => {
  const {screens, ...helpers} = await renderPhones({
    network,
    phones: [phones[0]],
  });
  return {...helpers, network, app: screens[0], other: phones[1]};
};

const renderPair = async () => renderFirstPhone(await createChain(['A', 'B']));

const openWalkie = async chain => {
  const rendered = await (chain ? renderFirstPhone(chain) : renderPair());
  await rendered.app.pressControl('Walkie');
  return rendered;
};

describe('the Walkie tab', () => {
  test('goes online from the talk button, then says that nobody is in range', async () => {
    const network = createTestNetwork();
    await network.addPhone({name: 'A', isOnline: false});
    const {app} = await openWalkie({network, phones: network.phones});

    await app.pressControl('Go online');

    expect(app.getControl('Nobody in range')).toBeOnTheScreen();
  });

  test('talks between two taps in toggle mode', async () => {
    const {app, other, advanceTime} = await openWalkie();
    await app.pressControl('Toggle');

    await app.pressControl(/Tap to talk/);
    await advanceTime(500);
    expect(getSpeakerId(other)).toBe(app.phone.id);
    await app.pressControl('Tap to finish');
    await advanceTime(1000);

    expect(getSpeakerId(other)).toBeNull();
  });

  test('keeps the mode within reach when its switch does not fit', async () => {
    const {app} = await openWalkie();
    await app.fireOn(app.getControl('Recent'), 'layout', {
      nativeEvent: {layout: {width: 320, height: 150}},
    });

    await app.pressControl('Talk mode, Hold');

    expect(app.getControl(/Tap to talk/)).toBeOnTheScreen();
  });

  test('lets TalkBack talk in hold mode without holding', async () => {
    const {app, other, advanceTime} = await openWalkie();

    await app.fireOn(app.getControl(/Hold to talk/), 'accessibilityAction', {
      nativeEvent: {actionName: 'activate'},
    });
    await advanceTime(500);

    expect(getSpeakerId(other)).toBe(app.phone.id);
  });

  test('announces who takes the floor', async () => {
    const {other, advanceTime} = await openWalkie();

    await pressTalk(other);
    await advanceTime(500);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'B is talking',
    );
  });

  test('counts the last 10 seconds down', async () => {
    const {app, advanceTime} = await openWalkie();

    await app.fireOn(app.getControl(/Hold to talk/), 'pressIn');
    await advanceTime(55500);

    expect(app.getByText('5 seconds left')).toBeOnTheScreen();
  });

  test('closes the microphone when another tab opens', async () => {
    const {app, advanceTime} = await openWalkie();
    await app.pressControl('Toggle');
    await app.pressControl(/Tap to talk/);
    await advanceTime(500);

    await app.pressControl('Settings');

    expect(app.phone.fakes.microphone.isOpen).toBe(false);
  });

  test('finds a person whatever the case and accents', async () => {
    const {app} = await openWalkie(await createChain(['A', 'Bo', 'Zoë']));
    await app.pressControl('Find a person');

    await app.typeText('Search by name', 'ZOE');
    await app.pressText('1 hop');

    expect(app.getByText('Only Zoë will hear you')).toBeOnTheScreen();
  });

  test('asks for a denied microphone from the talk button', async () => {
    const {app} = await openWalkie();
    app.phone.fakes.permissions.statuses.microphone = 'denied';
    await app.dispatch(refreshChecks());

    await app.pressControl('Allow microphone');

    expect(app.getByText('Channel is free')).toBeOnTheScreen();
  });

  test('marks a transmission as missed after sound was switched off', async () => {
    const {app, other, network, runInAct} = await openWalkie();
    await app.pressControl('Sound');
    await app.pressControl(/Play live voice/);
    await app.pressControl('Close');

    await runInAct(() => talkFor(network, other, 1000));

    expect(app.getByText('Missed')).toBeOnTheScreen();
  });

  test('leads a free user from VOX to Premium', async () => {
    const {app} = await openWalkie();

    await app.pressControl('Voice activation (VOX)');

    expect(app.getControl(/Restore/)).toBeOnTheScreen();
  });
});

describe('recordings', () => {
  const openRecordedWalkie = async () => {
    const chain = await createPremiumPair({isRecordingOn: true});
    await talkFor(chain.network, chain.phones[1], 2000);
    return openWalkie(chain);
  };

  test('replays the last speaker', async () => {
    const {app} = await openRecordedWalkie();

    await app.pressControl('Replay B · 0:02');

    expect(app.phone.fakes.player.isStarted).toBe(true);
  });

  test('pauses a replay when its screen is left', async () => {
    const {app} = await openRecordedWalkie();
    await app.pressControl('Replay B · 0:02');

    await app.pressControl('Chats');

    expect(app.phone.fakes.player.isStarted).toBe(false);
  });

  test('deletes a recording after a confirmation', async () => {
    const {app} = await openRecordedWalkie();
    await app.pressControl('Recent');
    await app.pressControl(/Recordings/);

    await app.pressControl('Delete');
    await app.pressControl('Delete');

    expect(app.getByText('No recordings yet')).toBeOnTheScreen();
  });
});

test('the talking strip opens Walkie, ready to answer in private', async () => {
  const {app, other, advanceTime} = await renderPair();
  await pressTalk(other, app.phone);
  await advanceTime(500);

  await app.pressControl('B is talking to you');

  expect(app.getControl('Hold to talk, to B')).toBeOnTheScreen();
});

describe('a voice message', () => {
  const recordInGroup = async () => {
    const rendered = await renderPair();
    const {app, advanceTime} = rendered;
    await app.pressControl(app.phone.runtime.context.i18n.t('composer.record'));
    await advanceTime(2010);
    return rendered;
  };

  test('is recorded, sent and played in the chat', async () => {
    const {app, other, advanceTime} = await recordInGroup();

    await app.pressControl('Send voice message');
    await advanceTime(2000);
    await app.pressControl('Play');

    expect(await readAllMessages(other)).toMatchObject([{kind: 'voice'}]);
    expect(app.getControl('Pause')).toBeOnTheScreen();
  });

  test('is discarded without being sent', async () => {
    const {app} = await recordInGroup();

    await app.pressControl('Discard recording');

    expect(app.phone.fakes.microphone.isOpen).toBe(false);
    expect(await readAllMessages(app.phone)).toEqual([]);
  });

  test('does not carry a recording from one chat into another', async () => {
    const {app, other, advanceTime} = await recordInGroup();
    await app.openRoute('DirectChat', {peerId: other.id});

    await app.pressControl(app.phone.runtime.context.i18n.t('composer.record'));
    await advanceTime(1010);

    expect(app.getByText('0:01 / 0:30')).toBeOnTheScreen();
  });

  test('stops recording when its chat is left', async () => {
    const {app} = await recordInGroup();

    await app.pressControl('Chats');

    expect(app.phone.fakes.microphone.isOpen).toBe(false);
  });

  test('is still there after leaving its chat and coming back', async () => {
    const {app, other, advanceTime} = await renderPair();
    await app.openRoute('DirectChat', {peerId: other.id});
    await app.pressControl(app.phone.runtime.context.i18n.t('composer.record'));
    await advanceTime(2010);
    await app.pressControl('Back');
    await advanceTime(5000);

    await app.openRoute('DirectChat', {peerId: other.id});
    await app.pressControl('Send voice message');

    expect(await readAllMessages(app.phone, other)).toMatchObject([
      {media: {durationMs: 2000}},
    ]);
  });
});

test('the microphone test plays back what it heard, and ends', async () => {
  const {app, advanceTime} = await renderPair();
  await app.openRoute('ConnectionCheck');

  await app.fireOn(app.getByHintText('Test microphone'), 'press');
  await advanceTime(3100);
  await advanceTime(3100);

  expect(app.phone.fakes.player.getPlayedFrames()).toHaveLength(150);
  expect(app.getByText('Say a few words and hear them back')).toBeOnTheScreen();
});
