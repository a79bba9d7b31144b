import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import styled from 'styled-components/native';

import {
  closeConversation,
  loadLatestMessages,
  openConversation,
  setConversationVisible,
} from '../../redux/conversationThunks';
import {selectOpenPage} from '../../redux/conversationsSlice';
import {useIsCovered} from '../hooks/useIsCovered';
import ErrorState from '../kit/ErrorState';
import LoadingState from '../kit/LoadingState';
import Composer from './composer/Composer';
import MessageHistory from './messages/MessageHistory';

/**
 * Keeps a conversation open and shows its messages above the composer. Without
 * `composerLabel` it is read-only. `children` go between the two. Give it
 * `conversationId` as its key.
 */
const ConversationView = ({
  conversationId,
  composerLabel,
  intro,
  emptyState,
  children,
}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const page = useSelector(state => selectOpenPage(state, conversationId));
  const isFocused = useIsFocused();
  const isCovered = useIsCovered();
  const isForeground = useSelector(state => state.app.isForeground);
  const isVisible =
    isForeground && isFocused && !isCovered && page.status === 'ready';
  const [replyTo, setReplyTo] = useState(null);

  useEffect(() => {
    dispatch(openConversation(conversationId));
    return () => {
      dispatch(closeConversation(conversationId));
    };
  }, [conversationId, dispatch]);

  useEffect(() => {
    if (isVisible) {
      dispatch(setConversationVisible(conversationId, true));
      return () => {
        dispatch(setConversationVisible(conversationId, false));
      };
    }
  }, [conversationId, dispatch, isVisible]);

  const renderPage = () => {
    if (page.status === 'loading') {
      return <LoadingState />;
    }
    if (page.status === 'error') {
      return (
        <ErrorState
          title={t('chat.loadFailed')}
          onRetry={() => dispatch(loadLatestMessages(conversationId))}
        />
      );
    }
    return page.messages.length === 0 ? (
      emptyState
    ) : (
      <MessageHistory
        conversationId={conversationId}
        page={page}
        isVisible={isVisible}
        intro={intro}
        onReply={composerLabel && setReplyTo}
      />
    );
  };

  return (
    <>
      <Body>{renderPage()}</Body>
      {children}
      {composerLabel && (
        <Composer
          conversationId={conversationId}
          label={composerLabel}
          replyTo={replyTo}
          onClearReply={() => setReplyTo(null)}
        />
      )}
    </>
  );
};

const Body = styled.View`
  flex: 1;
`;

export default ConversationView;
