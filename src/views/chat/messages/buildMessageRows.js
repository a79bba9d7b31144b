import {endOfDay} from 'date-fns/endOfDay';
import {startOfDay} from 'date-fns/startOfDay';

import {MINUTE_MS} from '../../../utils/time';

const MAX_SEQUENCE_GAP_MS = 5 * MINUTE_MS;

// Calendar arithmetic is slow on a phone, so it runs only when the day changes.
const findDayStarts = messages => {
  let day = null;
  return messages.map(({createdAt}) => {
    if (day && createdAt >= day.startMs && createdAt <= day.endMs) {
      return false;
    }
    day = {
      startMs: startOfDay(createdAt).getTime(),
      endMs: endOfDay(createdAt).getTime(),
    };
    return true;
  });
};

const continuesSequence = (previous, row) =>
  previous !== undefined &&
  !row.isFirstOfDay &&
  !row.isFirstUnread &&
  previous.message.senderId === row.message.senderId &&
  row.message.createdAt - previous.message.createdAt <= MAX_SEQUENCE_GAP_MS;

/**
 * Returns one list row per message. A sequence is consecutive messages of one
 * sender, which share a name above the first and an avatar beside the last.
 * @param messages Oldest first.
 */
export const buildMessageRows = (messages, firstUnreadId) => {
  const dayStarts = findDayStarts(messages);
  const rows = messages.map((message, index) => ({
    message,
    isFirstOfDay: dayStarts[index],
    isFirstUnread: message.id === firstUnreadId,
    hasStatusOfNext: message.status === messages[index + 1]?.status,
  }));
  return rows.map((row, index) => ({
    ...row,
    isFirstInSequence: !continuesSequence(rows[index - 1], row),
    isLastInSequence:
      index === rows.length - 1 || !continuesSequence(row, rows[index + 1]),
  }));
};
