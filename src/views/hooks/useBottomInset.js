import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useKeyboardVisible} from './useKeyboardVisible';

/** Returns the navigation bar's height, or 0 while the keyboard covers it. */
export const useBottomInset = () => {
  const {bottom} = useSafeAreaInsets();
  return useKeyboardVisible() ? 0 : bottom;
};
