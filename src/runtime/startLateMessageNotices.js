import {showNotice} from '../redux/appSlice';
import {
  selectIsBeingRead,
  selectOpenPage,
  unreadMarkerMoved,
} from '../redux/conversationsSlice';
import {describeMessage} from '../redux/describeMessage';
import {selectPeerLabel} from '../redux/peersSlice';

// About as many messages as the end of a chat shows without scrolling.
const VISIBLE_MESSAGE_COUNT = 6;

const isAboveVisibleEnd = ({messages, hasNewer}, {orderKey}) =>
  !hasNewer && orderKey < messages.at(-VISIBLE_MESSAGE_COUNT)?.orderKey;

/**
 * The chat being read gets no notification, so a late message that sorts out of
 * sight is pointed out with a notice and the unread marker.
 */
export const startLateMessageNotices = ({store, i18n}, messaging) =>
  messaging.on('messageReceived', message => {
    const state = store.getState();
    const id = message.conversationId;
    if (
      selectIsBeingRead(state, id) &&
      isAboveVisibleEnd(selectOpenPage(state, id), message)
    ) {
      const name = selectPeerLabel(state, message.senderId);
      const text = describeMessage(i18n.t, message);
      store.dispatch(unreadMarkerMoved({id, messageId: message.id}));
      store.dispatch(showNotice({key: 'messages.late', values: {name, text}}));
    }
  });
