import {compareOrderKeys} from './messageOrder';

export const MAX_OPEN_MESSAGE_COUNT = 1000;
// A list keeps its scroll position only if its length changes, so a trim takes
// away more than a page adds.
const TRIMMED_MESSAGE_COUNT = 800;

const isInsidePage = ({messages, hasOlder, hasNewer}, {orderKey}) =>
  (!hasOlder || orderKey >= messages[0]?.orderKey) &&
  (!hasNewer || orderKey <= messages.at(-1)?.orderKey);

const mergeMessages = (messages, addedMessages) => {
  const addedIds = new Set(addedMessages.map(message => message.id));
  return messages
    .filter(message => !addedIds.has(message.id))
    .concat(addedMessages)
    .sort(compareOrderKeys);
};

const trimOlderMessages = page =>
  page.messages.length > MAX_OPEN_MESSAGE_COUNT
    ? {
        ...page,
        messages: page.messages.slice(-TRIMMED_MESSAGE_COUNT),
        hasOlder: true,
      }
    : page;

const trimNewerMessages = page =>
  page.messages.length > MAX_OPEN_MESSAGE_COUNT
    ? {
        ...page,
        messages: page.messages.slice(0, TRIMMED_MESSAGE_COUNT),
        hasNewer: true,
      }
    : page;

/** Returns `page` with the stored changes that fall inside its range. */
export const applyPageChanges = (page, savedMessages, removedIds) =>
  trimOlderMessages({
    ...page,
    messages: mergeMessages(
      page.messages,
      savedMessages.filter(message => isInsidePage(page, message)),
    ).filter(message => !removedIds.includes(message.id)),
  });

export const addOlderMessages = (page, {messages, hasMore}) =>
  trimNewerMessages({
    ...page,
    messages: mergeMessages(page.messages, messages),
    hasOlder: hasMore,
  });

export const addNewerMessages = (page, {messages, hasMore}) =>
  trimOlderMessages({
    ...page,
    messages: mergeMessages(page.messages, messages),
    hasNewer: hasMore,
  });
