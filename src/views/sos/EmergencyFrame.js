import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import {useIsShortWindow} from '../hooks/useIsShortWindow';
import ScrollBody from '../kit/ScrollBody';

/** An opaque screen in one color, with `footer` always within thumb reach. */
const EmergencyFrame = ({fill = 'dangerFill', header, footer, children}) => {
  const insets = useSafeAreaInsets();
  const isLandscape = useIsShortWindow();
  const buttons = <Footer $isRow={isLandscape}>{footer}</Footer>;
  return (
    <Screen $fill={fill} $insets={insets}>
      {header}
      <Split $isRow={isLandscape}>
        <Body>
          <ScrollBody persistentScrollbar footer={!isLandscape && buttons}>
            <Center>{children}</Center>
          </ScrollBody>
        </Body>
        {isLandscape && buttons}
      </Split>
    </Screen>
  );
};

const Screen = styled.View`
  flex: 1;
  padding-top: ${({$insets}) => $insets.top}px;
  padding-bottom: ${({$insets}) => $insets.bottom}px;
  background-color: ${({theme, $fill}) => theme.colors[$fill]};
`;

const Body = styled.View`
  flex: 1;
`;

const Split = styled(Body)`
  flex-direction: ${({$isRow}) => ($isRow ? 'row' : 'column')};
`;

const Center = styled.View`
  flex-grow: 1;
  justify-content: center;
  gap: 14px;
`;

const Footer = styled.View`
  align-self: center;
  width: ${({$isRow}) => ($isRow ? 45 : 100)}%;
  max-width: 640px;
  gap: 10px;
  padding: 10px 24px 12px;
`;

export default EmergencyFrame;
