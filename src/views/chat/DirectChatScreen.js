import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import {getDirectConversationId} from '../../messaging/conversationIds';
import {requestRoute} from '../../redux/appSlice';
import {selectKeyChange, selectPeerById} from '../../redux/peersSlice';
import EmptyState from '../kit/EmptyState';
import IconButton from '../kit/IconButton';
import LabelledIcon from '../kit/LabelledIcon';
import ScreenLayout from '../kit/ScreenLayout';
import KeyChangeNotice from '../people/KeyChangeNotice';
import PeerAvatar from '../people/PeerAvatar';
import {usePeer, usePeerLabel} from '../people/usePeer';
import {usePresenceText} from '../people/usePresenceText';
import ConversationMenu from './ConversationMenu';
import ConversationView from './ConversationView';
import DirectChatStatus from './DirectChatStatus';
import CaptionLine from './messages/CaptionLine';

const PRESENCE_KEYS = {
  directKey: 'people.nearbyDirect',
  relayedKey: 'people.nearbyVia',
};

/** After a confirmed key change, the chat continues under the new id. */
const selectCurrentPeerId = (state, peerId) => {
  const replacedById = selectPeerById(state, peerId)?.replacedById;
  return replacedById ? selectCurrentPeerId(state, replacedById) : peerId;
};

const DirectChatScreen = ({route}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const peerId = useSelector(state =>
    selectCurrentPeerId(state, route.params.peerId),
  );
  const keyChange = useSelector(state => selectKeyChange(state, peerId));
  const peer = usePeer(peerId);
  const name = usePeerLabel(peerId);
  const presenceText = usePresenceText(peer, PRESENCE_KEYS);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const conversationId = getDirectConversationId(peerId);
  const canSend = Boolean(peer) && !peer.blocked;

  const openWalkie = () =>
    dispatch(
      requestRoute({
        name: 'Home',
        params: {screen: 'Walkie', params: {targetPeerId: peerId}},
      }),
    );

  const actions = (
    <>
      {canSend && peer.isReachable && (
        <IconButton
          icon="settings-voice"
          variant="header"
          label={t('chat.talkTo', {name})}
          onPress={openWalkie}
        />
      )}
      <IconButton
        icon="more-vert"
        variant="header"
        label={t('common.more')}
        onPress={() => setIsMenuOpen(true)}
      />
    </>
  );

  return (
    <ScreenLayout
      title={name}
      titleIcon={
        peer?.verified &&
        !keyChange && (
          <LabelledIcon
            name="verified-user"
            size={16}
            tone="onHeader"
            label={t('people.verified')}
          />
        )
      }
      subtitle={canSend && presenceText}
      leading={<PeerAvatar peerId={peerId} size={42} hasRing />}
      actions={actions}
    >
      {keyChange && <KeyChangeNotice keyChange={keyChange} />}
      <ConversationView
        key={conversationId}
        conversationId={conversationId}
        composerLabel={canSend ? t('composer.direct') : null}
        intro={<CaptionLine icon="lock" text={t('chat.encrypted')} />}
        emptyState={
          <EmptyState
            icon="lock"
            title={t('chat.encrypted')}
            message={t('chat.directEmpty', {name})}
          />
        }
      >
        <DirectChatStatus peerId={peerId} />
      </ConversationView>
      <ConversationMenu
        conversationId={isMenuOpen ? conversationId : null}
        onClose={() => setIsMenuOpen(false)}
      />
    </ScreenLayout>
  );
};

export default DirectChatScreen;
