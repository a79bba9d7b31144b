import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {Animated, Easing} from 'react-native';
import styled from 'styled-components/native';

import {useReducedMotion} from '../hooks/useReducedMotion';
import Halo from '../kit/Halo';
import Logo from '../kit/Logo';

const PULSE_DURATION_MS = 2000;
const MAX_SIZE_DP = 232;
const MIN_SIZE_DP = 96;

/** The logo in rings, as large as the room left. While `isSearching`, a ring spreads from it. */
const LogoHalo = ({isSearching}) => {
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const [phase] = useState(() => new Animated.Value(0));
  const isPulsing = isSearching && isFocused && !isMotionReduced;
  const [size, setSize] = useState(0);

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
    <Slot
      onLayout={({nativeEvent}) =>
        setSize(Math.floor(nativeEvent.layout.height))
      }
    >
      {size > 0 && (
        <Drawing>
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
        </Drawing>
      )}
    </Slot>
  );
};

const Slot = styled.View`
  flex-grow: 1;
  align-self: stretch;
  align-items: center;
  height: ${MIN_SIZE_DP}px;
  max-height: ${MAX_SIZE_DP}px;
`;

const Drawing = styled.View`
  position: absolute;
`;

const Pulse = styled(Animated.View)`
  position: absolute;
  width: ${({$size}) => $size}px;
  height: ${({$size}) => $size}px;
  border-radius: ${({$size}) => $size / 2}px;
  border-width: 3px;
  border-color: ${({theme}) => theme.colors.accent};
`;

export default LogoHalo;
