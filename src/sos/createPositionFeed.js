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
        ({code}) =>
          updateSnapshot({
            isLive: false,
            errorCode: code,
            // A position from before the user withdrew it must not be sent.
            ...(code !== 'LOCATION_UNAVAILABLE' && {fix: null}),
          }),
      );
    },
  );
  return feed;
};
