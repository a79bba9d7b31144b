import {useSelector} from 'react-redux';

import {selectLocationErrorCode} from '../../redux/sosSlice';
import {
  computeArrowDeg,
  computeBearingDeg,
  computeDistanceM,
} from '../../sos/geometry';
import {useRuntimeContext} from '../hooks/useRuntimeContext';
import {useSensorFeed} from './useSensorFeed';

// Closer than this, GPS noise decides the bearing.
const VERY_CLOSE_M = 10;

/**
 * Returns the way from this phone to `target`. Without an own fix there is only
 * `errorCode`, which is null while searching. `arrowDeg` and `headingDeg` are
 * null without a heading.
 */
export const useGuidance = (target, isVisible) => {
  const {positionFeed, headingFeed} = useRuntimeContext().sos;
  const errorCode = useSelector(selectLocationErrorCode);
  const {fix} = useSensorFeed(positionFeed, isVisible && !errorCode);
  const ownFix = errorCode ? null : fix;
  const {headingDeg, hasSensor} = useSensorFeed(
    headingFeed,
    isVisible && ownFix !== null,
  );
  if (!ownFix) {
    return {ownFix, errorCode, headingDeg: null, arrowDeg: null};
  }
  const distanceM = computeDistanceM(ownFix, target);
  const bearingDeg = computeBearingDeg(ownFix, target);
  return {
    ownFix,
    distanceM,
    bearingDeg,
    headingDeg,
    hasCompass: hasSensor,
    isVeryClose: distanceM < VERY_CLOSE_M,
    arrowDeg:
      headingDeg === null ? null : computeArrowDeg(bearingDeg, headingDeg),
  };
};
