import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import SosButton from '../home/SosButton';
import AppText from '../kit/AppText';
import Logo from '../kit/Logo';

/** The top bar of a screen that is shown in place of the navigator. */
const BrandBar = ({hasSosButton}) => {
  const {t} = useTranslation();
  const {top} = useSafeAreaInsets();
  return (
    <Bar $topInset={top}>
      <Logo size={40} tone="onHeader" />
      <AppName variant="title" tone="onHeader">
        {t('app.name')}
      </AppName>
      {hasSosButton && <SosButton />}
    </Bar>
  );
};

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

export default BrandBar;
