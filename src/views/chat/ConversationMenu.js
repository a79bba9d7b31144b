import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {getConversationPeerId} from '../../messaging/conversationIds';
import {selectConversation} from '../../redux/conversationsSlice';
import {
  deleteConversation,
  exportConversation,
} from '../../redux/conversationThunks';
import {usePremiumGate} from '../hooks/usePremiumGate';
import {useRunThunk} from '../hooks/useRunThunk';
import ConfirmingActionSheet from '../kit/ConfirmingActionSheet';
import {usePeerLabel} from '../people/usePeer';
import {usePeerActions} from '../people/usePeerActions';

/** The actions on a conversation and its person; hidden without an id. */
const ConversationMenu = ({conversationId, onClose}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const runThunk = useRunThunk();
  const gateAction = usePremiumGate();
  const peerId = conversationId && getConversationPeerId(conversationId);
  const peerName = usePeerLabel(peerId);
  const peerActions = usePeerActions(peerId);
  const hasMessages = useSelector(state =>
    Boolean(selectConversation(state, conversationId)?.lastMessage),
  );

  const searchAction = {
    icon: 'search',
    label: t('search.title'),
    isPremium: true,
    onPress: gateAction(() => navigation.navigate('Search', {conversationId})),
  };
  const exportAction = {
    icon: 'share',
    label: t('chat.export'),
    isPremium: true,
    onPress: gateAction(() => runThunk(exportConversation(conversationId))),
  };
  const deleteAction = {
    icon: 'delete',
    label: t('chat.deleteChat'),
    isDestructive: true,
    confirmation: {
      title: t('chat.deleteChatTitle'),
      message: t('chat.deleteMessage'),
    },
    onPress: () => runThunk(deleteConversation(conversationId)),
  };

  return (
    <ConfirmingActionSheet
      isVisible={Boolean(conversationId)}
      title={peerId ? peerName : t('tabs.group')}
      actions={
        hasMessages
          ? [searchAction, exportAction, ...peerActions, deleteAction]
          : peerActions
      }
      onClose={onClose}
    />
  );
};

export default ConversationMenu;
