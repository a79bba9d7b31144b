import Svg, {Path} from 'react-native-svg';

import RotatingView from './RotatingView';

/** Points `angleDeg` clockwise from the top of the screen, in any language. */
const DirectionArrow = ({angleDeg, size, color}) => (
  <RotatingView angleDeg={angleDeg} testID="direction-arrow">
    <Svg width={size} height={size} viewBox="-50 -50 100 100">
      <Path
        d="M0 -44 L30 32 L0 17 L-30 32 Z"
        fill={color}
        stroke={color}
        strokeWidth={8}
        strokeLinejoin="round"
      />
    </Svg>
  </RotatingView>
);

export default DirectionArrow;
