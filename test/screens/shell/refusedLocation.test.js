import {renderPhone} from './renderPhone';

const renderWithoutLocation = async () => {
  const app = await renderPhone();
  app.fakes.permissions.statuses.location = 'denied';
  app.fakes.permissions.answers.location = 'denied';
  await app.runInAct(() => app.fakes.system.updateDeviceState({}));
  return app;
};

test('explains when Nearby needs the refused location permission', async () => {
  const app = await renderWithoutLocation();
  app.fakes.nearby.startErrorCode = 'MISSING_PERMISSION_ACCESS_COARSE_LOCATION';

  await app.pressControl('Online');
  await app.advanceTime(1000);

  expect(app.getByText(/Allow and turn on Location/)).toBeOnTheScreen();
});

test('shows the rationale after a refusal in the connection check', async () => {
  const app = await renderWithoutLocation();
  await app.openRoute('ConnectionCheck');

  await app.pressControl('Fix: Location');

  expect(app.getByText('Earshot needs your permission')).toBeOnTheScreen();
});
