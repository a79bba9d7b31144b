import {createTestNetwork} from '../../support/createTestNetwork';
import {renderPhones} from '../../support/renderPhones';
import {renderNewPhone} from './renderPhone';

const MAX_TAP_COUNT = 6;

const renderPermissionsStep = async () => {
  const app = await renderNewPhone();
  await app.typeText('Your name', 'Rin');
  await app.pressControl('Continue');
  return app;
};

test('says that everyone must install the app before losing signal', async () => {
  const app = await renderNewPhone();

  expect(
    app.getByText(/must install Earshot before you lose signal/),
  ).toBeOnTheScreen();
});

test('refuses an empty name', async () => {
  const app = await renderNewPhone();

  await app.pressControl('Continue');

  expect(app.getByText('Enter a name.')).toBeOnTheScreen();
});

test('refuses a 25-character name and keeps the draft', async () => {
  const app = await renderNewPhone();
  const name = 'x'.repeat(25);

  await app.typeText('Your name', name);
  await app.pressControl('Continue');

  expect(app.getByText('Use 24 characters or fewer.')).toBeOnTheScreen();
  expect(app.getByDisplayValue(name)).toBeOnTheScreen();
});

test('counts a family emoji as one character', async () => {
  const app = await renderNewPhone();

  await app.typeText('Your name', '👨‍👩‍👧');

  expect(
    app.getByText('1/24', {includeHiddenElements: true}),
  ).toBeOnTheScreen();
});

test('asks for every permission but the camera with one press', async () => {
  const app = await renderPermissionsStep();

  await app.pressControl('Allow');

  expect(app.fakes.permissions.statuses).toEqual({
    nearby: 'granted',
    location: 'granted',
    notifications: 'granted',
    microphone: 'granted',
    camera: 'denied',
  });
});

test('reaches Home with a badge when the permissions are skipped', async () => {
  const app = await renderPermissionsStep();

  await app.pressControl('Not now');

  expect(app.getControl('3 things to fix')).toBeOnTheScreen();
});

test('a first launch reaches a first transmission within 6 taps', async () => {
  const network = createTestNetwork();
  const phone = await network.addNewPhone({
    name: 'Rin',
    permissionStatus: 'denied',
  });
  const listener = await network.addPhone({name: 'Aiko', channel: 1, x: 10});
  const {
    screens: [app],
    advanceTime,
  } = await renderPhones({network, phones: [phone]});
  const tappedNames = ['Teal', 'Continue', 'Allow', 'Go online', 'Walkie'];

  await app.typeText('Your name', 'Rin');
  for (const name of tappedNames) {
    await app.pressControl(name);
  }
  await app.waitForText('1 nearby');
  await app.fireOn(app.getByText('Hold to talk'), 'pressIn');
  await advanceTime(1000);

  expect(listener.fakes.player.getPlayedFrames().length).toBeGreaterThan(0);
  expect(tappedNames.length + 1).toBeLessThanOrEqual(MAX_TAP_COUNT);
});
