import styled, {useTheme} from 'styled-components/native';

import {useFormat} from '../../hooks/useFormat';
import {useMenuProps} from '../../hooks/useMenuProps';
import AppText from '../../kit/AppText';
import Touchable from '../../kit/Touchable';
import MessageContent from './MessageContent';
import MessageStatus from './MessageStatus';
import ReplyQuote from './ReplyQuote';
import SenderName from './SenderName';

const MessageBubble = ({message, hasSenderName, hasStatusLabel, handlers}) => {
  const {shadows} = useTheme();
  const {formatTime} = useFormat();
  const {isOwn, replyTo} = message;
  const menuProps = useMenuProps(() => handlers.openMenu(message.id));
  return (
    <Bubble
      role="none"
      $isOwn={isOwn}
      style={!isOwn && {boxShadow: shadows.card}}
      {...menuProps}
    >
      {hasSenderName && <SenderName senderId={message.senderId} />}
      {replyTo && (
        <QuoteButton
          onPress={() => handlers.jumpToMessage(replyTo.id)}
          onLongPress={menuProps.onLongPress}
        >
          <ReplyQuote message={replyTo} isOnPrimary={isOwn} />
        </QuoteButton>
      )}
      <MessageContent message={message} onLongPress={menuProps.onLongPress} />
      <Footer>
        <AppText variant="caption" tone={isOwn ? 'onPrimary' : 'secondaryText'}>
          {formatTime(message.createdAt)}
        </AppText>
        {isOwn && message.kind !== 'sos' && (
          <MessageStatus
            message={message}
            hasLabel={hasStatusLabel}
            onShowReceivers={() => handlers.showReceivers(message.id)}
          />
        )}
      </Footer>
    </Bubble>
  );
};

const Bubble = styled(Touchable)`
  flex-shrink: 1;
  max-width: 520px;
  gap: 2px;
  padding: 8px 12px 6px;
  border-top-start-radius: 18px;
  border-top-end-radius: 18px;
  border-bottom-start-radius: ${({$isOwn}) => ($isOwn ? 18 : 5)}px;
  border-bottom-end-radius: ${({$isOwn}) => ($isOwn ? 5 : 18)}px;
  background-color: ${({theme, $isOwn}) =>
    $isOwn ? theme.colors.primary : theme.colors.surface};
`;

const QuoteButton = styled(Touchable)`
  margin: 2px -2px;
  border-radius: 8px;
`;

const Footer = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  align-items: center;
  justify-content: flex-end;
  column-gap: 6px;
`;

export default MessageBubble;
