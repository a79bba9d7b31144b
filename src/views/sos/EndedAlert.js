import {useTranslation} from 'react-i18next';
import styled, {useTheme} from 'styled-components/native';

import {dismissAlerts} from '../../redux/sosThunks';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useRunThunk} from '../hooks/useRunThunk';
import AppText from '../kit/AppText';
import Halo from '../kit/Halo';
import Icon from '../kit/Icon';
import PillButton from '../kit/PillButton';
import AlertSwitcher from './AlertSwitcher';
import EmergencyFrame from './EmergencyFrame';
import {useSenderLabel} from './useSenderLabel';

const HALO_SIZE_DP = 180;

/** Replaces an alert when its sender says "I'm safe". */
const EndedAlert = ({alert}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const runThunk = useRunThunk();
  const title = t('sos.alert.safeTitle', {name: useSenderLabel(alert)});
  useAnnouncement(title);

  return (
    <EmergencyFrame
      fill="successFill"
      header={<AlertSwitcher openSenderId={alert.senderId} />}
      footer={
        <PillButton
          label={t('common.done')}
          variant="inverseOutline"
          onPress={() => runThunk(dismissAlerts([alert.senderId]))}
        />
      }
    >
      <Column>
        <Halo size={HALO_SIZE_DP} color={colors.onPrimary}>
          <Icon name="check-circle" size={96} tone="onPrimary" />
        </Halo>
        <AppText role="heading" variant="title" tone="onPrimary" isCentered>
          {title}
        </AppText>
        <AppText tone="onPrimary" isCentered>
          {t('sos.alert.safeMessage')}
        </AppText>
      </Column>
    </EmergencyFrame>
  );
};

const Column = styled.View`
  align-items: center;
  gap: 12px;
`;

export default EndedAlert;
