import {NativeModules} from 'react-native';
import CompassHeading from 'react-native-compass-heading';
import {reportUncaughtError} from './reportUncaughtError';

const {EarshotGeo} = NativeModules;

const MIN_CHANGE_DEG = 1;

/** The `compass` service. The library has one listener, so watchers share it. */
export const createCompass = () => {
  const watchers = new Set();

  const reportHeading = ({heading}) =>
    [...watchers].forEach(watcher => watcher.onHeading(heading));

  return {
    hasSensor: () => CompassHeading.hasCompass(),
    getDeclination: (lat, lon) => EarshotGeo.getDeclination(lat, lon),

    watchHeading: onHeading => {
      const watcher = {onHeading};
      if (watchers.add(watcher).size === 1) {
        CompassHeading.start(MIN_CHANGE_DEG, reportHeading).catch(
          reportUncaughtError,
        );
      }
      return () => {
        if (watchers.delete(watcher) && watchers.size === 0) {
          CompassHeading.stop().catch(reportUncaughtError);
        }
      };
    },
  };
};
