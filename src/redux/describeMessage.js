import {getExcerpt} from '../messaging/textRules';

/** Returns one line for a message or a `replyTo`, for lists and notifications. */
export const describeMessage = (t, {kind, body, media}) => {
  if (kind === 'text') {
    return getExcerpt(body);
  }
  if (kind === 'file' && media) {
    return t('messages.namedFile', {fileName: getExcerpt(media.name)});
  }
  return t(`messages.kinds.${kind}`);
};
