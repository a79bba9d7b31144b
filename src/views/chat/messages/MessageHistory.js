import {useNavigation, useRoute} from '@react-navigation/native';
import {useEffect, useEffectEvent, useMemo, useRef, useState} from 'react';
import {useSelector} from 'react-redux';

import {retryMessage} from '../../../redux/conversationThunks';
import {selectConversation} from '../../../redux/conversationsSlice';
import {useRunThunk} from '../../hooks/useRunThunk';
import MessageList from './MessageList';
import MessageMenu from './MessageMenu';
import ReceiversSheet from './ReceiversSheet';
import {useMessageScroll} from './useMessageScroll';

/** Calls `onChange(value)` when `value` becomes a new truthy value. */
const useNewValue = (value, onChange) => {
  const lastValue = useRef(value);
  const handleChange = useEffectEvent(onChange);
  useEffect(() => {
    if (value && value !== lastValue.current) {
      lastValue.current = value;
      handleChange(value);
    }
  }, [value]);
};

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
  useNewValue(isVisible && page.firstUnreadId, remountAt);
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
        intro={intro}
        handlers={handlers}
        onJumpToLatest={jumpToLatest}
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
