import {renderPhone} from './renderPhone';

test('a keychain error shows a retry screen that keeps the identity', async () => {
  const app = await renderPhone();
  const {id} = app.phone;
  app.fakes.keychain.isBroken = true;
  await app.restartPhone();
  expect(app.getByText("Earshot couldn't start")).toBeOnTheScreen();

  app.fakes.keychain.isBroken = false;
  await app.pressControl('Try again');
  await app.waitForText('Channel 5');

  expect(app.phone.id).toBe(id);
});

describe('a screen that fails to render', () => {
  const renderFailedScreen = async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const app = await renderPhone();
    app.fakes.views.QrCamera = () => {
      throw new TypeError('camera view is unavailable');
    };
    await app.openRoute('ScanInvite');
    return app;
  };

  afterEach(() => console.error.mockRestore());

  test('is logged', async () => {
    const app = await renderFailedScreen();

    expect(app.phone.loggedErrors).toMatchObject([{scope: 'render'}]);
  });

  test('leaves SOS working', async () => {
    const app = await renderFailedScreen();

    await app.pressControl('SOS');

    expect(app.getByText(/Sending SOS/)).toBeOnTheScreen();
  });

  test('returns to Home on retry', async () => {
    const app = await renderFailedScreen();

    await app.pressControl('Try again');

    expect(app.getByText('Channel 5')).toBeOnTheScreen();
  });
});
