import {useEffect, useRef, useState} from 'react';
import {Animated} from 'react-native';

import {MOTION_DURATION_MS, useReducedMotion} from './useReducedMotion';

/** Returns an `Animated.Value` that eases to `targetValue` when it changes. */
export const useTransitionValue = (targetValue, initialValue = targetValue) => {
  const isMotionReduced = useReducedMotion();
  const [value] = useState(() => new Animated.Value(initialValue));
  const lastTarget = useRef(initialValue);

  useEffect(() => {
    if (lastTarget.current === targetValue) {
      return;
    }
    lastTarget.current = targetValue;
    if (isMotionReduced) {
      value.setValue(targetValue);
    } else {
      Animated.timing(value, {
        toValue: targetValue,
        duration: MOTION_DURATION_MS,
        useNativeDriver: true,
      }).start();
    }
  }, [value, targetValue, isMotionReduced]);

  return value;
};
