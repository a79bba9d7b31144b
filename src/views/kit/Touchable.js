import {Pressable} from 'react-native';
import {useTheme} from 'styled-components/native';

/** A `Pressable` with a ripple that is clipped to its corners. */
const Touchable = ({role = 'button', label, style, ...pressableProps}) => {
  const {colors} = useTheme();
  return (
    <Pressable
      role={role}
      aria-label={label}
      android_ripple={{color: colors.ripple, foreground: true}}
      style={({pressed}) => [CLIPPED_STYLE, style, pressed && PRESSED_STYLE]}
      {...pressableProps}
    />
  );
};

const CLIPPED_STYLE = {overflow: 'hidden'};
const PRESSED_STYLE = {opacity: 0.82};

export default Touchable;
