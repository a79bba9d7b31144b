import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

const describeReceivers = (t, receivers) => {
  if (receivers.length === 0) {
    return t('sos.own.nobody');
  }
  return receivers[0].isOnWay
    ? t('sos.own.isOnWay', {name: receivers[0].name})
    : t('sos.own.receivedCount', {count: receivers.length});
};

/** Returns the state of the own SOS in two lines, for Home and its screen. */
export const useOwnSosSummary = ({receivers}) => {
  const {t} = useTranslation();
  const isOffline = useSelector(state => state.connection.status === 'offline');
  return {
    isOffline,
    title: t(isOffline ? 'sos.own.notSending' : 'sos.own.title'),
    progress: describeReceivers(t, receivers),
  };
};
