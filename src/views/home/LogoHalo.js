import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {Animated, Easing, useWindowDimensions} from 'react-native';
import styled from 'styled-components/native';

import {useReducedMotion} from '../hooks/useReducedMotion';
import Halo from '../kit/Halo';
import Logo from '../kit/Logo';

const PULSE_DURATION_MS = 2000;
const MAX_SIZE_DP = 232;
const MIN_SIZE_DP = 96;
// The bars, the text and three buttons around the halo.
const RESERVED_HEIGHT_DP = 560;

/** The logo in rings. While `isSearching`, a ring spreads from it. */
const LogoHalo = ({isSearching}) => {
  const {height} = useWindowDimensions();
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const [phase] = useState(() => new Animated.Value(0));
  const isPulsing = isSearching && isFocused && !isMotionReduced;
  const size = Math.min(
    MAX_SIZE_DP,
    Math.max(MIN_SIZE_DP, height - RESERVED_HEIGHT_DP),
  );

  useEffect(() => {
    if (isPulsing) {
      const animation = Animated.loop(
        Animated.timing(phase, {
          toValue: 1,
          duration: PULSE_DURATION_MS,
          easing: Easing.out(Easing.quad),
          useNativeDriver: true,
          isInteraction: false,
        }),
      );
      animation.start();
      return () => animation.stop();
    }
  }, [isPulsing, phase]);

  const interpolatePhase = outputRange =>
    phase.interpolate({inputRange: [0, 1], outputRange});

  return (
    <Halo size={size} hasDisc>
      {isPulsing && (
        <Pulse
          $size={size}
          style={{
            opacity: interpolatePhase([0.8, 0]),
            transform: [{scale: interpolatePhase([0.64, 1])}],
          }}
        />
      )}
      <Logo size={size * 0.33} />
    </Halo>
  );
};

const Pulse = styled(Animated.View)`
  position: absolute;
  width: ${({$size}) => $size}px;
  height: ${({$size}) => $size}px;
  border-radius: ${({$size}) => $size / 2}px;
  border-width: 3px;
  border-color: ${({theme}) => theme.colors.accent};
`;

export default LogoHalo;
