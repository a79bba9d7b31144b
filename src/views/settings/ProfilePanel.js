import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {selectIsPremium} from '../../redux/settingsSlice';
import Avatar from '../kit/Avatar';
import ListRow from '../kit/ListRow';
import Panel from '../kit/Panel';

const ProfilePanel = () => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {name, color} = useSelector(state => state.profile);
  const isPremium = useSelector(selectIsPremium);

  return (
    <>
      <Panel>
        <ListRow
          leading={<Avatar name={name} color={color} />}
          title={name}
          subtitle={t('profile.edit')}
          onPress={() => navigate('Profile')}
        />
      </Panel>
      <Panel>
        <ListRow
          icon="workspace-premium"
          title={t('premium.title')}
          subtitle={t(isPremium ? 'premium.owned' : 'premium.tagline')}
          onPress={() => navigate('Premium')}
        />
      </Panel>
    </>
  );
};

export default ProfilePanel;
