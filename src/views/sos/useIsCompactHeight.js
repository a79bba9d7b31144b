import {useWindowDimensions} from 'react-native';
import {useTheme} from 'styled-components/native';

const MIN_FULL_HEIGHT_DP = 700;

/** Returns true if a small screen or large text leaves no room for decoration. */
export const useIsCompactHeight = () => {
  const {height, fontScale} = useWindowDimensions();
  const {textScale} = useTheme();
  return height / (textScale * fontScale) < MIN_FULL_HEIGHT_DP;
};
