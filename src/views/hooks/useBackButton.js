import {useEffect, useEffectEvent} from 'react';
import {BackHandler} from 'react-native';

/** While `isActive`, the hardware back button calls `onBack` and nothing else. */
export const useBackButton = (isActive, onBack) => {
  const handleBack = useEffectEvent(() => onBack?.());
  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handleBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isActive]);
};
