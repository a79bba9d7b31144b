import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {useGoOnline} from '../hooks/useGoOnline';
import PillButton from '../kit/PillButton';
import StatusLine from './StatusLine';

/** Says why messages wait: this phone is offline, or else `outOfRangeText`. */
const WaitingStatus = ({outOfRangeText}) => {
  const {t} = useTranslation();
  const goOnline = useGoOnline();
  const isOffline = useSelector(state => state.connection.status === 'offline');
  if (!isOffline) {
    return <StatusLine icon="schedule" text={outOfRangeText} />;
  }
  return (
    <StatusLine icon="portable-wifi-off" text={t('home.offlineTitle')}>
      <PillButton
        label={t('common.goOnline')}
        variant="secondary"
        isCompact
        onPress={goOnline}
      />
    </StatusLine>
  );
};

export default WaitingStatus;
