import {StyleSheet, useWindowDimensions} from 'react-native';
import styled, {useTheme} from 'styled-components/native';

import DirectionView from '../kit/DirectionView';
import Icon from '../kit/Icon';
import DialTicks from './DialTicks';
import DirectionArrow from './DirectionArrow';
import RotatingView from './RotatingView';

const MIN_SIZE_DP = 132;
const MAX_SIZE_DP = 296;
const DISC_RATIO = 0.78;

const VARIANTS = {
  alert: {
    arrowTone: 'onPrimary',
    tickTone: 'onPrimary',
    discTone: 'onPrimary',
    discOpacity: 0.12,
    reservedHeightDp: 560,
  },
  screen: {
    arrowTone: 'accent',
    tickTone: 'secondaryText',
    discTone: 'accentContainer',
    discOpacity: 0.7,
    reservedHeightDp: 400,
  },
};

/**
 * Shows an arrow at `arrowDeg`, or else `icon`. `northDeg` turns the ring; it is
 * null if north is unknown.
 */
const CompassDial = ({variant, arrowDeg = null, northDeg = null, icon}) => {
  const {colors} = useTheme();
  const {width, height} = useWindowDimensions();
  const {arrowTone, tickTone, reservedHeightDp} = VARIANTS[variant];
  const size = Math.max(
    MIN_SIZE_DP,
    Math.min(MAX_SIZE_DP, width - 64, height - reservedHeightDp),
  );

  return (
    <Dial aria-hidden direction="ltr" $size={size}>
      <RotatingView angleDeg={northDeg ?? 0} style={StyleSheet.absoluteFill}>
        <DialTicks
          size={size}
          color={colors[tickTone]}
          hasNorth={northDeg !== null}
        />
      </RotatingView>
      <Disc $size={size * DISC_RATIO} $variant={VARIANTS[variant]} />
      {arrowDeg === null ? (
        <Icon name={icon} size={size * 0.34} tone={arrowTone} />
      ) : (
        <DirectionArrow
          angleDeg={arrowDeg}
          size={size * 0.48}
          color={colors[arrowTone]}
        />
      )}
    </Dial>
  );
};

const Dial = styled(DirectionView)`
  width: ${({$size}) => $size}px;
  height: ${({$size}) => $size}px;
  align-self: center;
  align-items: center;
  justify-content: center;
`;

const Disc = styled.View`
  position: absolute;
  width: ${({$size}) => $size}px;
  height: ${({$size}) => $size}px;
  border-radius: ${({$size}) => $size / 2}px;
  opacity: ${({$variant}) => $variant.discOpacity};
  background-color: ${({theme, $variant}) => theme.colors[$variant.discTone]};
`;

export default CompassDial;
