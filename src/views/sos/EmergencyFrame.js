import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import ScrollBody from '../kit/ScrollBody';

/** An opaque screen in one color, with `footer` always within thumb reach. */
const EmergencyFrame = ({fill = 'dangerFill', header, footer, children}) => {
  const insets = useSafeAreaInsets();
  return (
    <Screen $fill={fill} $insets={insets}>
      {header}
      <ScrollBody persistentScrollbar>
        <Center>{children}</Center>
      </ScrollBody>
      <Footer>{footer}</Footer>
    </Screen>
  );
};

const Screen = styled.View`
  flex: 1;
  padding-top: ${({$insets}) => $insets.top}px;
  padding-bottom: ${({$insets}) => $insets.bottom}px;
  background-color: ${({theme, $fill}) => theme.colors[$fill]};
`;

const Center = styled.View`
  flex-grow: 1;
  justify-content: center;
  gap: 14px;
`;

const Footer = styled.View`
  align-self: center;
  width: 100%;
  max-width: 640px;
  gap: 10px;
  padding: 4px 24px 16px;
`;

export default EmergencyFrame;
