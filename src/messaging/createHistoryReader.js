import {AppError} from '../utils/AppError';
import {encodeUtf8} from '../utils/bytes';
import {foldText} from './textRules';

export const PAGE_SIZE = 50;
export const MAX_SEARCH_RESULT_COUNT = 200;
const EXPORT_FILE_NAME = 'Earshot chat.txt';

export const getExportDirectory = files => `${files.cacheDirectory}/export`;

const readOlderRange = async (editor, orderKey, count) => {
  const keys = await editor.index.readKeysBefore(orderKey, count + 1);
  const pageKeys = keys.slice(-count);
  return {
    messages: await editor.readMessages(pageKeys),
    hasMore: keys.length > count,
    nextKey: pageKeys[0],
  };
};

const readNewerRange = async (editor, orderKey, count) => {
  const keys = await editor.index.readKeysAfter(orderKey, count + 1);
  const pageKeys = keys.slice(0, count);
  return {
    messages: await editor.readMessages(pageKeys),
    hasMore: keys.length > count,
    nextKey: pageKeys.at(-1),
  };
};

const readLatestPage = async editor => {
  const {messages, hasMore} = await readOlderRange(editor, null, PAGE_SIZE);
  return {messages, hasOlder: hasMore, hasNewer: false};
};

const readPageAround = async (editor, message) => {
  const newer = await readNewerRange(editor, message.orderKey, PAGE_SIZE);
  const olderCount = Math.max(PAGE_SIZE / 2, PAGE_SIZE - newer.messages.length);
  const older = await readOlderRange(editor, message.orderKey, olderCount);
  return {
    messages: [...older.messages, message, ...newer.messages],
    hasOlder: older.hasMore,
    hasNewer: newer.hasMore,
  };
};

const getSearchableText = ({body, kind, media}) =>
  kind === 'file' ? media.name : body;

/**
 * Reads conversations by page. Search and export take one transaction per page,
 * so that they hold up neither the event loop nor incoming messages.
 */
export const createHistoryReader = ({history, files}) => {
  const readRange = (readDirection, id, orderKey) =>
    history.editConversation(id, editor =>
      readDirection(editor, orderKey, PAGE_SIZE),
    );

  /** Calls `visitPage(messages)` for each page until it resolves false. */
  const visitPages = async (readDirection, id, visitPage) => {
    let range = {hasMore: true, nextKey: null};
    let shouldContinue = true;
    while (range.hasMore && shouldContinue) {
      range = await readRange(readDirection, id, range.nextKey);
      shouldContinue = await visitPage(range.messages);
    }
  };

  const readPage = (id, {aroundMessageId}) =>
    history.editConversation(id, async editor => {
      const message =
        aroundMessageId && (await editor.readMessage(aroundMessageId));
      return message ? readPageAround(editor, message) : readLatestPage(editor);
    });

  const searchConversation = async (id, words, signal) => {
    const matches = [];
    await visitPages(readOlderRange, id, messages => {
      for (const message of messages.reverse()) {
        const text = foldText(getSearchableText(message));
        if (words.every(word => text.includes(word))) {
          matches.push(message);
        }
      }
      return matches.length < MAX_SEARCH_RESULT_COUNT && !signal?.aborted;
    });
    return matches;
  };

  /** Resolves the newest messages that hold every word of `query`. */
  const searchMessages = async ({query, conversationIds, signal}) => {
    const words = foldText(query).split(' ').filter(Boolean);
    const matches = [];
    for (const id of conversationIds) {
      if (words.length > 0 && !signal?.aborted) {
        matches.push(...(await searchConversation(id, words, signal)));
      }
    }
    return matches
      .sort((first, second) => second.createdAt - first.createdAt)
      .slice(0, MAX_SEARCH_RESULT_COUNT);
  };

  const writeExport = async (id, path, formatMessages) => {
    await files.deletePath(getExportDirectory(files));
    await files.createDirectory(getExportDirectory(files));
    await visitPages(readNewerRange, id, async messages => {
      await files.appendBytes(path, encodeUtf8(formatMessages(messages)));
      return true;
    });
  };

  /** Writes `formatMessages(page)` for all pages to a file in the cache. */
  const exportConversation = async (id, formatMessages) => {
    if (!history.getConversation(id).lastMessageId) {
      throw new AppError('NOTHING_TO_EXPORT', 'The conversation is empty');
    }
    const path = `${getExportDirectory(files)}/${EXPORT_FILE_NAME}`;
    try {
      await writeExport(id, path, formatMessages);
    } catch (cause) {
      await files.deletePath(path);
      throw cause.code === 'ENOSPC'
        ? new AppError('STORAGE_FULL', 'Writing the export failed', {cause})
        : cause;
    }
    return {path, name: EXPORT_FILE_NAME, mimeType: 'text/plain'};
  };

  return {
    exportConversation,
    readNewerMessages: (id, orderKey) =>
      readRange(readNewerRange, id, orderKey),
    readOlderMessages: (id, orderKey) =>
      readRange(readOlderRange, id, orderKey),
    readPage,
    searchMessages,
  };
};
