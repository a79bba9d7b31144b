import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import styled, {useTheme} from 'styled-components/native';

import {setSosStatusOpen} from '../../redux/sosSlice';
import {endSos, fixSosConnection, openDialer} from '../../redux/sosThunks';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useErrorText} from '../hooks/useErrorText';
import {useRunThunk} from '../hooks/useRunThunk';
import AppText from '../kit/AppText';
import ConfirmDialog from '../kit/ConfirmDialog';
import Halo from '../kit/Halo';
import Icon from '../kit/Icon';
import IconButton from '../kit/IconButton';
import Notice from '../kit/Notice';
import Panel from '../kit/Panel';
import PillButton from '../kit/PillButton';
import SpeakerStrip from '../walkie/SpeakerStrip';
import EmergencyFrame from './EmergencyFrame';
import OwnPosition from './OwnPosition';
import ReceiverList from './ReceiverList';
import {useIsCompactHeight} from './useIsCompactHeight';
import {joinDetails} from './useLocationText';
import {useOwnSosSummary} from './useOwnSosSummary';

const HALO_SIZE_DP = 96;

/** The sender's view of an active SOS. */
const OwnSosStatus = ({own}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const dispatch = useDispatch();
  const runThunk = useRunThunk();
  const getErrorText = useErrorText();
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  const errorCode = useSelector(state => state.connection.errorCode);
  const isStorageFailing = useSelector(state => state.sos.isStorageFailing);
  const incoming = useSelector(state => state.voice.incoming);
  const {isOffline, title, progress} = useOwnSosSummary(own);
  const isCompact = useIsCompactHeight();
  const hasReceivers = own.receivers.length > 0;
  useAnnouncement(joinDetails(title, getErrorText(errorCode), progress));

  return (
    <EmergencyFrame
      header={
        <>
          {incoming && (
            <SpeakerStrip key={incoming.id} transmission={incoming} />
          )}
          <DismissButton
            icon="arrow-back"
            variant="header"
            label={t('common.back')}
            onPress={() => dispatch(setSosStatusOpen(false))}
          />
        </>
      }
      footer={
        <>
          <PillButton
            label={t('sos.own.call')}
            icon="call"
            variant={hasReceivers ? 'inverseOutline' : 'inverse'}
            onPress={() => runThunk(openDialer())}
          />
          <PillButton
            label={t('sos.own.end')}
            icon="check-circle"
            variant={hasReceivers ? 'inverse' : 'inverseOutline'}
            onPress={() => setIsConfirmingEnd(true)}
          />
        </>
      }
    >
      <Heading>
        {!isCompact && (
          <Halo size={HALO_SIZE_DP} color={colors.onPrimary}>
            <Icon
              name={isOffline ? 'portable-wifi-off' : 'wifi-tethering'}
              size={48}
              tone="onPrimary"
            />
          </Halo>
        )}
        <AppText role="heading" variant="title" tone="onPrimary" isCentered>
          {title}
        </AppText>
        <AppText variant="label" size={18} tone="onPrimary" isCentered>
          {progress}
        </AppText>
        {!hasReceivers && !isOffline && (
          <AppText variant="secondary" tone="onPrimary" isCentered>
            {t('sos.own.nobodyHelp')}
          </AppText>
        )}
      </Heading>
      {isOffline && (
        <Notice
          variant="danger"
          message={getErrorText(errorCode) ?? t('sos.own.offline')}
          actionLabel={t(errorCode ? 'common.fix' : 'common.goOnline')}
          onAction={() => runThunk(fixSosConnection())}
        />
      )}
      {isStorageFailing && (
        <Notice variant="danger" message={t('sos.own.storageFull')} />
      )}
      <Panel isPadded>
        <OwnPosition fix={own.fix} />
      </Panel>
      {hasReceivers && <ReceiverList receivers={own.receivers} />}
      <ConfirmDialog
        isVisible={isConfirmingEnd}
        title={t('sos.own.endTitle')}
        message={t('sos.own.endMessage')}
        confirmLabel={t('sos.own.endConfirm')}
        onConfirm={() => runThunk(endSos())}
        onClose={() => setIsConfirmingEnd(false)}
      />
    </EmergencyFrame>
  );
};

const DismissButton = styled(IconButton)`
  margin: 4px 4px -16px;
  z-index: 1;
`;

const Heading = styled.View`
  align-items: center;
  gap: 6px;
  padding: 0 8px 4px;
`;

export default OwnSosStatus;
