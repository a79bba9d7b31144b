import {useWindowDimensions} from 'react-native';
import {useTheme} from 'styled-components/native';

/** Returns the window's size in dp, divided by how much text is enlarged. */
export const useScaledWindow = () => {
  const {width, height, fontScale} = useWindowDimensions();
  const scale = useTheme().textScale * fontScale;
  return {width: width / scale, height: height / scale};
};
