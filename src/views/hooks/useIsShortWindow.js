import {useWindowDimensions} from 'react-native';

const SHORT_HEIGHT_DP = 480;

/** Returns true in landscape and in split screen, where height is scarce. */
export const useIsShortWindow = () =>
  useWindowDimensions().height < SHORT_HEIGHT_DP;
