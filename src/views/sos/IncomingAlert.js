import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import styled from 'styled-components/native';

import {closeAlert, offerHelp, silenceAlarm} from '../../redux/sosThunks';
import {MINUTE_MS} from '../../utils/time';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useErrorText} from '../hooks/useErrorText';
import {useRunThunk} from '../hooks/useRunThunk';
import AppText from '../kit/AppText';
import Icon from '../kit/Icon';
import Notice from '../kit/Notice';
import PillButton from '../kit/PillButton';
import AlertActions from './AlertActions';
import AlertSwitcher from './AlertSwitcher';
import CompassDial from './CompassDial';
import DirectionFinder from './DirectionFinder';
import EmergencyFrame from './EmergencyFrame';
import {joinDetails, useLocationText} from './useLocationText';
import {useSenderLabel} from './useSenderLabel';

const MISSED_UPDATES_MS = 3 * MINUTE_MS;

const describeHistory = (t, alert, {nowMs, formatTimeSince}) =>
  joinDetails(
    t('sos.alert.sentAge', {age: formatTimeSince(alert.startedAtMs)}),
    nowMs - alert.updatedAtMs > MISSED_UPDATES_MS &&
      t('sos.alert.heardAge', {age: formatTimeSince(alert.updatedAtMs)}),
    alert.batteryLevel !== null &&
      t('sos.alert.battery', {percent: Math.round(alert.batteryLevel * 100)}),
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
  const title = t('sos.alert.title', {name});
  useAnnouncement(joinDetails(t('sos.label'), title));

  return (
    <EmergencyFrame
      header={<AlertSwitcher openSenderId={senderId} />}
      footer={
        <>
          <AlertActions senderId={senderId} name={name} />
          {isOnWay ? (
            <Answer aria-live="polite">
              <Icon name="check-circle" tone="onPrimary" />
              <AnswerText variant="label" tone="onPrimary">
                {t('sos.alert.helpOffered')}
              </AnswerText>
            </Answer>
          ) : (
            <PillButton
              label={t('sos.alert.offerHelp')}
              icon="directions-run"
              variant="inverse"
              onPress={() => runThunk(offerHelp(senderId))}
            />
          )}
          <PillButton
            label={t(isRinging ? 'sos.alert.silence' : 'common.close')}
            variant="inverseOutline"
            onPress={() => runThunk(isRinging ? silenceAlarm() : closeAlert())}
          />
        </>
      }
    >
      <View>
        <AppText variant="display" tone="onPrimary" isCentered>
          {t('sos.label')}
        </AppText>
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

const Answer = styled.View`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 52px;
`;

const AnswerText = styled(AppText)`
  flex-shrink: 1;
`;

export default IncomingAlert;
