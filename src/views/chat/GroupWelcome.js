import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import EmptyState from '../kit/EmptyState';
import PillButton from '../kit/PillButton';
import ReachablePeers from '../people/ReachablePeers';

/** A group with people in range but no messages yet. */
const GroupWelcome = ({audienceText}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration={<ReachablePeers avatarSize={56} />}
      title={t('chat.groupEmptyTitle')}
      message={audienceText}
    >
      <PillButton
        label={t('chat.talkToAll')}
        icon="settings-voice"
        variant="secondary"
        onPress={() => navigation.navigate('Walkie', {targetPeerId: null})}
      />
    </EmptyState>
  );
};

export default GroupWelcome;
