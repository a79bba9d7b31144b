import * as v from 'valibot';

import {AppError} from '../utils/AppError';
import {splitIntoBatches} from '../utils/splitIntoBatches';

const MAX_INDEX_PAGE_SIZE = 128;

// An entry is [orderKey, receivedAt]. A reply has the time of its quote.
const PAGE_SCHEMA = v.pipe(
  v.array(v.tuple([v.string(), v.number()])),
  v.nonEmpty(),
);
const DIRECTORY_SCHEMA = v.array(
  v.object({
    pageId: v.number(),
    firstKey: v.string(),
    oldestReceivedAt: v.number(),
  }),
);

const describePage = (pageId, entries) => ({
  pageId,
  firstKey: entries[0][0],
  oldestReceivedAt: Math.min(...entries.map(([, receivedAt]) => receivedAt)),
});

const getNextPageId = directory =>
  directory.reduce((maxId, {pageId}) => Math.max(maxId, pageId), 0) + 1;

const findPageIndex = (directory, orderKey) =>
  Math.max(
    0,
    directory.findLastIndex(({firstKey}) => firstKey <= orderKey),
  );

// Appending leaves the old page full; an insertion leaves room in both halves.
const splitEntries = (entries, isAppend) => {
  if (entries.length <= MAX_INDEX_PAGE_SIZE) {
    return [entries];
  }
  const index = isAppend ? MAX_INDEX_PAGE_SIZE : MAX_INDEX_PAGE_SIZE / 2;
  return [entries.slice(0, index), entries.slice(index)];
};

/**
 * The sorted order keys of one conversation: a directory record and its pages.
 * A method rejects with INDEX_DAMAGED if a record that must exist is unreadable.
 */
export const openMessageIndex = (transaction, conversation) => {
  const directoryKey = `messageDirectory:${conversation.id}`;
  const pagePrefix = `messageIndex:${conversation.id}:`;
  const wasEmpty = conversation.lastMessageId === null;

  const readRequired = async (key, schema, emptyValue) => {
    const value = (await transaction.read(key, schema)) ?? emptyValue;
    if (!value) {
      throw new AppError('INDEX_DAMAGED', 'An index record is unreadable');
    }
    return value;
  };

  const readDirectory = () =>
    readRequired(directoryKey, DIRECTORY_SCHEMA, wasEmpty ? [] : null);

  const readPage = ({pageId}) => readRequired(pagePrefix + pageId, PAGE_SCHEMA);

  /** Replaces the page at `pageIndex` with zero, one or two pages. */
  const replacePage = (directory, pageIndex, pages) => {
    const previous = directory[pageIndex];
    const pageId = previous?.pageId ?? 0;
    transaction.set(pagePrefix + pageId, null);
    const descriptions = pages.map((entries, index) => {
      const id = index === 0 ? pageId : getNextPageId(directory);
      transaction.set(pagePrefix + id, entries);
      return describePage(id, entries);
    });
    if (JSON.stringify(descriptions) !== JSON.stringify([previous])) {
      const nextDirectory = [...directory];
      nextDirectory.splice(pageIndex, 1, ...descriptions);
      transaction.set(directoryKey, nextDirectory);
    }
  };

  const insertKey = async (orderKey, receivedAt) => {
    const directory = await readDirectory();
    const pageIndex = findPageIndex(directory, orderKey);
    const entries =
      directory.length > 0
        ? (await readPage(directory[pageIndex])).filter(
            ([key]) => key !== orderKey,
          )
        : [];
    const index = entries.findLastIndex(([key]) => key < orderKey) + 1;
    const isAppend =
      pageIndex === directory.length - 1 && index === entries.length;
    entries.splice(index, 0, [orderKey, receivedAt]);
    replacePage(directory, pageIndex, splitEntries(entries, isAppend));
  };

  /** Removes ascending `orderKeys`. */
  const removeKeys = async orderKeys => {
    const removedKeys = new Set(orderKeys);
    const directory = await readDirectory();
    const firstIndex = findPageIndex(directory, orderKeys[0]);
    const lastIndex = findPageIndex(directory, orderKeys.at(-1));
    for (let index = lastIndex; index >= firstIndex; index -= 1) {
      const entries = (await readPage(directory[index])).filter(
        ([key]) => !removedKeys.has(key),
      );
      const pages = entries.length > 0 ? [entries] : [];
      replacePage(await readDirectory(), index, pages);
    }
  };

  /** Resolves the `count` keys below `orderKey` (or the last ones), ascending. */
  const readKeysBefore = async (orderKey, count) => {
    const directory = await readDirectory();
    let pageIndex = directory.findLastIndex(
      ({firstKey}) => !orderKey || firstKey < orderKey,
    );
    let keys = [];
    for (; pageIndex >= 0 && keys.length < count; pageIndex -= 1) {
      keys = (await readPage(directory[pageIndex]))
        .map(([key]) => key)
        .filter(key => !orderKey || key < orderKey)
        .concat(keys);
    }
    return keys.slice(-count);
  };

  /** Resolves the `count` keys above `orderKey` (or the first ones), ascending. */
  const readKeysAfter = async (orderKey, count) => {
    const directory = await readDirectory();
    let pageIndex = orderKey ? findPageIndex(directory, orderKey) : 0;
    let keys = [];
    for (; directory[pageIndex] && keys.length < count; pageIndex += 1) {
      keys = keys.concat(
        (await readPage(directory[pageIndex]))
          .map(([key]) => key)
          .filter(key => !orderKey || key > orderKey),
      );
    }
    return keys.slice(0, count);
  };

  /** Resolves up to `count` ascending keys received before `cutoffMs`. */
  const readExpiredKeys = async (cutoffMs, count) => {
    const page = (await readDirectory()).find(
      ({oldestReceivedAt}) => oldestReceivedAt < cutoffMs,
    );
    return (page ? await readPage(page) : [])
      .filter(([, receivedAt]) => receivedAt < cutoffMs)
      .slice(0, count)
      .map(([key]) => key);
  };

  /** Replaces the whole index with ascending `entries`. */
  const replaceEntries = async entries => {
    for (const key of await transaction.listKeys(pagePrefix)) {
      transaction.set(key, null);
    }
    const pages = splitIntoBatches(entries, MAX_INDEX_PAGE_SIZE);
    pages.forEach((page, pageId) => transaction.set(pagePrefix + pageId, page));
    transaction.set(
      directoryKey,
      pages.map((page, pageId) => describePage(pageId, page)),
    );
  };

  return {
    insertKey,
    readExpiredKeys,
    readKeysAfter,
    readKeysBefore,
    removeKeys,
    replaceEntries,
  };
};
