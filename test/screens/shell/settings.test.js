import {renderPhone} from './renderPhone';

const renderSettings = async options => {
  const app = await renderPhone(options);
  await app.pressControl('Settings');
  return {...app, getSettings: () => app.phone.getState().settings};
};

test('shows the new name after a profile edit', async () => {
  const app = await renderSettings();
  await app.pressText('Edit name and color');

  await app.typeText('Your name', 'Rin Sato');
  await app.pressControl('Save');

  expect(app.getByText('Rin Sato')).toBeOnTheScreen();
});

test('asks before discarding a profile edit', async () => {
  const app = await renderSettings();
  await app.pressText('Edit name and color');
  await app.typeText('Your name', 'Rin Sato');

  await app.pressControl('Back');
  await app.pressControl('Discard');

  expect(app.getByText('Rin')).toBeOnTheScreen();
});

test('a Premium theme opens the Premium screen for a free user', async () => {
  const app = await renderSettings();

  await app.pressControl('Forest');

  expect(app.getControl('Restore purchase')).toBeOnTheScreen();
  expect(app.getSettings().theme).toBe(0);
});

test('a Premium user changes the theme', async () => {
  const app = await renderSettings({premium: true});

  await app.pressControl('Forest');

  expect(app.getByRole('radio', {name: 'Forest'})).toBeChecked();
});

test('the dark theme changes the text color', async () => {
  const app = await renderSettings();

  await app.pressText('Dark theme');
  await app.pressControl('On');

  expect(app.getByText('Rin')).toHaveStyle({color: '#F5EEEA'});
});

test('the text size scales the text', async () => {
  const app = await renderSettings();

  await app.pressText('Text size');
  await app.pressControl('Largest');

  expect(app.getByText('Rin')).toHaveStyle({fontSize: 16 * 1.3});
});

test('saves the chosen language', async () => {
  const app = await renderSettings();

  await app.pressText('Language');
  await app.pressText('Deutsch');

  expect(app.getSettings().language).toBe('de');
});

test('the app lock leads a phone without a screen lock to its settings', async () => {
  const app = await renderSettings();
  app.fakes.biometrics.hasScreenLock = false;

  await app.pressText('App lock');
  await app.pressControl('Open settings');

  expect(app.fakes.system.openedTargets).toEqual(['settings:security']);
  expect(app.getSettings().lock).toBe(false);
});

test('hides the app in recents', async () => {
  const app = await renderSettings();

  await app.pressText('Hide in recent apps');

  expect(app.fakes.system.isRecentsHidden).toBe(true);
});

test('reports a setting that a full disk did not save', async () => {
  const app = await renderSettings();
  app.fakes.keyValueStore.isFull = true;

  await app.pressText('Power saving');

  expect(app.getByText(/Free up space/)).toBeOnTheScreen();
  expect(app.getByRole('switch', {name: 'Power saving'})).not.toBeChecked();
});

test('leaves auto-delete off when its confirmation is cancelled', async () => {
  const app = await renderSettings();
  await app.pressText('Auto-delete');
  await app.pressControl('7 days');

  await app.pressControl('Cancel');

  expect(app.getSettings().autoDeleteDays).toBeNull();
});

test('erasing everything returns to onboarding with a new identity', async () => {
  const app = await renderSettings();
  const oldId = app.phone.id;

  await app.pressText('Erase everything');
  await app.pressControl('Erase');
  await app.waitForText('Your name');

  expect(app.phone.id).not.toBe(oldId);
});

test('warns that erasing ends an active SOS', async () => {
  const app = await renderSettings();
  await app.pressControl('SOS');
  await app.waitForText('Your SOS is active');
  await app.pressControl('Back');

  await app.pressText('Erase everything');

  expect(app.getByText(/nobody will be told/)).toBeOnTheScreen();
});

test('shows the bundled privacy policy, which names Google’s metrics', async () => {
  const app = await renderSettings();

  await app.pressText('Privacy policy');

  expect(
    app.getByText(/Play services collects Nearby performance metrics/),
  ).toBeOnTheScreen();
});

test('opens the text of a license', async () => {
  const app = await renderSettings();
  await app.pressText('Open-source licenses');

  await app.pressText('@babel/runtime');

  expect(app.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
});

test('shows the empty list of sister apps', async () => {
  const app = await renderSettings();

  await app.pressText('More apps from us');

  expect(app.getByText('No other apps yet')).toBeOnTheScreen();
});

describe('crash log', () => {
  const renderCrashLog = async () => {
    const app = await renderSettings();
    app.phone.runtime.context.logger.logError('voice', new RangeError('frame'));
    await app.pressText('Crash log');
    return app;
  };

  test('is shared as a file', async () => {
    const app = await renderCrashLog();

    await app.pressControl('Share crash log');

    expect(app.fakes.sharing.sharedFiles).toMatchObject([
      {name: 'earshot-crash-log.txt'},
    ]);
  });

  test('can be cleared', async () => {
    const app = await renderCrashLog();
    expect(app.getByText('RangeError')).toBeOnTheScreen();

    await app.pressControl('Clear log');

    expect(app.getByText('No problems recorded')).toBeOnTheScreen();
  });
});
