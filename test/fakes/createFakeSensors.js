import {startInterval} from '../../src/utils/time';
import {createNativeError} from './createNativeError';

const FIX_INTERVAL_MS = 2000;

/**
 * Tests set `position` (`{lat, lon, accuracyM}`, or null without GPS reception)
 * and `lastFix`, and read `watchers`.
 */
const createFakeLocation = ({clock, permissions, system}) => {
  const getErrorCode = () => {
    if (permissions.statuses.location !== 'granted') {
      return 'LOCATION_DENIED';
    }
    return system.deviceState.isLocationOn ? null : 'LOCATION_OFF';
  };

  // Like the phone's, a watch reports an error once and resumes by itself.
  const createPoller = (onFix, onError) => {
    let lastErrorCode = null;
    const checkError = () => {
      const errorCode = getErrorCode();
      const isNew = errorCode !== null && errorCode !== lastErrorCode;
      lastErrorCode = errorCode;
      if (isNew) {
        onError(createNativeError(errorCode));
      }
    };
    const pollPosition = () => {
      checkError();
      if (location.position && !lastErrorCode) {
        const measuredAtMs = clock.getWallClockMs();
        location.lastFix = {...location.position, measuredAtMs};
        onFix(location.lastFix);
      }
    };
    return {checkError, pollPosition};
  };

  const location = {
    position: null,
    lastFix: null,
    watchers: new Set(),
    getLastFix: async () => (getErrorCode() ? null : location.lastFix),
    watchPosition: (onFix, onError) => {
      const {checkError, pollPosition} = createPoller(onFix, onError);
      const cancelCheck = clock.startTimer(0, checkError);
      const stopInterval = startInterval(clock, FIX_INTERVAL_MS, pollPosition);
      location.watchers.add(stopInterval);
      return () => {
        cancelCheck();
        stopInterval();
        location.watchers.delete(stopInterval);
      };
    },
    handleProcessDeath: () => location.watchers.clear(),
  };
  return location;
};

/** Tests call `setHeading`, set `isPresent` and `declinationDeg`, and read `watchers`. */
const createFakeCompass = ({clock}) => {
  let headingDeg = 0;
  const compass = {
    isPresent: true,
    declinationDeg: 0,
    watchers: new Set(),
    hasSensor: async () => compass.isPresent,
    getDeclination: async () => compass.declinationDeg,
    watchHeading: onHeading => {
      compass.watchers.add(onHeading);
      const cancelTimer = clock.startTimer(0, () => {
        if (compass.isPresent) {
          onHeading(headingDeg);
        }
      });
      return () => {
        cancelTimer();
        compass.watchers.delete(onHeading);
      };
    },
    setHeading: value => {
      headingDeg = value;
      compass.watchers.forEach(onHeading => onHeading(value));
    },
    handleProcessDeath: () => compass.watchers.clear(),
  };
  return compass;
};

/** The `location` and `compass` services. */
export const createFakeSensors = dependencies => ({
  location: createFakeLocation(dependencies),
  compass: createFakeCompass(dependencies),
});
