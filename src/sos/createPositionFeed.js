import {createSensorFeed} from './createSensorFeed';

/**
 * This phone's position as `{fix, isLive, errorCode}`. `fix` starts as the
 * cached one; `isLive` is true once the running sensor has reported.
 */
export const createPositionFeed = ({services: {location}, logger}) => {
  const feed = createSensorFeed(
    {fix: null, isLive: false, errorCode: null},
    updateSnapshot => {
      const loadCachedFix = async () => {
        const fix = await location.getLastFix();
        if (fix && !feed.getSnapshot().isLive) {
          updateSnapshot({fix});
        }
      };
      updateSnapshot({isLive: false, errorCode: null});
      loadCachedFix().catch(logger.logErrorIn('location'));
      return location.watchPosition(
        fix => updateSnapshot({fix, isLive: true, errorCode: null}),
        error => updateSnapshot({isLive: false, errorCode: error.code}),
      );
    },
  );
  return feed;
};
