import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {formatCoordinates} from '../../../messaging/formatCoordinates';
import {showNotice} from '../../../redux/appSlice';
import {deleteMessage} from '../../../redux/conversationThunks';
import {describeMessage} from '../../../redux/describeMessage';
import {useRunThunk} from '../../hooks/useRunThunk';
import {useServices} from '../../hooks/useServices';
import ConfirmingActionSheet from '../../kit/ConfirmingActionSheet';

const getCopyableText = message => {
  if (message.kind === 'text') {
    return message.body;
  }
  return Number.isFinite(message.lat) ? formatCoordinates(message) : null;
};

/** The long-press menu of `message`; hidden without one. */
const MessageMenu = ({message, onReply, onShowReceivers, onClose}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const runThunk = useRunThunk();
  const {sharing} = useServices();

  const copyMessage = () => {
    sharing.copyText(getCopyableText(message));
    dispatch(showNotice({key: 'chat.copied'}));
  };

  const listActions = () => [
    onReply && {
      icon: 'reply',
      label: t('chat.reply'),
      onPress: () => onReply(message),
    },
    getCopyableText(message) && {
      icon: 'content-copy',
      label: t('chat.copy'),
      onPress: copyMessage,
    },
    message.scope === 'group' &&
      message.receivedCount > 0 && {
        icon: 'done-all',
        label: t('chat.receivedBy', {count: message.receivedCount}),
        onPress: () => onShowReceivers(message.id),
      },
    {
      icon: 'delete',
      label: t('common.delete'),
      isDestructive: true,
      confirmation: {
        title: t('chat.deleteMessageTitle'),
        message: t('chat.deleteMessage'),
      },
      onPress: () =>
        runThunk(deleteMessage(message.conversationId, message.id)),
    },
  ];

  return (
    <ConfirmingActionSheet
      isVisible={Boolean(message)}
      title={message && describeMessage(t, message)}
      actions={message ? listActions() : []}
      onClose={onClose}
    />
  );
};

export default MessageMenu;
