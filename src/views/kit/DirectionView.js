import {View} from 'react-native';
import {useTheme} from 'styled-components/native';

/**
 * Lays its children out in `direction`, by default the language's. With "ltr",
 * it keeps compasses, codes and numbers from being mirrored.
 */
const DirectionView = ({direction, style, ...viewProps}) => {
  const theme = useTheme();
  const layoutDirection = direction ?? theme.direction;
  return (
    <View
      dir={layoutDirection}
      style={[{direction: layoutDirection}, style]}
      {...viewProps}
    />
  );
};

export default DirectionView;
