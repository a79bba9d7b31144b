import {useTranslation} from 'react-i18next';
import {BackHandler} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import styled from 'styled-components/native';

import SosButton from '../home/SosButton';
import AppText from '../kit/AppText';
import EmptyState from '../kit/EmptyState';
import Logo from '../kit/Logo';
import ScreenCover from '../kit/ScreenCover';
import UnlockButton from './UnlockButton';

const LockScreen = () => {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const isOnline = useSelector(state => state.connection.status === 'online');

  return (
    <ScreenCover layer="lock" onBack={BackHandler.exitApp}>
      <Screen $bottomInset={insets.bottom}>
        <Bar $topInset={insets.top}>
          <Logo size={40} tone="onHeader" />
          <AppName variant="title" tone="onHeader">
            {t('app.name')}
          </AppName>
          <SosButton />
        </Bar>
        <EmptyState
          icon="lock"
          title={t('lock.title')}
          message={t(isOnline ? 'lock.onlineMessage' : 'lock.offlineMessage')}
        >
          <UnlockButton />
        </EmptyState>
      </Screen>
    </ScreenCover>
  );
};

const Screen = styled.View`
  flex: 1;
  padding-bottom: ${({$bottomInset}) => $bottomInset}px;
  background-color: ${({theme}) => theme.colors.background};
`;

const Bar = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  padding: ${({$topInset}) => $topInset + 8}px 16px 12px;
  background-color: ${({theme}) => theme.colors.header};
`;

const AppName = styled(AppText)`
  flex: 1;
`;

export default LockScreen;
