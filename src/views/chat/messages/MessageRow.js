import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import AppText from '../../kit/AppText';
import PillButton from '../../kit/PillButton';
import Touchable from '../../kit/Touchable';
import PeerAvatar from '../../people/PeerAvatar';
import {usePeerLabel} from '../../people/usePeer';
import CaptionLine from './CaptionLine';
import MessageBubble from './MessageBubble';

const AVATAR_SIZE_DP = 28;

/** One row of `buildMessageRows`: its markers, avatar and bubble. */
const MessageRow = ({
  message,
  dayLabel,
  isFirstUnread,
  isFirstInSequence,
  isLastInSequence,
  hasStatusOfNext,
  isHighlighted,
  handlers,
}) => {
  const {t} = useTranslation();
  const {isOwn, senderId} = message;
  const senderName = usePeerLabel(senderId);
  // Media draws its own retry control.
  const canRetry = message.status === 'failed' && !message.media;
  const showsSender = message.scope === 'group' && !isOwn;
  return (
    <>
      {dayLabel && <CaptionLine text={dayLabel} />}
      {isFirstUnread && (
        <UnreadMarker variant="caption" tone="accent" isBold isCentered>
          {t('chat.unread')}
        </UnreadMarker>
      )}
      <Row
        $isOwn={isOwn}
        $isFirst={isFirstInSequence}
        $isHighlighted={isHighlighted}
      >
        {showsSender && (
          <AvatarColumn>
            {isLastInSequence && (
              <AvatarButton
                label={senderName}
                hitSlop={10}
                onPress={() => handlers.openChat(senderId)}
              >
                <PeerAvatar peerId={senderId} size={AVATAR_SIZE_DP} />
              </AvatarButton>
            )}
          </AvatarColumn>
        )}
        <MessageBubble
          message={message}
          hasSenderName={showsSender && isFirstInSequence}
          hasStatusLabel={isLastInSequence || !hasStatusOfNext}
          handlers={handlers}
        />
      </Row>
      {canRetry && (
        <RetryRow>
          <PillButton
            label={t('common.retry')}
            icon="refresh"
            variant="secondary"
            isCompact
            onPress={() => handlers.retryMessage(message.id)}
          />
        </RetryRow>
      )}
    </>
  );
};

const UnreadMarker = styled(AppText)`
  margin: 10px 0 2px;
  padding: 6px 16px;
  background-color: ${({theme}) => theme.colors.accentContainer};
`;

const Row = styled.View`
  flex-direction: row;
  align-items: flex-end;
  justify-content: ${({$isOwn}) => ($isOwn ? 'flex-end' : 'flex-start')};
  gap: 6px;
  margin-top: ${({$isFirst}) => ($isFirst ? 5 : 0)}px;
  padding-top: 2px;
  padding-bottom: 2px;
  padding-start: ${({$isOwn}) => ($isOwn ? 52 : 12)}px;
  padding-end: ${({$isOwn}) => ($isOwn ? 12 : 28)}px;
  background-color: ${({theme, $isHighlighted}) =>
    $isHighlighted ? theme.colors.accentContainer : 'transparent'};
`;

const AvatarColumn = styled.View`
  width: ${AVATAR_SIZE_DP}px;
`;

const AvatarButton = styled(Touchable)`
  border-radius: ${AVATAR_SIZE_DP / 2}px;
`;

const RetryRow = styled.View`
  align-items: flex-end;
  padding: 4px 12px;
`;

export default memo(MessageRow);
