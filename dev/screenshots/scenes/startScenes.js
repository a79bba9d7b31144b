import {encodeInvite} from '../../../src/mesh/channel';
import {changeChannel, goOnline} from '../../../src/redux/connectionThunks';
import {updateSettings} from '../../../src/redux/settingsThunks';
import {SAMPLE_PASSPHRASE} from '../sampleCast';

const typeName = async (stage, name) => {
  await stage.addNewPhone({permissionStatus: 'denied'});
  await stage.typeText(stage.t('profile.name'), name);
};

const openChannelSheet = stage =>
  stage.press(stage.t('common.channel', {number: 5}));

const openScanner = async stage => {
  const {fakes} = await stage.addPhone();
  await stage.openRoute('ScanInvite');
  return fakes;
};

export default {
  launch: async stage => {
    const phone = await stage.addPhone();
    phone.fakes.keychain.getSecret = () => new Promise(() => {});
    phone.restart();
  },
  'launch-error': async stage => {
    const phone = await stage.addPhone();
    phone.fakes.keychain.isBroken = true;
    await phone.restart();
  },
  onboarding: stage => typeName(stage, 'Rin'),
  'onboarding-error': async stage => {
    await typeName(stage, '');
    await stage.press(stage.t('common.continue'));
  },
  permissions: async stage => {
    await typeName(stage, 'Rin');
    await stage.press(stage.t('common.continue'));
  },
  'permission-rationale': async stage => {
    await stage.addPhone({isOnline: false, permissionStatus: 'denied'});
    await stage.openRoute('PermissionRationale', {permission: 'microphone'});
  },
  'home-first-launch': async stage => {
    const {fakes} = await stage.addPhone({channel: 1, isOnline: false});
    fakes.system.updateDeviceState({isBatteryOptimized: true});
  },
  'home-searching': stage => stage.addPhone({passphrase: SAMPLE_PASSPHRASE}),
  'home-alone': async stage => {
    await stage.addPhone();
    await stage.advanceTime(30000);
  },
  'home-radios-off': async stage => {
    const phone = await stage.addPhone({channel: 88, isOnline: false});
    phone.fakes.nearby.setRadioState({isBluetoothOn: false, isWifiOn: false});
    await phone.dispatch(goOnline());
  },
  'home-interrupted': async stage => {
    const {fakes} = await stage.addPhone();
    fakes.nearby.setRadioState({isBluetoothOn: false, isWifiOn: false});
    await stage.advanceTime(5000);
  },
  'home-low-battery': async stage => {
    const {rin} = await stage.addCast(['aiko']);
    rin.fakes.system.updateDeviceState({batteryLevel: 0.18});
  },
  'channel-sheet': async stage => {
    const phone = await stage.addPhone({channel: 1});
    await phone.dispatch(
      changeChannel({number: 5, passphrase: SAMPLE_PASSPHRASE}),
    );
    await openChannelSheet(stage);
  },
  'channel-sheet-error': async stage => {
    await stage.addPhone();
    await openChannelSheet(stage);
    await stage.typeText(stage.t('channel.number'), '100');
    await stage.press(stage.t('common.save'));
  },
  'invite-private': async stage => {
    await stage.addCast(['aiko'], {passphrase: SAMPLE_PASSPHRASE});
    await stage.openRoute('Invite');
  },
  'invite-public': async stage => {
    await stage.addPhone({isOnline: false});
    await stage.openRoute('Invite');
  },
  'scan-camera': openScanner,
  'scan-confirm': async stage => {
    const {views} = await openScanner(stage);
    views.scanCode(encodeInvite({number: 12, passphrase: SAMPLE_PASSPHRASE}));
  },
  'scan-foreign': async stage => {
    const {views} = await openScanner(stage);
    views.scanCode('https://example.com');
  },
  'scan-denied': async stage => {
    await stage.addPhone({isOnline: false, permissionStatus: 'blocked'});
    await stage.openRoute('ScanInvite');
  },
  lock: async stage => {
    const phone = await stage.addPhone();
    await phone.dispatch(updateSettings({lock: true}));
    phone.fakes.biometrics.isAccepted = false;
    await phone.restart();
  },
};
