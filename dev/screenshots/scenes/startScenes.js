import {encodeInvite} from '../../../src/mesh/channel';
import {changeChannel, goOnline} from '../../../src/redux/connectionThunks';
import {updateSettings} from '../../../src/redux/settingsThunks';
import {SAMPLE_PASSPHRASE} from '../samplePhones';

const typeName = async (driver, name) => {
  await driver.addNewPhone({permissionStatus: 'denied'});
  await driver.typeText(driver.t('profile.name'), name);
};

const openChannelSheet = driver =>
  driver.press(driver.t('common.channel', {number: 5}));

const openScanner = async driver => {
  const {fakes} = await driver.addPhone();
  await driver.openRoute('ScanInvite');
  return fakes;
};

export default {
  launch: async driver => {
    const phone = await driver.addPhone();
    phone.fakes.keychain.getSecret = () => new Promise(() => {});
    phone.restart();
  },
  'launch-error': async driver => {
    const phone = await driver.addPhone();
    phone.fakes.keychain.isBroken = true;
    await phone.restart();
  },
  onboarding: driver => typeName(driver, 'Rin'),
  'onboarding-error': async driver => {
    await typeName(driver, '');
    await driver.press(driver.t('common.continue'));
  },
  permissions: async driver => {
    await typeName(driver, 'Rin');
    await driver.press(driver.t('common.continue'));
  },
  'permission-rationale': async driver => {
    await driver.addPhone({isOnline: false, permissionStatus: 'denied'});
    await driver.openRoute('PermissionRationale', {permission: 'microphone'});
  },
  'home-first-launch': async driver => {
    const {fakes} = await driver.addPhone({channel: 1, isOnline: false});
    fakes.system.updateDeviceState({isBatteryOptimized: true});
  },
  'home-searching': driver => driver.addPhone({passphrase: SAMPLE_PASSPHRASE}),
  'home-alone': async driver => {
    await driver.addPhone();
    await driver.advanceTime(30000);
  },
  'home-radios-off': async driver => {
    const phone = await driver.addPhone({channel: 88, isOnline: false});
    phone.fakes.nearby.setRadioState({isBluetoothOn: false, isWifiOn: false});
    await phone.dispatch(goOnline());
  },
  'home-interrupted': async driver => {
    const {fakes} = await driver.addPhone();
    fakes.nearby.setRadioState({isBluetoothOn: false, isWifiOn: false});
    await driver.advanceTime(5000);
  },
  'home-low-battery': async driver => {
    const {rin} = await driver.addSamplePhones(['aiko']);
    rin.fakes.system.updateDeviceState({batteryLevel: 0.18});
  },
  'channel-sheet': async driver => {
    const phone = await driver.addPhone({channel: 1});
    await phone.dispatch(
      changeChannel({number: 5, passphrase: SAMPLE_PASSPHRASE}),
    );
    await openChannelSheet(driver);
  },
  'channel-sheet-error': async driver => {
    await driver.addPhone();
    await openChannelSheet(driver);
    await driver.typeText(driver.t('channel.number'), '100');
    await driver.press(driver.t('common.save'));
  },
  'invite-private': async driver => {
    await driver.addSamplePhones(['aiko'], {passphrase: SAMPLE_PASSPHRASE});
    await driver.openRoute('Invite');
  },
  'invite-public': async driver => {
    await driver.addPhone({isOnline: false});
    await driver.openRoute('Invite');
  },
  'scan-camera': openScanner,
  'scan-confirm': async driver => {
    const {views} = await openScanner(driver);
    views.scanCode(encodeInvite({number: 12, passphrase: SAMPLE_PASSPHRASE}));
  },
  'scan-foreign': async driver => {
    const {views} = await openScanner(driver);
    views.scanCode('https://example.com');
  },
  'scan-denied': async driver => {
    await driver.addPhone({isOnline: false, permissionStatus: 'blocked'});
    await driver.openRoute('ScanInvite');
  },
  lock: async driver => {
    const phone = await driver.addPhone();
    await phone.dispatch(updateSettings({lock: true}));
    phone.fakes.biometrics.isAccepted = false;
    await phone.restart();
  },
};
