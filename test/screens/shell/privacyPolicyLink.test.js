import appConfig from '../../../app.json';
import {renderPhone} from './renderPhone';

const POLICY_URL = 'https://example.org/privacy';

const openPrivacyPolicy = async ({hasInternet}) => {
  jest.replaceProperty(appConfig, 'privacyPolicyUrl', POLICY_URL);
  const app = await renderPhone();
  await app.runInAct(() => app.fakes.system.updateDeviceState({hasInternet}));
  await app.pressControl('Settings');
  await app.pressControl('Privacy policy');
  return app;
};

test('opens the configured address', async () => {
  const app = await openPrivacyPolicy({hasInternet: true});

  expect(app.fakes.system.openedTargets).toEqual([POLICY_URL]);
});

test('shows the bundled policy without internet', async () => {
  const app = await openPrivacyPolicy({hasInternet: false});

  expect(app.fakes.system.openedTargets).toEqual([]);
  expect(app.getByText(/^Earshot has no account/)).toBeOnTheScreen();
});
