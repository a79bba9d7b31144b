import {useScaledWindow} from './useScaledWindow';

const MIN_INLINE_WIDTH_DP = 340;
const MIN_ICON_WIDTH_DP = 290;

/** Returns what fits beside a row's text, at this width and text size. */
export const useRowDensity = () => {
  const {width} = useScaledWindow();
  return {
    fitsValue: width >= MIN_INLINE_WIDTH_DP,
    fitsIcon: width >= MIN_ICON_WIDTH_DP,
  };
};
