import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {selectBlockedPeers} from '../../redux/peersSlice';
import {updatePeer} from '../../redux/peerThunks';
import {useRunThunk} from '../hooks/useRunThunk';
import EmptyState from '../kit/EmptyState';
import Notice from '../kit/Notice';
import PanelList from '../kit/PanelList';
import PillButton from '../kit/PillButton';
import ScreenLayout from '../kit/ScreenLayout';
import PeerRow from './PeerRow';

const BlockedPeersScreen = () => {
  const {t} = useTranslation();
  const runThunk = useRunThunk();
  const peers = useSelector(selectBlockedPeers);

  const renderRow = peer => (
    <PeerRow
      peerId={peer.id}
      trailing={
        <PillButton
          label={t('people.unblock')}
          variant="secondary"
          isCompact
          onPress={() => runThunk(updatePeer(peer.id, {blocked: false}))}
        />
      }
    />
  );

  return (
    <ScreenLayout title={t('people.blockedTitle')}>
      {peers.length === 0 ? (
        <EmptyState
          icon="block"
          title={t('people.blockedEmptyTitle')}
          message={t('people.blockedEmpty')}
        />
      ) : (
        <PanelList
          items={peers}
          header={<Notice message={t('people.blockMessage')} />}
          renderRow={renderRow}
        />
      )}
    </ScreenLayout>
  );
};

export default BlockedPeersScreen;
