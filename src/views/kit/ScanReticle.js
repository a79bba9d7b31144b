import Svg, {Path} from 'react-native-svg';
import {useTheme} from 'styled-components/native';

import {useIsShortWindow} from '../hooks/useIsShortWindow';

const SIZE_DP = 224;
const SHORT_WINDOW_SIZE_DP = 128;
const CORNER_PATH = 'M-48 -26v-10a12 12 0 0 1 12 -12h10';
const CORNER_ANGLES_DEG = [0, 90, 180, 270];

/** Four corners that show where to hold a QR code. */
const ScanReticle = () => {
  const {colors} = useTheme();
  const size = useIsShortWindow() ? SHORT_WINDOW_SIZE_DP : SIZE_DP;
  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100">
      {CORNER_ANGLES_DEG.map(angleDeg => (
        <Path
          key={angleDeg}
          d={CORNER_PATH}
          transform={`rotate(${angleDeg})`}
          fill="none"
          stroke={colors.qrBackground}
          strokeWidth={2.2}
          strokeLinecap="round"
        />
      ))}
    </Svg>
  );
};

export default ScanReticle;
