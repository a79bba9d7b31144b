import {restorePremium} from '../../../src/redux/premiumThunks';
import {shareLocation} from '../../../src/redux/sosThunks';
import {MINUTE_MS} from '../../../src/utils/time';
import {
  getConversationId,
  readAllMessages,
} from '../../messaging/messagingHelpers';
import {FIRST_POSITION, SECOND_POSITION} from '../../sos/sosHelpers';
import {createChain} from '../../support/createTestNetwork';
import {renderPhones} from '../../support/renderPhones';
import {getArrowDeg} from './getArrowDeg';

const METERS_PER_DEGREE = 111195.08;

const renderPair = async options => {
  const {network, phones} = await createChain(
    ['Rin', 'Aiko'].map(name => ({name, ...options})),
  );
  const [rin, aiko] = phones;
  rin.fakes.location.position = SECOND_POSITION;
  await rin.dispatch(restorePremium());
  const view = await renderPhones({network, phones: [rin]});

  const receiveLocation = async (position, ageMs = 0) => {
    const measuredAtMs = aiko.fakes.clock.getWallClockMs() - ageMs;
    const fix = {...position, measuredAtMs};
    await view.runInAct(() =>
      aiko.dispatch(shareLocation(getConversationId(aiko), fix)),
    );
    await view.advanceTime(500);
    await view.advanceTime(2000);
  };
  return {...view, screen: view.screens[0], rin, aiko, receiveLocation};
};

const openShareDialog = async ({screen, advanceTime}) => {
  await screen.pressControl('Attach');
  await screen.pressControl('Location');
  await advanceTime(2000);
};

describe('sharing', () => {
  test('on a public channel warns first, and sends nothing yet', async () => {
    const view = await renderPair();

    await openShareDialog(view);

    expect(view.screen.getByText(/This channel is public/)).toBeOnTheScreen();
    expect(await readAllMessages(view.rin)).toEqual([]);
  });

  test('sends the position with its accuracy', async () => {
    const view = await renderPair({passphrase: 'owl'});
    await openShareDialog(view);

    await view.screen.pressControl('Share');
    await view.advanceTime(500);

    expect(await readAllMessages(view.aiko)).toMatchObject([
      {kind: 'location', ...SECOND_POSITION},
    ]);
  });

  test('in a direct chat needs no warning on a public channel', async () => {
    const view = await renderPair();
    await view.screen.openRoute('DirectChat', {peerId: view.aiko.id});
    await openShareDialog(view);

    await view.screen.pressControl('Share');
    await view.advanceTime(500);

    expect(await readAllMessages(view.aiko, view.rin)).toMatchObject([
      SECOND_POSITION,
    ]);
  });

  test('quotes the message that is replied to', async () => {
    const view = await renderPair({passphrase: 'owl'});
    await view.receiveLocation(FIRST_POSITION);
    await view.screen.longPressControl(/860 m/);
    await view.screen.pressControl('Reply');
    await openShareDialog(view);

    await view.screen.pressControl('Share');
    await view.advanceTime(500);

    const messages = await readAllMessages(view.rin);
    expect(messages.at(-1).replyTo.senderId).toBe(view.aiko.id);
  });

  test('waits for a fix', async () => {
    const view = await renderPair();
    view.rin.fakes.location.position = null;

    await openShareDialog(view);

    expect(view.screen.getByText('Finding your location…')).toBeOnTheScreen();
    expect(view.screen.getControl('Share publicly')).toBeDisabled();
  });

  test('shows a failed save and stays open', async () => {
    const view = await renderPair();
    await openShareDialog(view);
    view.rin.fakes.keyValueStore.isFull = true;

    await view.screen.pressControl('Share publicly');

    expect(view.screen.getByText(/Free up space/)).toBeOnTheScreen();
  });

  test('stops GPS once the location is sent', async () => {
    const view = await renderPair();
    await openShareDialog(view);

    await view.screen.pressControl('Share publicly');

    expect(view.rin.fakes.location.watchers.size).toBe(0);
  });
});

describe('a received location', () => {
  test('shows distance, arrow, age and accuracy', async () => {
    const {screen, receiveLocation} = await renderPair();

    await receiveLocation(FIRST_POSITION, 3 * MINUTE_MS);

    expect(screen.getByText('860 m')).toBeOnTheScreen();
    expect(screen.getByText('north-west · 3 min ago · ±9 m')).toBeOnTheScreen();
    expect(getArrowDeg(screen)).toBe(315);
  });

  test.each([
    [999, '999 m'],
    [999.6, '1.0 km'],
  ])('%d m away reads "%s"', async (distanceM, expectedText) => {
    const {screen, receiveLocation} = await renderPair();

    await receiveLocation({
      ...SECOND_POSITION,
      lat: SECOND_POSITION.lat + distanceM / METERS_PER_DEGREE,
    });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('says so when this phone has no fix', async () => {
    const {screen, rin, receiveLocation} = await renderPair();
    rin.fakes.location.position = null;

    await receiveLocation(FIRST_POSITION);

    expect(screen.getByText('Finding your location…')).toBeOnTheScreen();
  });

  test('says so when the own fix is old', async () => {
    const {screen, rin, receiveLocation} = await renderPair();
    const measuredAtMs = rin.fakes.clock.getWallClockMs() - 20 * MINUTE_MS;
    Object.assign(rin.fakes.location, {
      position: null,
      lastFix: {...SECOND_POSITION, measuredAtMs},
    });

    await receiveLocation(FIRST_POSITION);

    expect(screen.getByText(/where you were 20 min ago/)).toBeOnTheScreen();
  });

  test('shares one GPS watch with other bubbles, until the tab is left', async () => {
    const {screen, rin, receiveLocation} = await renderPair();
    await receiveLocation(FIRST_POSITION);
    await receiveLocation(FIRST_POSITION);
    expect(rin.fakes.location.watchers.size).toBe(1);

    await screen.pressControl('Settings');

    expect(rin.fakes.location.watchers.size).toBe(0);
  });

  test('opens the Premium screen for a free user', async () => {
    const {screen, receiveLocation} = await renderPair();
    await receiveLocation(FIRST_POSITION);

    await screen.pressText('860 m');

    expect(screen.queryByText('Find Aiko')).toBeNull();
    expect(screen.getControl(/Restore/)).toBeOnTheScreen();
  });

  test('opens the compass, which points to the latest location', async () => {
    const {screen, receiveLocation} = await renderPair({premium: true});
    await receiveLocation(FIRST_POSITION);
    await receiveLocation({
      ...SECOND_POSITION,
      lon: SECOND_POSITION.lon + 0.01,
    });

    await screen.pressText('860 m');

    expect(screen.getByText('Find Aiko')).toBeOnTheScreen();
    expect(screen.getByText('to your right · ±6 m')).toBeOnTheScreen();
  });
});

test('the alarm test rings on this phone only, and stops by itself', async () => {
  const {screen, advanceTime, rin, aiko} = await renderPair();
  await screen.openRoute('ConnectionCheck');

  await screen.fireOn(screen.getByHintText('Test the alarm'), 'press');
  await advanceTime(4000);

  expect(rin.fakes.sounds).toMatchObject({
    alarmStartCount: 1,
    isAlarmOn: false,
  });
  expect(aiko.fakes.sounds.alarmStartCount).toBe(0);
});
