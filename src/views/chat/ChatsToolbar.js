import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import styled from 'styled-components/native';

import {selectWaitingMessages} from '../../redux/conversationsSlice';
import {usePremiumGate} from '../hooks/usePremiumGate';
import AppText from '../kit/AppText';
import Badge from '../kit/Badge';
import Icon from '../kit/Icon';
import PremiumMarker from '../kit/PremiumMarker';
import Touchable from '../kit/Touchable';

const ChatsToolbar = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const gateAction = usePremiumGate();
  const waitingCount = useSelector(
    state => selectWaitingMessages(state).length,
  );
  return (
    <Row>
      <SearchButton
        hitSlop={2}
        onPress={gateAction(() => navigation.navigate('Search'))}
      >
        <Icon name="search" size={20} />
        <SearchLabel variant="secondary" tone="secondaryText" maxScale={1.2}>
          {t('search.title')}
        </SearchLabel>
        <PremiumMarker />
      </SearchButton>
      <Button
        label={t('outbox.title')}
        hitSlop={2}
        onPress={() => navigation.navigate('Outbox')}
      >
        <Icon
          name="schedule-send"
          size={20}
          tone={waitingCount > 0 ? 'accent' : 'secondaryText'}
        />
        <Badge count={waitingCount} />
      </Button>
    </Row>
  );
};

const Row = styled.View`
  flex-direction: row;
  gap: 8px;
  padding: 12px 16px 4px;
`;

const Button = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  padding: 4px 14px;
  border-radius: 22px;
  background-color: ${({theme}) => theme.colors.background};
`;

const SearchButton = styled(Button)`
  flex: 1;
`;

const SearchLabel = styled(AppText)`
  flex: 1;
`;

export default ChatsToolbar;
