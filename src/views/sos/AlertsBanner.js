import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {showAlert} from '../../redux/sosThunks';
import BannerRow from './BannerRow';
import {useLocationText} from './useLocationText';
import {useSenderLabel} from './useSenderLabel';

/** One row for any number of `alerts`, which have the active ones first. */
const AlertsBanner = ({alerts}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {formatTimeSince} = useLocationText();
  const [first] = alerts;
  const name = useSenderLabel(first);
  const count = alerts.filter(({isActive}) => isActive).length;
  const openAlert = () => dispatch(showAlert(first.senderId));

  if (count === 0) {
    return (
      <BannerRow
        icon="check-circle"
        fill="successFill"
        title={t('sos.alert.safeTitle', {name})}
        detail={t('sos.alert.safeMessage')}
        onPress={openAlert}
      />
    );
  }
  return (
    <BannerRow
      icon="warning"
      title={
        count > 1 ? t('sos.alert.count', {count}) : t('sos.alert.title', {name})
      }
      detail={t('sos.alert.sentAge', {age: formatTimeSince(first.startedAtMs)})}
      onPress={openAlert}
    />
  );
};

export default AlertsBanner;
