import {getCardinalDirection, getRelativeDirection} from '../../sos/geometry';
import {MINUTE_MS} from '../../utils/time';

const OLD_FIX_MS = 2 * MINUTE_MS;

export const describeCardinalDirection = (t, {isVeryClose, bearingDeg}) =>
  isVeryClose
    ? t('location.veryClose')
    : t(`location.cardinal.${getCardinalDirection(bearingDeg)}`);

/** Returns the direction as seen from the user, or else the cardinal one. */
export const describeRelativeDirection = (t, guidance) =>
  guidance.isVeryClose || guidance.arrowDeg === null
    ? describeCardinalDirection(t, guidance)
    : t(`location.relative.${getRelativeDirection(guidance.arrowDeg)}`);

/** Returns why the distance is missing or may be off; null if it is neither. */
export const describeOwnFix = (t, {ownFix, errorCode}, locationText) => {
  if (!ownFix) {
    return t(errorCode ? `location.errors.${errorCode}` : 'location.searching');
  }
  return locationText.nowMs - ownFix.measuredAtMs > OLD_FIX_MS
    ? t('location.oldOwnFix', {
        age: locationText.formatTimeSince(ownFix.measuredAtMs),
      })
    : null;
};
