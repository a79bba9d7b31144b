import {lightFormat} from 'date-fns/lightFormat';

import {formatCoordinates} from '../messaging/formatCoordinates';
import {describeMessage} from './describeMessage';
import {selectPeerLabel} from './peersSlice';

const LINE_BREAKS = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/g;

const formatContent = (t, message) => {
  if (message.kind === 'text') {
    // Indented, so that a text cannot pass for a line from someone else.
    return message.body.replace(LINE_BREAKS, '\n    ');
  }
  const description = `<${describeMessage(t, message)}>`;
  return message.lat === null
    ? description
    : `${description} ${formatCoordinates(message)}`;
};

/** Returns one entry per message: local time, sender and content. */
export const formatTranscript = (t, state, messages) =>
  messages
    .map(message => {
      const time = lightFormat(message.createdAt, 'yyyy-MM-dd HH:mm');
      const sender = selectPeerLabel(state, message.senderId);
      return `[${time}] ${sender}: ${formatContent(t, message)}\n`;
    })
    .join('');
