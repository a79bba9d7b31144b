import {updateSettings} from '../../../src/redux/settingsThunks';
import {AppError} from '../../../src/utils/AppError';
import {SAMPLE_SISTER_APPS} from '../../sampleSisterApps';

const openSettings = async (stage, phoneOptions) => {
  const phone = await stage.addPhone(phoneOptions);
  await stage.openRoute('Home', {screen: 'Settings'});
  return phone;
};

/** Returns a scene of one screen. `preparePhone` runs before it opens. */
const showScreen = (routeName, preparePhone) => async stage => {
  const phone = await stage.addPhone();
  await preparePhone?.(phone);
  await stage.openRoute(routeName);
};

const pressSetting = labelKey => async stage => {
  await openSettings(stage);
  await stage.press(stage.t(labelKey));
};

const scrollToSetting = labelKey => async stage => {
  await openSettings(stage);
  await stage.scrollTo(stage.t(labelKey));
};

export default {
  'tab-top': openSettings,
  'tab-privacy': scrollToSetting('settings.hideRecents'),
  'tab-about': scrollToSetting('sisterApps.title'),
  'tab-premium-theme': async stage => {
    const phone = await openSettings(stage, {premium: true});
    await phone.dispatch(updateSettings({theme: 2}));
    await stage.scrollTo(stage.t('settings.theme'));
  },
  'text-size': pressSetting('settings.textSize'),
  'auto-delete-confirm': async stage => {
    await pressSetting('settings.autoDelete')(stage);
    await stage.press(stage.t('settings.days', {count: 7}));
  },
  'erase-confirm': pressSetting('settings.erase'),
  'erase-during-sos': async stage => {
    await openSettings(stage);
    await stage.press(stage.t('common.sos'));
    await stage.advanceTime(4000);
    await stage.press(stage.t('common.back'));
    await stage.press(stage.t('settings.erase'));
  },
  snackbar: async stage => {
    const {fakes} = await openSettings(stage);
    fakes.keyValueStore.isFull = true;
    await stage.press(stage.t('settings.powerSaving'));
  },
  'no-screen-lock': async stage => {
    const {fakes} = await openSettings(stage);
    fakes.biometrics.hasScreenLock = false;
    await stage.press(stage.t('settings.appLock'));
  },
  profile: showScreen('Profile'),
  language: showScreen('Language'),
  'check-passed': showScreen('ConnectionCheck'),
  'check-failed': showScreen('ConnectionCheck', ({fakes}) => {
    fakes.nearby.setRadioState({isWifiOn: false});
    fakes.system.updateDeviceState({
      isBatteryOptimized: true,
      canUseFullScreenIntent: false,
    });
  }),
  'check-no-play-services': showScreen('ConnectionCheck', ({fakes}) =>
    fakes.system.updateDeviceState({hasPlayServices: false}),
  ),
  'premium-offer': showScreen('Premium'),
  'premium-offline': async stage => {
    await showScreen('Premium', ({fakes}) =>
      fakes.system.updateDeviceState({hasInternet: false}),
    )(stage);
    await stage.press(stage.t('premium.buy'));
  },
  'premium-pending': async stage => {
    await showScreen('Premium', ({fakes}) => {
      fakes.billing.ownership = 'pending';
    })(stage);
    await stage.press(stage.t('premium.restore'));
  },
  'premium-owned': showScreen('Premium', phone =>
    phone.dispatch(updateSettings({premium: true})),
  ),
  'sister-apps-empty': showScreen('SisterApps'),
  'sister-apps': stage => {
    stage.setSisterApps(SAMPLE_SISTER_APPS);
    return showScreen('SisterApps')(stage);
  },
  'privacy-policy': showScreen('PrivacyPolicy'),
  licenses: showScreen('Licenses'),
  'license-text': async stage => {
    await showScreen('Licenses')(stage);
    await stage.press('@babel/runtime');
  },
  'crash-log-empty': showScreen('CrashLog'),
  'crash-log': showScreen('CrashLog', ({runtime: {context}}) => {
    context.logger.logError('voice', new RangeError('Sample error'));
    context.logger.logError(
      'storage',
      new AppError('STORAGE_FULL', 'Sample error'),
    );
  }),
};
