import {createSensorFeed} from './createSensorFeed';
import {getAngleDifference, normalizeAngle} from './geometry';

const MIN_HEADING_CHANGE_DEG = 2;

const isVisibleChange = (previousDeg, headingDeg) =>
  previousDeg === null ||
  Math.abs(getAngleDifference(previousDeg, headingDeg)) >=
    MIN_HEADING_CHANGE_DEG;

/**
 * The phone's heading from true north as `{headingDeg, hasSensor}`. Subscribe
 * only once `positionFeed` has a fix, since the declination depends on it.
 */
export const createHeadingFeed = (
  {services: {compass}, logger},
  positionFeed,
) =>
  createSensorFeed({headingDeg: null, hasSensor: true}, updateSnapshot => {
    let previousDeg = null;
    let isStopped = false;
    let stopWatching = null;

    const reportHeading = headingDeg => {
      if (isVisibleChange(previousDeg, headingDeg)) {
        previousDeg = headingDeg;
        updateSnapshot({headingDeg});
      }
    };

    const startWatching = async () => {
      const {lat, lon} = positionFeed.getSnapshot().fix;
      const hasSensor = await compass.hasSensor();
      const declinationDeg = await compass.getDeclination(lat, lon);
      updateSnapshot({hasSensor});
      if (hasSensor && !isStopped) {
        stopWatching = compass.watchHeading(magneticDeg =>
          reportHeading(normalizeAngle(magneticDeg + declinationDeg)),
        );
      }
    };

    startWatching().catch(error => {
      logger.logError('compass', error);
      updateSnapshot({hasSensor: false});
    });
    return () => {
      isStopped = true;
      stopWatching?.();
      updateSnapshot({headingDeg: null});
    };
  });
