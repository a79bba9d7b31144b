import {useState} from 'react';
import {StyleSheet} from 'react-native';
import styled, {useTheme} from 'styled-components/native';

import DirectionView from '../kit/DirectionView';
import Icon from '../kit/Icon';
import DialTicks from './DialTicks';
import DirectionArrow from './DirectionArrow';
import RotatingView from './RotatingView';

const MIN_SIZE_DP = 120;
const MAX_SIZE_DP = 296;
const DISC_RATIO = 0.78;

const VARIANTS = {
  alert: {
    arrowTone: 'onPrimary',
    tickTone: 'onPrimary',
    discTone: 'onPrimary',
    discOpacity: 0.12,
  },
  screen: {
    arrowTone: 'accent',
    tickTone: 'secondaryText',
    discTone: 'accentContainer',
    discOpacity: 0.7,
  },
};

/**
 * Shows an arrow at `arrowDeg`, or else `icon`. `northDeg` turns the ring; it is
 * null if north is unknown. It takes the height that its column has left.
 */
const CompassDial = ({variant, arrowDeg = null, northDeg = null, icon}) => {
  const {colors} = useTheme();
  const {arrowTone, tickTone} = VARIANTS[variant];
  const [size, setSize] = useState(MIN_SIZE_DP);
  const fitToLayout = ({nativeEvent: {layout}}) =>
    setSize(Math.floor(Math.min(layout.width, layout.height)));

  return (
    <Slot aria-hidden direction="ltr" onLayout={fitToLayout}>
      <Dial $size={size}>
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
    </Slot>
  );
};

const Slot = styled(DirectionView)`
  flex-grow: 1;
  min-height: ${MIN_SIZE_DP}px;
  max-height: ${MAX_SIZE_DP}px;
  align-items: center;
  justify-content: center;
`;

const Dial = styled.View`
  position: absolute;
  width: ${({$size}) => $size}px;
  height: ${({$size}) => $size}px;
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
