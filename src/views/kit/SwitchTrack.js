import {Animated} from 'react-native';
import styled, {useTheme} from 'styled-components/native';

import {useTransitionValue} from '../hooks/useTransitionValue';

const THUMB_TRAVEL_DP = 18;
const VARIANTS = {
  surface: {on: 'accent', off: 'outline', thumb: 'surface'},
  header: {on: 'online', off: 'onPrimaryMuted', thumb: 'onHeader'},
};

/** The drawing of a switch, for a control that handles the press itself. */
const SwitchTrack = ({isOn, variant = 'surface'}) => {
  const {isRightToLeft} = useTheme();
  const travel = isRightToLeft ? -THUMB_TRAVEL_DP : THUMB_TRAVEL_DP;
  const translateX = useTransitionValue(isOn ? travel : 0);
  return (
    <Track $tone={VARIANTS[variant][isOn ? 'on' : 'off']}>
      <Animated.View style={{transform: [{translateX}]}}>
        <Thumb $tone={VARIANTS[variant].thumb} />
      </Animated.View>
    </Track>
  );
};

const Track = styled.View`
  flex-direction: row;
  width: 44px;
  padding: 3px;
  border-radius: 13px;
  background-color: ${({theme, $tone}) => theme.colors[$tone]};
`;

const Thumb = styled.View`
  width: 20px;
  height: 20px;
  border-radius: 10px;
  background-color: ${({theme, $tone}) => theme.colors[$tone]};
`;

export default SwitchTrack;
