import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {encodeInvite} from '../../mesh/channel';
import {showNotice} from '../../redux/appSlice';
import {goOnline} from '../../redux/connectionThunks';
import {selectReachableCount} from '../../redux/peersSlice';
import ConnectionHint from '../home/ConnectionHint';
import {useRunThunk} from '../hooks/useRunThunk';
import {useServices} from '../hooks/useServices';
import AppText from '../kit/AppText';
import IconButton from '../kit/IconButton';
import Panel from '../kit/Panel';
import PillButton from '../kit/PillButton';
import QrCodeView from '../kit/QrCodeView';
import ScreenLayout from '../kit/ScreenLayout';
import ReachablePeers from '../people/ReachablePeers';
import ChannelSummary from './ChannelSummary';

const InviteScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {sharing} = useServices();
  const runThunk = useRunThunk();
  const {channel, status} = useSelector(state => state.connection);
  const peerCount = useSelector(selectReachableCount);
  const isOnline = status === 'online';

  const copyPassphrase = () => {
    sharing.copyText(channel.passphrase);
    runThunk(showNotice({key: 'invite.copied'}));
  };

  return (
    <ScreenLayout
      isScrollable
      title={t('invite.title')}
      subtitle={
        isOnline
          ? t('common.nearbyCount', {count: peerCount})
          : t('home.offline')
      }
      actions={
        channel.passphrase && (
          <IconButton
            icon="content-copy"
            variant="header"
            label={t('invite.copy')}
            onPress={copyPassphrase}
          />
        )
      }
      footer={
        <>
          <PillButton
            label={t(isOnline ? 'common.done' : 'common.goOnline')}
            isLoading={status === 'starting'}
            onPress={() =>
              isOnline ? navigation.goBack() : runThunk(goOnline())
            }
          />
          <PillButton
            label={t('invite.scan')}
            icon="qr-code-scanner"
            variant="text"
            onPress={() => navigation.replace('ScanInvite')}
          />
        </>
      }
    >
      <ConnectionHint />
      <Panel isPadded>
        <QrCodeView value={encodeInvite(channel)} size={192} />
        <ChannelSummary channel={channel} />
      </Panel>
      <ReachablePeers />
      <AppText variant="secondary" tone="secondaryText" isCentered>
        {t(
          channel.passphrase ? 'invite.privateMessage' : 'invite.publicMessage',
        )}
      </AppText>
    </ScreenLayout>
  );
};

export default InviteScreen;
