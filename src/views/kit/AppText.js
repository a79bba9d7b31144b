import {Text} from 'react-native';
import {useTheme} from 'styled-components/native';

import {getTextDirection} from '../../utils/text';
import {getTypography} from './typography';

/**
 * All text in the app. `tone` is a key of the theme's colors, and `color` a
 * value from the theme. `maxScale` caps enlargement where space is fixed.
 * `isUserText` takes the writing `direction` from the text instead of the app.
 */
const AppText = ({
  variant = 'body',
  tone = 'text',
  color,
  size,
  maxScale,
  isBold,
  isCentered,
  isUserText,
  direction,
  isTabular,
  style,
  children,
  ...textProps
}) => {
  const theme = useTheme();
  const typography = getTypography(theme, {variant, isBold, maxScale, size});
  const contentDirection =
    direction ??
    (isUserText && typeof children === 'string' && getTextDirection(children));

  return (
    <Text
      dir={contentDirection || theme.direction}
      maxFontSizeMultiplier={typography.maxFontSizeMultiplier}
      style={[
        typography.style,
        {color: color ?? theme.colors[tone]},
        contentDirection && {direction: contentDirection},
        isCentered && CENTERED_STYLE,
        isTabular && TABULAR_STYLE,
        style,
      ]}
      {...textProps}
    >
      {children}
    </Text>
  );
};

const CENTERED_STYLE = {textAlign: 'center'};
const TABULAR_STYLE = {fontVariant: ['tabular-nums']};

export default AppText;
