import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import styled, {useTheme} from 'styled-components/native';

const LoadingState = () => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <Center>
      <ActivityIndicator
        size="large"
        color={colors.accent}
        aria-label={t('common.loading')}
      />
    </Center>
  );
};

const Center = styled.View`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  padding: 32px;
`;

export default LoadingState;
