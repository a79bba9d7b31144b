import {refreshChecks} from '../../../src/redux/checksThunks';
import {selectIsPremium} from '../../../src/redux/settingsSlice';
import {updateSettings} from '../../../src/redux/settingsThunks';

const createRadioSwitch = (label, icon, key) => ({
  label,
  icon,
  isOn: ({fakes}) => fakes.nearby.device.radioState[key],
  setOn: ({fakes}, isOn) => fakes.nearby.setRadioState({[key]: isOn}),
});

const createDeviceSwitch = (label, icon, key) => ({
  label,
  icon,
  isOn: ({fakes}) => fakes.system.deviceState[key],
  setOn: ({fakes}, isOn) => fakes.system.updateDeviceState({[key]: isOn}),
});

// A permission that is switched off also refuses the app's next request.
const createPermissionSwitch = (label, icon, name) => ({
  label,
  icon,
  isOn: ({fakes}) => fakes.permissions.statuses[name] === 'granted',
  setOn: (phone, isOn) => {
    phone.fakes.permissions.statuses[name] = isOn ? 'granted' : 'blocked';
    return phone.dispatch(refreshChecks());
  },
});

const PREMIUM_SWITCH = {
  label: 'Premium',
  icon: 'workspace_premium',
  isOn: phone => selectIsPremium(phone.getState()),
  setOn: (phone, isOn) => {
    phone.fakes.billing.ownership = isOn ? 'owned' : 'notOwned';
    return phone.dispatch(updateSettings({premium: isOn}));
  },
};

const COMPASS_SWITCH = {
  label: 'Compass',
  icon: 'explore',
  isOn: ({fakes}) => fakes.compass.isPresent,
  setOn: ({fakes}, isOn) => {
    fakes.compass.isPresent = isOn;
  },
};

/** The panel's switches by heading, as `{label, icon, isOn, setOn}`. */
export const SWITCH_GROUPS = {
  Device: [
    createRadioSwitch('Bluetooth', 'bluetooth', 'isBluetoothOn'),
    createRadioSwitch('Wi-Fi', 'wifi', 'isWifiOn'),
    createDeviceSwitch('GPS', 'my_location', 'isLocationOn'),
    createDeviceSwitch('Internet', 'public', 'hasInternet'),
    COMPASS_SWITCH,
    createDeviceSwitch('Battery limits', 'battery_saver', 'isBatteryOptimized'),
    PREMIUM_SWITCH,
  ],
  Permissions: [
    createPermissionSwitch('Nearby', 'near_me', 'nearby'),
    createPermissionSwitch('Location', 'place', 'location'),
    createPermissionSwitch('Notifications', 'notifications', 'notifications'),
    createPermissionSwitch('Microphone', 'mic', 'microphone'),
    createPermissionSwitch('Camera', 'photo_camera', 'camera'),
  ],
};
