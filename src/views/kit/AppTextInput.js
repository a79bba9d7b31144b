import {TextInput} from 'react-native';
import {useTheme} from 'styled-components/native';

import {getTypography} from './typography';

/** A `TextInput` in the theme's type and colors, without a frame. */
const AppTextInput = ({variant = 'body', style, ...inputProps}) => {
  const theme = useTheme();
  const typography = getTypography(theme, {variant});
  return (
    <TextInput
      dir={inputProps.value ? 'auto' : theme.direction}
      maxFontSizeMultiplier={typography.maxFontSizeMultiplier}
      placeholderTextColor={theme.colors.secondaryText}
      cursorColor={theme.colors.accent}
      selectionHandleColor={theme.colors.accent}
      underlineColorAndroid="transparent"
      disableFullscreenUI
      style={[
        typography.style,
        UNFRAMED_STYLE,
        {color: theme.colors.text},
        style,
      ]}
      {...inputProps}
    />
  );
};

const UNFRAMED_STYLE = {
  minWidth: 0,
  paddingTop: 0,
  paddingBottom: 0,
  paddingLeft: 0,
  paddingRight: 0,
  outlineWidth: 0,
  outlineStyle: 'solid',
};

export default AppTextInput;
