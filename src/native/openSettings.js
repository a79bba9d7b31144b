import {NativeModules} from 'react-native';

const {EarshotIntent} = NativeModules;

const PAGES = {
  app: {action: 'APPLICATION_DETAILS_SETTINGS', hasPackageUri: true},
  battery: {
    action: 'REQUEST_IGNORE_BATTERY_OPTIMIZATIONS',
    hasPackageUri: true,
  },
  bluetooth: {action: 'BLUETOOTH_SETTINGS'},
  fullScreenIntent: {
    action: 'MANAGE_APP_USE_FULL_SCREEN_INTENT',
    hasPackageUri: true,
  },
  location: {action: 'LOCATION_SOURCE_SETTINGS'},
  notifications: {action: 'APP_NOTIFICATION_SETTINGS'},
  security: {action: 'SECURITY_SETTINGS'},
  wifi: {action: 'WIFI_SETTINGS'},
};

const openPage = ({action, hasPackageUri = false}) =>
  EarshotIntent.openSettings(`android.settings.${action}`, hasPackageUri);

/** Opens a page of Android's settings, or the app's page if a phone lacks it. */
export const openSettings = page =>
  openPage(PAGES[page]).catch(() => openPage(PAGES.app));
