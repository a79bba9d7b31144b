import {getExcerpt} from '../../messaging/textRules';
import {describeMessage} from '../../redux/describeMessage';
import {KIND_ICONS, STATUS_ICONS} from './messages/messageIcons';

const STATUS_TONES = {read: 'accent', failed: 'danger'};

/**
 * Returns the second line of a row in the chats list, as
 * `{text, tone?, icon?, iconTone?, iconLabel?}`. The most urgent fact wins.
 */
export const getConversationPreview = (
  t,
  conversation,
  {isTyping, isReachable},
) => {
  const {lastMessage, draft, unreadCount, waitingCount} = conversation;
  const isQueued = waitingCount > 0 && !isReachable;
  if (isTyping) {
    return {text: t('chats.typing'), tone: 'accent'};
  }
  if (unreadCount > 0) {
    return {
      text: describeMessage(t, lastMessage),
      tone: 'text',
      icon: isQueued ? STATUS_ICONS.queued : KIND_ICONS[lastMessage.kind],
      iconLabel: isQueued
        ? t('chats.waiting', {count: waitingCount})
        : undefined,
    };
  }
  if (isQueued) {
    return {
      text: t('chats.waiting', {count: waitingCount}),
      icon: STATUS_ICONS.queued,
    };
  }
  if (draft) {
    return {
      text: t('chats.draft', {text: getExcerpt(draft)}),
      icon: 'edit',
      iconTone: 'accent',
    };
  }
  const {isOwn, kind, status} = lastMessage;
  const text = describeMessage(t, lastMessage);
  return isOwn
    ? {
        text,
        icon: STATUS_ICONS[status],
        iconTone: STATUS_TONES[status],
        iconLabel: t(`chat.status.${status}`),
      }
    : {text, icon: KIND_ICONS[kind]};
};
