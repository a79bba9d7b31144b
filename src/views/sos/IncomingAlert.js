import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';

import {selectHasOtherAlerts} from '../../redux/sosSlice';
import {answerSos, closeAlert, silenceAlarm} from '../../redux/sosThunks';
import {isAlertStale} from '../../sos/alertRules';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useErrorText} from '../hooks/useErrorText';
import {useRunThunk} from '../hooks/useRunThunk';
import AppText from '../kit/AppText';
import Notice from '../kit/Notice';
import PillButton from '../kit/PillButton';
import AlertActions from './AlertActions';
import AlertSwitcher from './AlertSwitcher';
import AnswerControl from './AnswerControl';
import CompassDial from './CompassDial';
import DirectionFinder from './DirectionFinder';
import EmergencyFrame from './EmergencyFrame';
import {useIsCompactHeight} from './useIsCompactHeight';
import {joinDetails, useLocationText} from './useLocationText';
import {useSenderLabel} from './useSenderLabel';

const describeHistory = (t, alert, {nowMs, formatTimeSince}) =>
  joinDetails(
    t('sos.alert.sentAge', {age: formatTimeSince(alert.startedAtMs)}),
    isAlertStale(alert, nowMs) &&
      t('sos.alert.heardAge', {age: formatTimeSince(alert.updatedAtMs)}),
    alert.batteryLevel !== null &&
      t('common.battery', {level: alert.batteryLevel}),
  );

const IncomingAlert = ({alert}) => {
  const {senderId, fix, isOnWay} = alert;
  const {t} = useTranslation();
  const runThunk = useRunThunk();
  const getErrorText = useErrorText();
  const locationText = useLocationText();
  const name = useSenderLabel(alert);
  const isRinging = useSelector(state => state.sos.isRinging);
  const errorCode = useSelector(state => state.connection.errorCode);
  const hasOtherAlerts = useSelector(selectHasOtherAlerts);
  // Where space is short, the way to the sender comes before all else.
  const isCompact = useIsCompactHeight();
  const title = t('sos.alert.title', {name});
  useAnnouncement(joinDetails(t('common.sos'), title));

  const history = (
    <AppText variant="secondary" tone="onPrimary" isCentered>
      {describeHistory(t, alert, locationText)}
    </AppText>
  );

  return (
    <EmergencyFrame
      header={<AlertSwitcher openSenderId={senderId} />}
      footer={
        <>
          <AnswerControl
            name={name}
            isOnWay={isOnWay}
            onAnswer={answer => runThunk(answerSos(senderId, answer))}
          />
          <PillButton
            label={t(isRinging ? 'sos.alert.silence' : 'common.close')}
            variant="inverseOutline"
            onPress={() => runThunk(isRinging ? silenceAlarm() : closeAlert())}
          />
        </>
      }
    >
      <View>
        {!hasOtherAlerts && (
          <AppText
            variant="display"
            size={isCompact ? 28 : undefined}
            tone="onPrimary"
            isCentered
          >
            {t('common.sos')}
          </AppText>
        )}
        <AppText
          role="heading"
          variant={isCompact ? 'heading' : 'title'}
          tone="onPrimary"
          isCentered
        >
          {title}
        </AppText>
        {!isCompact && history}
      </View>
      {errorCode && (
        <Notice variant="danger" message={getErrorText(errorCode)} />
      )}
      {fix ? (
        <DirectionFinder target={fix} variant="alert" />
      ) : (
        <>
          <CompassDial variant="alert" icon="not-listed-location" />
          <AppText variant="label" tone="onPrimary" isCentered>
            {t('sos.alert.noLocation')}
          </AppText>
        </>
      )}
      {isCompact && history}
      <AlertActions senderId={senderId} name={name} />
    </EmergencyFrame>
  );
};

export default IncomingAlert;
