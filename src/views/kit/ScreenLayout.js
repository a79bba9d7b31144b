import styled from 'styled-components/native';

import {useBottomInset} from '../hooks/useBottomInset';
import AppBar from './AppBar';
import ScrollBody from './ScrollBody';

/**
 * A stack screen: app bar, body and a `footer` for its main action. A
 * scrollable body has the screen margin; any other body fills the space. The
 * app's root keeps all of it above the keyboard.
 */
const ScreenLayout = ({
  isScrollable,
  footer,
  titleContent,
  tone = 'background',
  children,
  ...appBarProps
}) => {
  const bottomInset = useBottomInset();
  const bodyInset = footer ? 0 : bottomInset;
  const footerArea = footer ? (
    <Footer $bottomInset={bottomInset}>{footer}</Footer>
  ) : null;
  return (
    <Screen $tone={tone}>
      <AppBar {...appBarProps}>{titleContent}</AppBar>
      {isScrollable ? (
        <ScrollBody bottomInset={bodyInset} footer={footerArea}>
          {children}
        </ScrollBody>
      ) : (
        <>
          <Body $bottomInset={bodyInset}>{children}</Body>
          {footerArea}
        </>
      )}
    </Screen>
  );
};

const Screen = styled.View`
  flex: 1;
  background-color: ${({theme, $tone}) => theme.colors[$tone]};
`;

const Body = styled.View`
  flex: 1;
  padding-bottom: ${({$bottomInset}) => $bottomInset}px;
`;

const Footer = styled.View`
  align-self: center;
  width: 100%;
  max-width: 640px;
  gap: 4px;
  padding: 12px 16px ${({$bottomInset}) => $bottomInset + 12}px;
`;

export default ScreenLayout;
