import {setLockState} from '../../../src/redux/appSlice';
import {COUNTDOWN_MS, getOwnSos, FIRST_POSITION} from '../../sos/sosHelpers';
import {createChain} from '../../support/createTestNetwork';
import {renderPhones} from '../../support/renderPhones';

const renderSender = async (names = ['Jonas']) => {
  const {network, phones} = await createChain(names);
  phones[0].fakes.location.position = FIRST_POSITION;
  const view = await renderPhones({network, phones: [phones[0]]});
  const [screen] = view.screens;
  const sendSos = async () => {
    await screen.pressControl('SOS');
    await view.advanceTime(COUNTDOWN_MS + 500);
  };
  return {...view, screen, sendSos, fakes: phones[0].fakes};
};

test('the countdown says who is in reach, and can be cancelled', async () => {
  const {screen, advanceTime} = await renderSender(['Jonas', 'Rin']);
  await screen.pressControl('SOS');
  expect(
    screen.getByText(/to 1 person in range on channel 5/),
  ).toBeOnTheScreen();

  await screen.pressControl('Cancel');
  await advanceTime(COUNTDOWN_MS);

  expect(getOwnSos(screen.phone)).toBeNull();
});

test('alone, it says so, with large coordinates and the dialer', async () => {
  const {screen, sendSos, fakes} = await renderSender();
  await sendSos();

  await screen.pressControl('Call emergency services');

  expect(screen.getByText('Nobody has received it yet')).toBeOnTheScreen();
  expect(screen.getByText(/46\.57712, 8\.00531/)).toBeOnTheScreen();
  expect(fakes.system.openedTargets).toEqual(['dialer']);
});

test('it lists who received the SOS', async () => {
  const {screen, sendSos} = await renderSender(['Jonas', 'Rin']);

  await sendSos();

  expect(screen.getByText('Received by 1 person')).toBeOnTheScreen();
  expect(screen.getByText('Rin')).toBeOnTheScreen();
});

test('with the radios off, it says what prevents sending and opens the setting', async () => {
  const {screen, sendSos, runInAct, fakes} = await renderSender();
  await runInAct(() =>
    fakes.nearby.setRadioState({isBluetoothOn: false, isWifiOn: false}),
  );
  await sendSos();

  await screen.pressControl('Fix');

  expect(screen.getByText('Your SOS is not being sent')).toBeOnTheScreen();
  expect(screen.getByText(/Turn on Bluetooth and Wi-Fi/)).toBeOnTheScreen();
  expect(fakes.system.openedTargets).toEqual(['settings:bluetooth']);
});

test('with a full disk, it warns that the SOS needs the app to stay open', async () => {
  const {screen, sendSos, fakes} = await renderSender();
  fakes.keyValueStore.isFull = true;

  await sendSos();

  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
});

test('it is on Home after a restart, until "I\'m safe" is confirmed', async () => {
  const {screen, sendSos} = await renderSender();
  await sendSos();
  await screen.restartPhone();

  await screen.pressControl(/Your SOS is active/);
  await screen.pressControl("I'm safe");
  await screen.pressControl('End SOS');

  expect(screen.queryByText('Your SOS is active')).toBeNull();
});

test('it can be sent while the app is locked', async () => {
  const {screen, sendSos} = await renderSender();
  await screen.dispatch(setLockState(true));

  await sendSos();

  expect(screen.getByText('Your SOS is active')).toBeOnTheScreen();
  expect(screen.phone.getState().app.isLocked).toBe(true);
});
