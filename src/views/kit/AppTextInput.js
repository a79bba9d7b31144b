import {TextInput} from 'react-native';
import {useTheme} from 'styled-components/native';

import {getTypography} from './typography';

/** A `TextInput` in the theme's type and colors, without a frame. */
const AppTextInput = ({
  variant = 'body',
  tone = 'text',
  placeholderTone = 'secondaryText',
  style,
  ...inputProps
}) => {
  const theme = useTheme();
  const typography = getTypography(theme, {variant});
  return (
    <TextInput
      dir={inputProps.value ? 'auto' : theme.direction}
      maxFontSizeMultiplier={typography.maxFontSizeMultiplier}
      placeholderTextColor={theme.colors[placeholderTone]}
      cursorColor={theme.colors[tone === 'text' ? 'accent' : tone]}
      selectionHandleColor={theme.colors.accent}
      underlineColorAndroid="transparent"
      disableFullscreenUI
      style={[
        typography.style,
        UNFRAMED_STYLE,
        {color: theme.colors[tone]},
        style,
      ]}
      {...inputProps}
    />
  );
};

const UNFRAMED_STYLE = {
  minWidth: 0,
  padding: 0,
  outlineWidth: 0,
  outlineStyle: 'solid',
};

export default AppTextInput;
