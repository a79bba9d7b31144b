import {useWindowDimensions} from 'react-native';
import {useTheme} from 'styled-components/native';

// Window widths, divided by the text scale.
const MIN_INLINE_WIDTH_DP = 340;
const MIN_ICON_WIDTH_DP = 290;

/** Returns what fits beside a row's text, at this width and text size. */
export const useRowDensity = () => {
  const {width, fontScale} = useWindowDimensions();
  const {textScale} = useTheme();
  const scaledWidth = width / (textScale * fontScale);
  return {
    fitsValue: scaledWidth >= MIN_INLINE_WIDTH_DP,
    fitsIcon: scaledWidth >= MIN_ICON_WIDTH_DP,
  };
};
