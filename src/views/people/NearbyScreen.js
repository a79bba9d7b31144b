import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {foldText} from '../../messaging/textRules';
import {selectNearbyPeers, selectReachablePeers} from '../../redux/peersSlice';
import ChannelEmptyState from '../home/ChannelEmptyState';
import {useIsShortWindow} from '../hooks/useIsShortWindow';
import ConfirmingActionSheet from '../kit/ConfirmingActionSheet';
import FieldMessage from '../kit/FieldMessage';
import Icon from '../kit/Icon';
import IconButton from '../kit/IconButton';
import Panel from '../kit/Panel';
import PanelList from '../kit/PanelList';
import ScreenLayout from '../kit/ScreenLayout';
import TextField from '../kit/TextField';
import AloneNotice from './AloneNotice';
import MeshDiagram from './MeshDiagram';
import NearbyRow from './NearbyRow';
import {usePeerLabel} from './usePeer';
import {usePeerActions} from './usePeerActions';

const MIN_FILTERABLE_PEER_COUNT = 12;

const filterPeers = (peers, query) => {
  const foldedQuery = foldText(query.trim());
  return foldedQuery
    ? peers.filter(peer => foldText(peer.name).includes(foldedQuery))
    : peers;
};

const NearbyScreen = ({navigation}) => {
  const {t} = useTranslation();
  const peers = useSelector(selectNearbyPeers);
  const reachablePeers = useSelector(selectReachablePeers);
  const channelNumber = useSelector(state => state.connection.channel.number);
  const isShortWindow = useIsShortWindow();
  const [query, setQuery] = useState('');
  const [menuPeerId, setMenuPeerId] = useState(null);
  const menuTitle = usePeerLabel(menuPeerId);
  const menuActions = usePeerActions(menuPeerId);
  const openChat = useCallback(
    peerId => navigation.navigate('DirectChat', {peerId}),
    [navigation],
  );

  const header = (
    <>
      {(peers.length >= MIN_FILTERABLE_PEER_COUNT || query !== '') && (
        <TextField
          label={t('common.findPerson')}
          placeholder={t('common.findPerson')}
          isLabelHidden
          leading={<Icon name="search" />}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {reachablePeers.length === 0 && <AloneNotice />}
      {reachablePeers.length > 0 && query === '' && !isShortWindow && (
        <Panel>
          <MeshDiagram peers={reachablePeers} />
        </Panel>
      )}
    </>
  );

  return (
    <ScreenLayout
      title={t('people.nearby')}
      subtitle={t('people.count', {
        count: reachablePeers.length,
        number: channelNumber,
      })}
      actions={
        <IconButton
          icon="qr-code-2"
          variant="header"
          label={t('invite.open')}
          onPress={() => navigation.navigate('Invite')}
        />
      }
    >
      {peers.length === 0 ? (
        <ChannelEmptyState />
      ) : (
        <PanelList
          items={filterPeers(peers, query)}
          header={header}
          empty={<FieldMessage hint={t('search.noResults')} isCentered />}
          renderRow={peer => (
            <NearbyRow
              peer={peer}
              onOpenChat={openChat}
              onOpenMenu={setMenuPeerId}
            />
          )}
        />
      )}
      <ConfirmingActionSheet
        isVisible={menuPeerId !== null}
        title={menuTitle}
        actions={menuActions}
        onClose={() => setMenuPeerId(null)}
      />
    </ScreenLayout>
  );
};

export default NearbyScreen;
