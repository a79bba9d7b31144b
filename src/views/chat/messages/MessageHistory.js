import {useNavigation, useRoute} from '@react-navigation/native';
import {useEffect, useMemo, useState} from 'react';
import {useSelector} from 'react-redux';

import {retryMessage} from '../../../redux/conversationThunks';
import {selectConversation} from '../../../redux/conversationsSlice';
import {useRunThunk} from '../../hooks/useRunThunk';
import MessageList from './MessageList';
import MessageMenu from './MessageMenu';
import ReceiversSheet from './ReceiversSheet';
import {useMessageScroll} from './useMessageScroll';
import {useNewValue} from './useNewValue';

/** A loaded page of messages with its menus. It follows `params.messageId`. */
const MessageHistory = ({conversationId, page, isVisible, intro, onReply}) => {
  const navigation = useNavigation();
  const requestedId = useRoute().params?.messageId;
  const runThunk = useRunThunk();
  const lastMessage = useSelector(
    state => selectConversation(state, conversationId)?.lastMessage,
  );
  const {
    listRef,
    anchor,
    highlightedId,
    jumpToLatest,
    jumpToMessage,
    remountAt,
  } = useMessageScroll(conversationId, requestedId ?? page.firstUnreadId);
  const [menuMessageId, setMenuMessageId] = useState(null);
  const [receiversMessageId, setReceiversMessageId] = useState(null);
  const findMessage = id =>
    id && page.messages.find(message => message.id === id);

  useNewValue(lastMessage?.isOwn && lastMessage.id, jumpToLatest);
  useEffect(() => {
    if (requestedId) {
      jumpToMessage(requestedId);
      navigation.setParams({messageId: undefined});
    }
  }, [jumpToMessage, navigation, requestedId]);

  const handlers = useMemo(
    () => ({
      jumpToMessage,
      openChat: peerId => navigation.navigate('DirectChat', {peerId}),
      openMenu: setMenuMessageId,
      retryMessage: id => runThunk(retryMessage(conversationId, id)),
      showReceivers: setReceiversMessageId,
    }),
    [conversationId, jumpToMessage, navigation, runThunk],
  );

  return (
    <>
      <MessageList
        key={anchor.key}
        ref={listRef}
        conversationId={conversationId}
        page={page}
        initialMessageId={anchor.messageId}
        highlightedId={highlightedId}
        isVisible={isVisible}
        intro={intro}
        handlers={handlers}
        onJumpToLatest={jumpToLatest}
        onJumpToUnread={id => !requestedId && remountAt(id)}
      />
      <MessageMenu
        message={findMessage(menuMessageId)}
        onReply={onReply}
        onShowReceivers={setReceiversMessageId}
        onClose={() => setMenuMessageId(null)}
      />
      <ReceiversSheet
        message={findMessage(receiversMessageId)}
        onClose={() => setReceiversMessageId(null)}
      />
    </>
  );
};

export default MessageHistory;
