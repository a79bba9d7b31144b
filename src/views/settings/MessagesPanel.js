import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {usePremiumGate} from '../hooks/usePremiumGate';
import ListRow from '../kit/ListRow';
import Panel from '../kit/Panel';

const MessagesPanel = () => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const gateAction = usePremiumGate();
  return (
    <Panel title={t('settings.messages')}>
      <ListRow
        icon="schedule-send"
        title={t('outbox.title')}
        onPress={() => navigate('Outbox')}
      />
      <ListRow
        icon="search"
        title={t('search.title')}
        isPremium
        onPress={gateAction(() => navigate('Search'))}
      />
      <ListRow
        icon="bolt"
        title={t('phrases.title')}
        isPremium
        onPress={gateAction(() => navigate('Phrases'))}
      />
    </Panel>
  );
};

export default MessagesPanel;
