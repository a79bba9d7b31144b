// STUB: the lead merges these files into en.json before translation.
import chat from './en/chat.json';
import lead from './en/lead.json';
import media from './en/media.json';
import messaging from './en/messaging.json';
import shell from './en/shell.json';
import sos from './en/sos.json';
import voice from './en/voice.json';

const mergeDeep = (target, source) => {
  Object.entries(source).forEach(([key, value]) => {
    target[key] =
      typeof value === 'object' ? mergeDeep(target[key] ?? {}, value) : value;
  });
  return target;
};

export default [chat, media, messaging, shell, sos, voice, lead].reduce(
  mergeDeep,
  {},
);
