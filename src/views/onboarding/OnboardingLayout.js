import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import {useBottomInset} from '../hooks/useBottomInset';
import {useIsShortWindow} from '../hooks/useIsShortWindow';
import {useKeyboardVisible} from '../hooks/useKeyboardVisible';
import AppText from '../kit/AppText';
import Logo from '../kit/Logo';
import ScrollPane from '../kit/ScrollPane';

/** A colored introduction over a sheet. The keyboard takes the former's room. */
const OnboardingLayout = ({hasLogo, title, message, footer, children}) => {
  const {top} = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const isKeyboardVisible = useKeyboardVisible();
  const isShortWindow = useIsShortWindow();
  const showsLogo = hasLogo && !isKeyboardVisible && !isShortWindow;

  return (
    <Screen $topInset={top}>
      <ScrollPane
        footer={
          <Surface>
            <Footer $bottomInset={bottomInset}>{footer}</Footer>
          </Surface>
        }
      >
        <Intro>
          {showsLogo && <Logo size={52} tone="onHeader" />}
          <AppText
            role="heading"
            variant={showsLogo ? 'headline' : 'title'}
            tone="onHeader"
          >
            {title}
          </AppText>
          {!isKeyboardVisible && <AppText tone="onHeader">{message}</AppText>}
        </Intro>
        <Sheet>
          <Body>{children}</Body>
        </Sheet>
      </ScrollPane>
    </Screen>
  );
};

const Screen = styled.View`
  flex: 1;
  padding-top: ${({$topInset}) => $topInset}px;
  background-color: ${({theme}) => theme.colors.header};
`;

const Column = styled.View`
  align-self: center;
  width: 100%;
  max-width: 520px;
  padding: 24px;
`;

const Intro = styled(Column)`
  gap: 6px;
`;

const Surface = styled.View`
  background-color: ${({theme}) => theme.colors.surface};
`;

const Sheet = styled(Surface)`
  flex-grow: 1;
  border-top-left-radius: 24px;
  border-top-right-radius: 24px;
`;

const Body = styled(Column)`
  flex-grow: 1;
  gap: 16px;
  padding-bottom: 16px;
`;

const Footer = styled(Column)`
  gap: 4px;
  padding-top: 12px;
  padding-bottom: ${({$bottomInset}) => $bottomInset + 16}px;
`;

export default OnboardingLayout;
