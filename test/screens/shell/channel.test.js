import {encodeInvite} from '../../../src/mesh/channel';
import {changeChannel} from '../../../src/redux/connectionThunks';
import {createChain} from '../../support/createTestNetwork';
import {renderPhones} from '../../support/renderPhones';
import {renderPhone} from './renderPhone';

const getChannel = app => app.phone.getState().connection.channel;

const renderSheet = async options => {
  const app = await renderPhone(options);
  await app.pressControl(/^Channel \d+$/);
  return app;
};

const renderScanner = async () => {
  const app = await renderPhone();
  await app.openRoute('ScanInvite');
  const scanCode = text => app.runInAct(() => app.fakes.views.scanCode(text));
  return {...app, scanCode};
};

describe('channel sheet', () => {
  test('saves a typed number and passphrase', async () => {
    const app = await renderSheet();

    await app.typeText('Channel number', '42');
    await app.typeText('Passphrase (optional)', ' owl ');
    await app.pressControl('Save');
    await app.waitForText('Channel 42');

    expect(getChannel(app)).toMatchObject({number: 42, passphrase: 'owl'});
  });

  test.each(['', '0', '100', '4a'])(
    'refuses the number "%s" and keeps the draft',
    async text => {
      const app = await renderSheet();

      await app.typeText('Channel number', text);
      await app.pressControl('Save');

      expect(app.getByText('Enter a channel from 1 to 99.')).toBeOnTheScreen();
      expect(app.getByLabelText('Channel number')).toHaveDisplayValue(text);
    },
  );

  test('steps from 99 to 1', async () => {
    const app = await renderSheet({channel: 99});

    await app.pressControl('Next channel');

    expect(app.getByLabelText('Channel number')).toHaveDisplayValue('01');
  });

  test('keeps a draft when it is closed by mistake', async () => {
    const app = await renderSheet();
    await app.typeText('Passphrase (optional)', 'maple otter');

    await app.pressControl('Close');
    await app.pressControl('Channel 5');

    expect(app.getByDisplayValue('maple otter')).toBeOnTheScreen();
  });

  test('saves the draft before showing its invite', async () => {
    const app = await renderSheet();
    await app.typeText('Channel number', '42');

    await app.pressControl('Invite with QR code');

    expect(app.getByLabelText('QR code')).toBeOnTheScreen();
    expect(app.getByText('Channel 42')).toBeOnTheScreen();
  });

  test('returns to a recent channel with one press', async () => {
    const app = await renderPhone();
    await app.dispatch(changeChannel({number: 9}));
    await app.pressControl('Channel 9');

    await app.pressText('Channel 5');

    expect(getChannel(app).number).toBe(5);
  });

  test('asks before a new group takes the user away from people in range', async () => {
    const {network, phones} = await createChain(['Rin', 'Aiko']);
    const {
      screens: [app],
    } = await renderPhones({network, phones: [phones[0]]});
    await app.pressControl('Channel 5');

    await app.pressControl('Create private group');

    expect(app.getByText(/You'll leave channel 5/)).toBeOnTheScreen();
    expect(getChannel(app).passphrase).toBeNull();
  });
});

test('a new private group shows its passphrase and invite', async () => {
  const app = await renderPhone();

  await app.pressControl('Create private group');
  await app.waitForText('Invite');

  expect(app.getByText(getChannel(app).passphrase)).toBeOnTheScreen();
  expect(app.getByLabelText('QR code')).toBeOnTheScreen();
});

test('a new private group goes online for the people who scan it', async () => {
  const app = await renderPhone();

  await app.pressControl('Create private group');
  await app.waitForText('Done');

  expect(app.getControl('Done')).toBeOnTheScreen();
  expect(app.phone.getState().connection.status).toBe('online');
});

describe('invite scanner', () => {
  const INVITE = {number: 12, passphrase: null};

  test('switches nothing before the confirmation', async () => {
    const app = await renderScanner();

    await app.scanCode(encodeInvite(INVITE));

    expect(app.getByText('Join channel 12?')).toBeOnTheScreen();
    expect(getChannel(app).number).toBe(5);
  });

  test('joins and goes online after the confirmation', async () => {
    const app = await renderScanner();
    await app.scanCode(encodeInvite(INVITE));

    await app.pressControl('Join');

    expect(app.getByText('Channel 12')).toBeOnTheScreen();
    expect(app.getByRole('switch', {name: 'Online'})).toBeChecked();
  });

  test('ignores a second code during the confirmation', async () => {
    const app = await renderScanner();
    await app.scanCode(encodeInvite(INVITE));

    await app.scanCode(encodeInvite({number: 66, passphrase: null}));
    await app.pressControl('Join');

    expect(getChannel(app).number).toBe(12);
  });

  test('says that a foreign code is no invite', async () => {
    const app = await renderScanner();

    await app.scanCode('WIFI:S:Hut;T:WPA;P:secret;;');

    expect(
      app.getByText("That code isn't an Earshot invite"),
    ).toBeOnTheScreen();
  });

  test('links to the settings when the camera is refused', async () => {
    const app = await renderPhone();
    app.fakes.permissions.statuses.camera = 'blocked';
    await app.openRoute('ScanInvite');

    await app.pressControl('Open settings');

    expect(app.fakes.system.openedTargets).toEqual(['settings:app']);
  });

  test('offers a retry when the camera fails', async () => {
    const app = await renderScanner();

    await app.runInAct(() => app.fakes.views.cameraProps.onError(new Error()));

    expect(app.getControl('Try again')).toBeOnTheScreen();
  });
});
