import {updateSettings} from '../../../src/redux/settingsThunks';
import {renderPhone} from './renderPhone';

const LOCK_TITLE = 'Earshot is locked';

const renderLockablePhone = async () => {
  const app = await renderPhone({isOnline: true});
  await app.dispatch(updateSettings({lock: true}));
  app.fakes.biometrics.isAccepted = false;
  return app;
};

const leaveApp = async (app, durationMs) => {
  await app.runInAct(() => app.fakes.system.setForeground(false));
  await app.advanceTime(durationMs);
  await app.runInAct(() => app.fakes.system.setForeground(true));
};

const unlockApp = app => {
  app.fakes.biometrics.isAccepted = true;
  return app.pressControl('Unlock');
};

test('hides the content on launch', async () => {
  const app = await renderLockablePhone();

  await app.restartPhone();

  expect(app.getByText(LOCK_TITLE)).toBeOnTheScreen();
  expect(
    app.getByText('Channel 5', {includeHiddenElements: true}),
  ).not.toBeVisible();
});

test('does not lock after 29 s away', async () => {
  const app = await renderLockablePhone();

  await leaveApp(app, 29000);

  expect(app.queryByText(LOCK_TITLE)).toBeNull();
});

test('opens the prompt by itself on return', async () => {
  const app = await renderLockablePhone();
  await leaveApp(app, 30000);
  app.fakes.biometrics.isAccepted = true;

  await app.advanceTime(500);

  expect(app.queryByText(LOCK_TITLE)).toBeNull();
});

test('stays locked when the prompt is cancelled', async () => {
  const app = await renderLockablePhone();
  await leaveApp(app, 30000);

  await app.pressControl('Unlock');

  expect(app.getByText(LOCK_TITLE)).toBeOnTheScreen();
});

test('removes an open sheet while locked, and returns it with its draft', async () => {
  const app = await renderLockablePhone();
  await app.pressControl('Channel 5');
  await app.typeText('Passphrase (optional)', 'maple otter');

  await leaveApp(app, 30000);
  expect(
    app.queryByDisplayValue('maple otter', {includeHiddenElements: true}),
  ).toBeNull();
  await unlockApp(app);

  expect(app.getByDisplayValue('maple otter')).toBeOnTheScreen();
});

test('starts the SOS countdown without unlocking', async () => {
  const app = await renderLockablePhone();
  await leaveApp(app, 30000);

  await app.pressControl('SOS');

  expect(app.getByText(/Sending SOS/)).toBeOnTheScreen();
  expect(app.phone.getState().app.isLocked).toBe(true);
});
