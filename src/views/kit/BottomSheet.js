import {useTranslation} from 'react-i18next';
import {Animated, View} from 'react-native';
import styled from 'styled-components/native';

import {useBottomInset} from '../hooks/useBottomInset';
import {useDragToClose} from '../hooks/useDragToClose';
import AppText from './AppText';
import IconButton from './IconButton';
import ModalFrame from './ModalFrame';
import ScrollPane from './ScrollPane';

/**
 * The content scrolls and has side margins. Pass `isPadded={false}` for rows,
 * and `isScrollable={false}` for a list that scrolls by itself. Keep drafts in
 * the component that renders the sheet: the content unmounts under a cover.
 */
const BottomSheet = ({
  isVisible,
  title,
  isPadded = true,
  isScrollable = true,
  footer,
  onClose,
  children,
}) => {
  const {t} = useTranslation();
  const bottomInset = useBottomInset();
  const {handleProps, translateY} = useDragToClose(onClose);
  const content = <Content $isPadded={isPadded}>{children}</Content>;
  const footerArea = footer ? <Footer>{footer}</Footer> : null;

  return (
    <ModalFrame isVisible={isVisible} placement="bottom" onClose={onClose}>
      <Sheet $bottomInset={bottomInset} style={{transform: [{translateY}]}}>
        <View {...handleProps}>
          <Handle />
          <TitleRow>
            <Title
              role="heading"
              variant="heading"
              maxScale={1.3}
              numberOfLines={3}
            >
              {title}
            </Title>
            <IconButton
              icon="close"
              label={t('common.close')}
              onPress={onClose}
            />
          </TitleRow>
        </View>
        {isScrollable ? (
          <ScrollPane footer={footerArea}>{content}</ScrollPane>
        ) : (
          <>
            {content}
            {footerArea}
          </>
        )}
      </Sheet>
    </ModalFrame>
  );
};

const Sheet = styled(Animated.View)`
  flex-shrink: 1;
  width: 100%;
  max-width: 560px;
  padding-bottom: ${({$bottomInset}) => $bottomInset + 12}px;
  border-top-left-radius: 24px;
  border-top-right-radius: 24px;
  background-color: ${({theme}) => theme.colors.surface};
`;

const Handle = styled.View`
  align-self: center;
  width: 36px;
  height: 4px;
  margin-top: 8px;
  border-radius: 2px;
  opacity: 0.5;
  background-color: ${({theme}) => theme.colors.outline};
`;

const TitleRow = styled.View`
  flex-direction: row;
  align-items: center;
  padding-bottom: 4px;
  padding-start: 20px;
  padding-end: 8px;
`;

const Title = styled(AppText)`
  flex: 1;
  padding: 8px 0;
`;

const Content = styled.View`
  flex-shrink: 1;
  padding: ${({$isPadded}) => ($isPadded ? '4px 20px' : '0 4px')};
  gap: ${({$isPadded}) => ($isPadded ? 16 : 0)}px;
`;

const Footer = styled.View`
  gap: 4px;
  padding: 12px 20px 0;
`;

export default BottomSheet;
