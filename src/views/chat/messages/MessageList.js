import {FlashList} from '@shopify/flash-list';
import {useEffect, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import styled, {useTheme} from 'styled-components/native';

import {
  loadNewerMessages,
  loadOlderMessages,
} from '../../../redux/conversationThunks';
import {MINUTE_MS} from '../../../utils/time';
import {useFormat} from '../../hooks/useFormat';
import {useNow} from '../../hooks/useNow';
import {useReducedMotion} from '../../hooks/useReducedMotion';
import {useRunThunk} from '../../hooks/useRunThunk';
import IconButton from '../../kit/IconButton';
import {buildMessageRows} from './buildMessageRows';
import MessageRow from './MessageRow';
import {useIsAtEnd} from './useIsAtEnd';
import {useNewValue} from './useNewValue';

// Distances from an end of the list, in list heights.
const AUTOSCROLL_THRESHOLD = 0.25;
const PAGING_THRESHOLD = 1;
// The default delay would make a burst of messages look like scrolling up.
const VIEWABILITY_CONFIG = {minimumViewTime: 0};
const CONTENT_STYLE = {paddingBottom: 4};

// The offset leaves the end of the previous message in view, as context.
const getInitialScrollProps = index =>
  index === -1
    ? {}
    : {initialScrollIndex: index, initialScrollIndexParams: {viewOffset: -72}};

/**
 * The loaded page of a conversation. It starts at `initialMessageId`, or else
 * at the end. `intro` is shown above the conversation's first message.
 */
const MessageList = ({
  ref,
  conversationId,
  page,
  initialMessageId,
  highlightedId,
  isVisible,
  intro,
  handlers,
  onJumpToLatest,
  onJumpToUnread,
}) => {
  const {t} = useTranslation();
  const {shadows} = useTheme();
  const {formatDay} = useFormat();
  const runThunk = useRunThunk();
  const isMotionReduced = useReducedMotion();
  const {messages, firstUnreadId, hasOlder, hasNewer} = page;
  const rows = useMemo(
    () => buildMessageRows(messages, firstUnreadId),
    [messages, firstUnreadId],
  );
  const [initialIndex] = useState(() =>
    messages.findIndex(message => message.id === initialMessageId),
  );
  const {isAtEnd, trackViewableItems} = useIsAtEnd(messages);
  const isScrolledUp = hasNewer || !isAtEnd;
  // "Today" becomes "Yesterday" while the chat is open.
  useNow(MINUTE_MS);

  // On return, a reader who left at the end resumes at the first unread
  // message. One who was reading older messages stays there.
  const wasScrolledUp = useRef(false);
  useNewValue(isVisible && firstUnreadId, messageId => {
    if (!wasScrolledUp.current) {
      onJumpToUnread(messageId);
    }
  });
  useEffect(() => {
    if (isVisible) {
      wasScrolledUp.current = isScrolledUp;
    }
  }, [isScrolledUp, isVisible]);

  // The keyboard or a taller composer must not hide the latest message.
  const lastHeight = useRef(0);
  const keepEndInView = ({nativeEvent: {layout}}) => {
    if (layout.height < lastHeight.current && !isScrolledUp) {
      ref.current.scrollToEnd({animated: false});
    }
    lastHeight.current = layout.height;
  };

  const renderRow = ({item: {isFirstOfDay, ...row}, index}) => (
    <>
      {index === 0 && !hasOlder && intro}
      <MessageRow
        {...row}
        dayLabel={isFirstOfDay && formatDay(row.message.createdAt)}
        isHighlighted={row.message.id === highlightedId}
        handlers={handlers}
      />
    </>
  );

  return (
    <Container onLayout={keepEndInView}>
      <FlashList
        ref={ref}
        data={rows}
        renderItem={renderRow}
        keyExtractor={row => row.message.id}
        getItemType={row => row.message.kind}
        {...getInitialScrollProps(initialIndex)}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: hasNewer
            ? undefined
            : AUTOSCROLL_THRESHOLD,
          animateAutoScrollToBottom: !isMotionReduced,
        }}
        onStartReached={() => runThunk(loadOlderMessages(conversationId))}
        onStartReachedThreshold={PAGING_THRESHOLD}
        onEndReached={() => runThunk(loadNewerMessages(conversationId))}
        onEndReachedThreshold={PAGING_THRESHOLD}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={trackViewableItems}
        contentContainerStyle={CONTENT_STYLE}
        keyboardShouldPersistTaps="handled"
      />
      {isScrolledUp && (
        <JumpButton
          icon="keyboard-double-arrow-down"
          variant="outlined"
          label={t('chat.jumpToLatest')}
          style={{boxShadow: shadows.floating}}
          onPress={onJumpToLatest}
        />
      )}
    </Container>
  );
};

const Container = styled.View`
  flex: 1;
`;

const JumpButton = styled(IconButton)`
  position: absolute;
  bottom: 12px;
  end: 12px;
`;

export default MessageList;
