import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {useSelector} from 'react-redux';
import {useTheme} from 'styled-components/native';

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
import {joinDetails, useLocationText} from './useLocationText';
import {useSenderLabel} from './useSenderLabel';

const MIN_LABEL_HEIGHT_DP = 700;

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
  const {height, fontScale} = useWindowDimensions();
  const textScale = useTheme().textScale * fontScale;
  // The way to the sender matters more than the large "SOS".
  const hasRoomForLabel =
    !hasOtherAlerts && height / textScale >= MIN_LABEL_HEIGHT_DP;
  const title = t('sos.alert.title', {name});
  useAnnouncement(joinDetails(t('common.sos'), title));

  return (
    <EmergencyFrame
      header={<AlertSwitcher openSenderId={senderId} />}
      footer={
        <>
          <AlertActions senderId={senderId} name={name} />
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
        {hasRoomForLabel && (
          <AppText variant="display" tone="onPrimary" isCentered>
            {t('common.sos')}
          </AppText>
        )}
        <AppText role="heading" variant="title" tone="onPrimary" isCentered>
          {title}
        </AppText>
        <AppText variant="secondary" tone="onPrimary" isCentered>
          {describeHistory(t, alert, locationText)}
        </AppText>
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
    </EmergencyFrame>
  );
};

export default IncomingAlert;
