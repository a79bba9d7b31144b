import {useRef, useState} from 'react';
import {Animated} from 'react-native';

import {MOTION_DURATION_MS, useReducedMotion} from './useReducedMotion';

const CLOSE_DISTANCE_DP = 72;

/**
 * Returns the responder props of a sheet's handle, and the `translateY` that
 * follows the finger. The sheet always moves back, since `onClose` may decline.
 */
export const useDragToClose = onClose => {
  const isMotionReduced = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(0));
  const startY = useRef(0);

  const getDistance = ({nativeEvent}) =>
    Math.max(0, nativeEvent.pageY - startY.current);

  const resetPosition = () =>
    Animated.timing(translateY, {
      toValue: 0,
      duration: isMotionReduced ? 0 : MOTION_DURATION_MS,
      useNativeDriver: true,
    }).start();

  const handleProps = {
    // A modal's root takes any touch that no child claims at its start.
    onStartShouldSetResponder: () => true,
    onResponderGrant: ({nativeEvent}) => {
      startY.current = nativeEvent.pageY;
    },
    onResponderMove: event => translateY.setValue(getDistance(event)),
    onResponderRelease: event => {
      resetPosition();
      if (getDistance(event) > CLOSE_DISTANCE_DP) {
        onClose();
      }
    },
    onResponderTerminate: resetPosition,
  };
  return {handleProps, translateY};
};
