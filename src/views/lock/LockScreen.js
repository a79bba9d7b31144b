import {useTranslation} from 'react-i18next';
import {BackHandler} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import styled from 'styled-components/native';

import EmptyState from '../kit/EmptyState';
import ScreenCover from '../kit/ScreenCover';
import BrandBar from '../root/BrandBar';
import UnlockButton from './UnlockButton';

const LockScreen = () => {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const isOnline = useSelector(state => state.connection.status === 'online');

  return (
    <ScreenCover layer="lock" onBack={BackHandler.exitApp}>
      <Screen $bottomInset={insets.bottom}>
        <BrandBar hasSosButton />
        <EmptyState
          icon="lock"
          title={t('lock.title')}
          message={t(isOnline ? 'lock.onlineMessage' : 'lock.offlineMessage')}
        />
        <Footer>
          <UnlockButton />
        </Footer>
      </Screen>
    </ScreenCover>
  );
};

const Screen = styled.View`
  flex: 1;
  padding-bottom: ${({$bottomInset}) => $bottomInset}px;
  background-color: ${({theme}) => theme.colors.background};
`;

const Footer = styled.View`
  align-self: center;
  width: 100%;
  max-width: 432px;
  padding: 12px 16px 16px;
`;

export default LockScreen;
