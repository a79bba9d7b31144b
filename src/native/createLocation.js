import {NativeModules} from 'react-native';
import DeviceInfo from 'react-native-device-info';
import Geolocation from 'react-native-geolocation-service';
import {AppError} from '../utils/AppError';
import {reportUncaughtError} from './reportUncaughtError';

const {EarshotGeo} = NativeModules;

const PERMISSION_DENIED = 1;
const WATCH_OPTIONS = {
  accuracy: {android: 'high'},
  distanceFilter: 0,
  interval: 2000,
  // Android's own provider reads GPS without Play services or internet.
  forceLocationManager: true,
};

const createFix = ({latitude, longitude, accuracy}, measuredAtMs) => ({
  lat: latitude,
  lon: longitude,
  accuracyM: accuracy,
  measuredAtMs,
});

const getErrorCode = async ({code}) => {
  if (code === PERMISSION_DENIED) {
    return 'LOCATION_DENIED';
  }
  const isLocationOn = await DeviceInfo.isLocationEnabled();
  return isLocationOn ? 'LOCATION_UNAVAILABLE' : 'LOCATION_OFF';
};

/**
 * The `location` service. Fixes are dated by this phone's clock, not by GPS
 * time, so that their age is right when the clock is wrong.
 */
export const createLocation = ({clock, system}) => {
  const watchers = new Set();
  let watchId = null;
  let hasFailed = false;

  const reportPosition = ({coords}) => {
    const fix = createFix(coords, clock.getWallClockMs());
    hasFailed = false;
    [...watchers].forEach(watcher => watcher.onFix(fix));
  };

  const reportFailure = async failure => {
    hasFailed = true;
    const error = new AppError(await getErrorCode(failure), failure.message);
    [...watchers].forEach(watcher => watcher.onError(error));
  };

  const restartWatch = () => {
    if (watchId !== null) {
      Geolocation.clearWatch(watchId);
    }
    hasFailed = false;
    watchId =
      watchers.size === 0
        ? null
        : Geolocation.watchPosition(
            reportPosition,
            failure => reportFailure(failure).catch(reportUncaughtError),
            WATCH_OPTIONS,
          );
  };

  // The library never retries once the permission or the switch is back.
  const retryFailedWatch = () => hasFailed && restartWatch();
  system.on('deviceStateChanged', retryFailedWatch);
  system.on('foregroundChanged', retryFailedWatch);

  return {
    getLastFix: async () => {
      const cached = await EarshotGeo.getLastLocation().catch(() => null);
      return cached
        ? createFix(cached, Math.round(clock.getWallClockMs() - cached.ageMs))
        : null;
    },

    watchPosition: (onFix, onError) => {
      const watcher = {onFix, onError};
      watchers.add(watcher);
      if (watchers.size === 1 || hasFailed) {
        restartWatch();
      }
      return () => {
        if (watchers.delete(watcher) && watchers.size === 0) {
          restartWatch();
        }
      };
    },
  };
};
