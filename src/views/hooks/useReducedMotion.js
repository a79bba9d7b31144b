import {createContext, useContext, useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';

export const MOTION_DURATION_MS = 200;
export const ReducedMotionContext = createContext(false);

/** Follows the system setting. The app's root provides it to the tree. */
export const useSystemReducedMotion = () => {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsReduced,
    );
    return () => subscription.remove();
  }, []);
  return isReduced;
};

export const useReducedMotion = () => useContext(ReducedMotionContext);
