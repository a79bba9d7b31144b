import {AccessibilityInfo} from 'react-native';

import {setLockState} from '../../../src/redux/appSlice';
import {refreshChecks} from '../../../src/redux/checksThunks';
import {selectBlockedPeers} from '../../../src/redux/peersSlice';
import {endSos} from '../../../src/redux/sosThunks';
import {sendTextTo} from '../../messaging/messagingHelpers';
import {
  deliverSos,
  getOwnSos,
  FIRST_POSITION,
  SECOND_POSITION,
} from '../../sos/sosHelpers';
import {createChain} from '../../support/createTestNetwork';
import {renderPhones} from '../../support/renderPhones';
import {getArrowDeg} from './getArrowDeg';

/** Shows Rin's phone, at the meadow, after Jonas sent an SOS from the hut. */
const renderAlert = async ({preparePhones, names = ['Rin', 'Jonas']} = {}) => {
  const {network, phones} = await createChain(names);
  const [receiver, sender] = phones;
  receiver.fakes.location.position = SECOND_POSITION;
  sender.fakes.location.position = FIRST_POSITION;
  await preparePhones?.(receiver, sender);
  for (const phone of phones.slice(1)) {
    await deliverSos(network, phone);
  }
  const view = await renderPhones({network, phones: [receiver]});
  await view.advanceTime(2000);
  return {...view, screen: view.screens[0], sender, fakes: receiver.fakes};
};

describe('the way to the sender', () => {
  test('is shown with direction, age, accuracy and coordinates', async () => {
    const {screen} = await renderAlert();

    expect(screen.getByText('north-west · just now · ±9 m')).toBeOnTheScreen();
    expect(screen.getByText(/46\.57712, 8\.00531/)).toBeOnTheScreen();
  });

  test('follows the heading, corrected to true north', async () => {
    const {screen, runInAct, fakes} = await renderAlert({
      preparePhones: receiver => {
        receiver.fakes.compass.declinationDeg = 15;
      },
    });

    await runInAct(() => fakes.compass.setHeading(270));

    expect(getArrowDeg(screen)).toBe(315 - 285);
    expect(screen.getByLabelText('860 m · ahead to your right')).toBeTruthy();
  });

  test('is a cardinal direction without a compass sensor', async () => {
    const {screen} = await renderAlert({
      preparePhones: receiver => {
        receiver.fakes.compass.isPresent = false;
      },
    });

    expect(screen.getByText(/has no compass/)).toBeOnTheScreen();
    expect(screen.getByLabelText('860 m · north-west')).toBeTruthy();
  });

  test('says that this phone may not use its location', async () => {
    const {screen} = await renderAlert({
      preparePhones: receiver => {
        receiver.fakes.permissions.statuses.location = 'denied';
        return receiver.dispatch(refreshChecks());
      },
    });

    expect(screen.getByText(/not allowed to use your location/)).toBeTruthy();
  });

  test('says that the sender has no location', async () => {
    const {screen} = await renderAlert({
      preparePhones: (receiver, sender) => {
        sender.fakes.location.position = null;
      },
    });

    expect(screen.getByText(/No location yet/)).toBeOnTheScreen();
  });

  test('stops its sensors when the app leaves the screen', async () => {
    const {runInAct, fakes} = await renderAlert();
    const countWatchers = () =>
      fakes.location.watchers.size + fakes.compass.watchers.size;
    expect(countWatchers()).toBe(2);

    await runInAct(() => fakes.system.setForeground(false));

    expect(countWatchers()).toBe(0);
  });
});

test('TalkBack announces the alert', async () => {
  AccessibilityInfo.announceForAccessibility.mockClear();

  await renderAlert();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'SOS · Jonas needs help',
  );
});

test('the alert hides the chat beneath it', async () => {
  const {screen} = await renderAlert({
    preparePhones: (receiver, sender) => sendTextTo(sender, null, 'secret'),
  });

  expect(screen.queryByText('secret')).toBeNull();
  expect(
    screen.getByText('secret', {includeHiddenElements: true}),
  ).toBeTruthy();
});

test('"I\'m on my way" silences the alarm and tells the sender', async () => {
  const {screen, advanceTime, sender, fakes} = await renderAlert();

  await screen.pressControl("I'm on my way");
  await advanceTime(500);

  expect(fakes.sounds.isAlarmOn).toBe(false);
  expect(getOwnSos(sender).receivers[0].isOnWay).toBe(true);
});

test('a double tap does not take back the offer to help', async () => {
  const {screen, advanceTime, sender} = await renderAlert();
  await screen.pressControl("I'm on my way");

  await screen.pressControl("I can't come");
  await advanceTime(500);

  expect(getOwnSos(sender).receivers[0].isOnWay).toBe(true);
});

test('a closed alert stays on Home and opens again', async () => {
  const {screen} = await renderAlert();
  await screen.pressControl('Silence alarm');
  await screen.pressControl('Close');

  await screen.pressControl(/Jonas needs help/);

  expect(screen.getControl("I'm on my way")).toBeOnTheScreen();
});

test('a dismissed alert opens again from its line in the chat', async () => {
  const {screen} = await renderAlert();
  await screen.pressControl('Dismiss');
  expect(screen.queryByText('Jonas needs help')).toBeNull();

  await screen.pressText('View SOS');

  expect(screen.getByText('Jonas needs help')).toBeOnTheScreen();
});

test('Talk opens the walkie-talkie with the sender as its target', async () => {
  const {screen, sender} = await renderAlert();

  await screen.pressControl('Talk');

  expect(screen.phone.getState().voice.targetPeerId).toBe(sender.id);
});

test('Message opens the chat with the sender', async () => {
  const {screen} = await renderAlert();

  await screen.pressControl('Message');

  expect(screen.getByText(/End-to-end encrypted/i)).toBeOnTheScreen();
});

test('Block asks first, then blocks', async () => {
  const {screen} = await renderAlert();
  await screen.pressControl('Block');
  expect(screen.getByText('Block Jonas?')).toBeOnTheScreen();

  await screen.pressControl('Block');

  expect(selectBlockedPeers(screen.phone.getState())).toHaveLength(1);
});

describe('while the app is locked', () => {
  const lockApp = receiver => {
    receiver.fakes.biometrics.isAccepted = false;
    receiver.dispatch(setLockState(true));
  };

  test('Message leads to the lock, not to the chat', async () => {
    const {screen} = await renderAlert({preparePhones: lockApp});

    await screen.pressControl('Message');

    expect(screen.queryByText(/End-to-end encrypted/i)).toBeNull();
  });

  test('Block needs the lock to be opened', async () => {
    const {screen} = await renderAlert({preparePhones: lockApp});

    await screen.pressControl('Block');
    await screen.pressControl('Block');

    expect(selectBlockedPeers(screen.phone.getState())).toEqual([]);
  });
});

test('several alerts share one screen', async () => {
  const {screen} = await renderAlert({names: ['Rin', 'Jonas', 'Aiko']});

  await screen.pressControl('Aiko');

  expect(screen.getByText('2 people need help')).toBeOnTheScreen();
  expect(screen.getByText('Aiko needs help')).toBeOnTheScreen();
});

test('an open alert turns into "is safe" when the SOS ends', async () => {
  const {screen, runInAct, sender} = await renderAlert();

  await runInAct(() => sender.dispatch(endSos()));
  await screen.waitForText('Jonas is safe');
  await screen.pressControl('Done');

  expect(screen.queryByText('Jonas is safe')).toBeNull();
});
