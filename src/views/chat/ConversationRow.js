import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import styled from 'styled-components/native';

import {selectIsTyping} from '../../redux/conversationsSlice';
import {useMenuProps} from '../hooks/useMenuProps';
import AppText from '../kit/AppText';
import Badge from '../kit/Badge';
import LabelledIcon from '../kit/LabelledIcon';
import Touchable from '../kit/Touchable';
import PeerAvatar from '../people/PeerAvatar';
import PeerName from '../people/PeerName';
import {usePeer} from '../people/usePeer';
import {getConversationPreview} from './getConversationPreview';

const ConversationRow = ({conversation, timeLabel, onOpenChat, onOpenMenu}) => {
  const {t} = useTranslation();
  const menuProps = useMenuProps(() => onOpenMenu(conversation.id));
  const {peerId, unreadCount} = conversation;
  const isReachable = usePeer(peerId)?.isReachable;
  const isTyping = useSelector(state => selectIsTyping(state, peerId));
  const preview = getConversationPreview(t, conversation, {
    isTyping,
    isReachable,
  });
  return (
    <Row onPress={() => onOpenChat(peerId)} {...menuProps}>
      <PeerAvatar peerId={peerId} size={52} hasPresence />
      <TextColumn>
        <Line>
          <PeerName peerId={peerId} />
          {timeLabel && (
            <Time
              variant="caption"
              tone={unreadCount > 0 ? 'accent' : 'secondaryText'}
              maxScale={1.3}
            >
              {timeLabel}
            </Time>
          )}
        </Line>
        <Line>
          {preview.icon && (
            <LabelledIcon
              name={preview.icon}
              size={17}
              tone={preview.iconTone}
              label={preview.iconLabel}
            />
          )}
          <PreviewText
            variant="secondary"
            size={15}
            tone={preview.tone ?? 'secondaryText'}
            numberOfLines={1}
            isUserText
          >
            {preview.text}
          </PreviewText>
          <UnreadBadge
            count={unreadCount}
            aria-label={t('tabs.unread', {count: unreadCount})}
          />
        </Line>
      </TextColumn>
    </Row>
  );
};

const Row = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  padding: 12px 16px;
`;

const TextColumn = styled.View`
  flex: 1;
  gap: 2px;
`;

const Line = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 5px;
`;

const Time = styled(AppText)`
  margin-start: auto;
`;

const PreviewText = styled(AppText)`
  flex-shrink: 1;
`;

const UnreadBadge = styled(Badge)`
  margin-start: auto;
`;

export default memo(ConversationRow);
