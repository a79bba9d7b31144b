import licenses from '../../../src/assets/licenses.json';
import {updateSettings} from '../../../src/redux/settingsThunks';
import {AppError} from '../../../src/utils/AppError';
import {SAMPLE_SISTER_APPS} from '../../sampleSisterApps';

const openSettings = async (driver, phoneOptions) => {
  const phone = await driver.addPhone(phoneOptions);
  await driver.openRoute('Home', {screen: 'Settings'});
  return phone;
};

/** Returns a scene of one screen. `preparePhone` runs before it opens. */
const showScreen = (routeName, preparePhone) => async driver => {
  const phone = await driver.addPhone();
  await preparePhone?.(phone);
  await driver.openRoute(routeName);
};

const pressSetting = labelKey => async driver => {
  await openSettings(driver);
  await driver.press(driver.t(labelKey));
};

const scrollToSetting = labelKey => async driver => {
  await openSettings(driver);
  await driver.scrollTo(driver.t(labelKey));
};

export default {
  'tab-top': openSettings,
  'tab-privacy': scrollToSetting('settings.hideRecents'),
  'tab-about': scrollToSetting('sisterApps.title'),
  'tab-premium-theme': async driver => {
    const phone = await openSettings(driver, {premium: true});
    await phone.dispatch(updateSettings({theme: 2}));
    await driver.scrollTo(driver.t('settings.theme'));
  },
  'text-size': pressSetting('settings.textSize'),
  'auto-delete-confirm': async driver => {
    await pressSetting('settings.autoDelete')(driver);
    await driver.press(driver.t('settings.days', {count: 7}));
  },
  'erase-confirm': pressSetting('settings.erase'),
  'erase-during-sos': async driver => {
    await openSettings(driver);
    await driver.press(driver.t('common.sos'));
    await driver.advanceTime(4000);
    await driver.press(driver.t('common.back'));
    await driver.press(driver.t('settings.erase'));
  },
  snackbar: async driver => {
    const {fakes} = await openSettings(driver);
    fakes.keyValueStore.isFull = true;
    await driver.press(driver.t('settings.powerSaving'));
  },
  'no-screen-lock': async driver => {
    const {fakes} = await openSettings(driver);
    fakes.biometrics.hasScreenLock = false;
    await driver.press(driver.t('settings.appLock'));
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
  'premium-offline': async driver => {
    await showScreen('Premium', ({fakes}) =>
      fakes.system.updateDeviceState({hasInternet: false}),
    )(driver);
    await driver.press(driver.t('premium.buy'));
  },
  'premium-pending': async driver => {
    await showScreen('Premium', ({fakes}) => {
      fakes.billing.ownership = 'pending';
    })(driver);
    await driver.press(driver.t('premium.restore'));
  },
  'premium-owned': showScreen('Premium', phone =>
    phone.dispatch(updateSettings({premium: true})),
  ),
  'sister-apps-empty': showScreen('SisterApps'),
  'sister-apps': driver => {
    driver.setSisterApps(SAMPLE_SISTER_APPS);
    return showScreen('SisterApps')(driver);
  },
  'privacy-policy': showScreen('PrivacyPolicy'),
  licenses: showScreen('Licenses'),
  'license-text': async driver => {
    await showScreen('Licenses')(driver);
    await driver.openRoute(
      'LicenseText',
      licenses.packages.find(({name}) => name === '@babel/runtime'),
    );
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
