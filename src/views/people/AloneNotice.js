import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {useGoOnline} from '../hooks/useGoOnline';
import Notice from '../kit/Notice';

/** Says why nobody is in range, and leaves room for who was seen last. */
const AloneNotice = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const goOnline = useGoOnline();
  const isOffline = useSelector(state => state.connection.status === 'offline');
  const number = useSelector(state => state.connection.channel.number);
  return isOffline ? (
    <Notice
      icon="portable-wifi-off"
      title={t('home.offlineTitle')}
      message={t('home.offlineMessage', {number})}
      actionLabel={t('common.goOnline')}
      onAction={goOnline}
    />
  ) : (
    <Notice
      icon="radar"
      title={t('home.searchingTitle')}
      message={t('home.searchingMessage', {number})}
      actionLabel={t('checks.title')}
      onAction={() => navigation.navigate('ConnectionCheck')}
    />
  );
};

export default AloneNotice;
