import {KeyboardAvoidingView, StatusBar} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import DirectionView from '../kit/DirectionView';

/**
 * Keeps every screen clear of the keyboard and of side cutouts, because an
 * edge-to-edge window is not resized. Screens handle the top and bottom insets.
 */
const AppFrame = ({children}) => {
  const {left, right} = useSafeAreaInsets();
  return (
    <Window direction="ltr" style={{paddingLeft: left, paddingRight: right}}>
      <StatusBar barStyle="light-content" />
      <KeyboardArea behavior="padding">
        <Content>{children}</Content>
      </KeyboardArea>
    </Window>
  );
};

const Window = styled(DirectionView)`
  flex: 1;
  overflow: hidden;
  background-color: ${({theme}) => theme.colors.background};
`;

const KeyboardArea = styled(KeyboardAvoidingView)`
  flex: 1;
`;

const Content = styled(DirectionView)`
  flex: 1;
`;

export default AppFrame;
