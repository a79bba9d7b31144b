import {useCallback, useEffect, useRef, useState} from 'react';

import {showNotice} from '../../../redux/appSlice';
import {
  loadLatestMessages,
  loadMessagesAround,
} from '../../../redux/conversationThunks';
import {selectOpenPage} from '../../../redux/conversationsSlice';
import {useReducedMotion} from '../../hooks/useReducedMotion';
import {useRunThunk} from '../../hooks/useRunThunk';
import {useServices} from '../../hooks/useServices';

const HIGHLIGHT_DURATION_MS = 2500;

const findMessageIndex = (state, conversationId, messageId) =>
  selectOpenPage(state, conversationId).messages.findIndex(
    message => message.id === messageId,
  );

/**
 * Moves the message list. A target inside the loaded page is scrolled to. Any
 * other replaces the page, and a new `anchor.key` remounts the list there.
 */
export const useMessageScroll = (conversationId, initialMessageId) => {
  const runThunk = useRunThunk();
  const {clock} = useServices();
  const animated = !useReducedMotion();
  const listRef = useRef(null);
  const [anchor, setAnchor] = useState({key: 0, messageId: initialMessageId});
  const [highlightedId, setHighlightedId] = useState(null);

  useEffect(() => {
    if (highlightedId) {
      return clock.startTimer(HIGHLIGHT_DURATION_MS, () =>
        setHighlightedId(null),
      );
    }
  }, [clock, highlightedId]);

  const remountAt = useCallback(
    messageId => setAnchor(({key}) => ({key: key + 1, messageId})),
    [],
  );

  const jumpToMessage = useCallback(
    messageId =>
      runThunk(async (dispatch, getState, {messaging}) => {
        const index = findMessageIndex(getState(), conversationId, messageId);
        if (index !== -1) {
          listRef.current?.scrollToIndex({index, animated, viewPosition: 0.3});
        } else if (await messaging.getMessage(conversationId, messageId)) {
          await dispatch(loadMessagesAround(conversationId, messageId));
          remountAt(messageId);
        } else {
          dispatch(showNotice({key: 'chat.messageGone'}));
        }
        setHighlightedId(messageId);
      }),
    [animated, conversationId, remountAt, runThunk],
  );

  const jumpToLatest = () =>
    runThunk(async (dispatch, getState) => {
      if (selectOpenPage(getState(), conversationId).hasNewer) {
        await dispatch(loadLatestMessages(conversationId));
        remountAt(null);
      } else {
        listRef.current?.scrollToEnd({animated});
      }
    });

  return {
    listRef,
    anchor,
    highlightedId,
    jumpToLatest,
    jumpToMessage,
    remountAt,
  };
};
