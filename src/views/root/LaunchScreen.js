import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import Logo from '../kit/Logo';

const LaunchScreen = () => {
  const {t} = useTranslation();
  return (
    <Screen accessible aria-busy aria-label={t('common.loading')}>
      <Logo size={112} tone="onHeader" />
    </Screen>
  );
};

const Screen = styled.View`
  flex: 1;
  align-items: center;
  justify-content: center;
  background-color: ${({theme}) => theme.colors.header};
`;

export default LaunchScreen;
