import {createTaskQueue} from '../utils/createTaskQueue';
import {checkReceivedFile} from './checkReceivedFile';
import {createDownload} from './createDownload';
import {addUsage, getDownloadRefusal, hasFreeSlot} from './downloadLimits';
import {getMediaId} from './transferFormat';

/** Admits, schedules and finishes the incoming files. */
export const createDownloads = dependencies => {
  const {services, logger, messaging, storage, events, reportProgress} =
    dependencies;
  const {files, clock} = services;
  const downloads = new Map();
  const runInOrder = createTaskQueue();
  const logError = logger.logErrorIn('transfers');

  const getDownloads = () => [...downloads.values()];

  const updateMessage = ({conversationId, id}, changes) =>
    messaging.updateMessage(conversationId, id, changes);

  const reportDownload = download =>
    reportProgress(download.message, {
      chunkCount: download.getStoredCount(),
      isActive: download.selector.isActive(),
    });

  const startReadyDownloads = () => {
    for (const download of getDownloads()) {
      if (download.selector.canStart() && !download.isComplete()) {
        const activeMessages = getDownloads()
          .filter(({selector}) => selector.isActive())
          .map(({message}) => message);
        if (hasFreeSlot(download.message, activeMessages)) {
          download.selector.startRound();
        }
      }
      reportDownload(download);
    }
  };

  const closeDownload = async download => {
    await download.close();
    downloads.delete(download.mediaId);
    startReadyDownloads();
  };

  /** Without a `mediaError`, the message is left as it is. */
  const discardDownload = async (download, mediaError) => {
    const {message, mediaId, path} = download;
    await closeDownload(download);
    events.emit('fileRemoved', mediaId);
    // Deleting first frees the space that the next write needs.
    await files.deletePath(path);
    try {
      if (mediaError) {
        await updateMessage(message, {mediaError});
      }
      await storage.removeRecord(mediaId);
    } finally {
      events.emit('transferEnded', message.id);
    }
  };

  const finishDownload = async download => {
    const {message, mediaId, path} = download;
    const mediaError = await checkReceivedFile(files, path, message);
    const mayBeNeighborFault =
      mediaError === 'TRANSFER_CORRUPT' &&
      message.scope === 'group' &&
      !download.isSenderOnly;
    if (mayBeNeighborFault) {
      await closeDownload(download);
      events.emit('fileRemoved', mediaId);
      await files.deletePath(path);
      await openDownload(message, true);
    } else if (mediaError) {
      await discardDownload(download, mediaError);
    } else if (await updateMessage(message, {mediaPath: path})) {
      await closeDownload(download);
      events.emit('transferEnded', message.id);
      events.emit('downloadCompleted', message);
      await messaging.confirmMediaReceived(message);
      await storage.removeRecord(mediaId);
    } else {
      // The user deleted the message during the check.
      await discardDownload(download);
    }
  };

  const runIfOpen = (download, runTask) =>
    runInOrder(() => downloads.get(download.mediaId) === download && runTask());

  const handleError = (download, error) => {
    logError(error);
    const isFull = ['ENOSPC', 'STORAGE_FULL'].includes(error.code);
    runIfOpen(download, () =>
      discardDownload(download, isFull ? 'STORAGE_FULL' : 'TRANSFER_CORRUPT'),
    ).catch(logError);
  };

  const handleChange = download => {
    events.emit('chunksStored', download.mediaId);
    if (download.isComplete()) {
      runIfOpen(download, () => finishDownload(download)).catch(error =>
        handleError(download, error),
      );
    } else if (download.selector.isActive()) {
      reportDownload(download);
    } else {
      startReadyDownloads();
    }
  };

  const openDownload = async (message, isSenderOnly = false) => {
    const download = await createDownload(dependencies, {
      message,
      isSenderOnly,
      onChange: handleChange,
      onError: handleError,
    });
    downloads.set(download.mediaId, download);
    handleChange(download);
  };

  const admitDownload = async ({conversationId, id}, isManual) => {
    const message = await messaging.getMessage(conversationId, id);
    if (!message || message.mediaPath || downloads.has(getMediaId(message))) {
      return;
    }
    const startedAtMs = clock.getWallClockMs();
    const usage = addUsage(storage.getUsage(), message, startedAtMs);
    const mediaError = getDownloadRefusal({
      message,
      usage,
      isManual,
      pendingMessages: getDownloads().map(each => each.message),
      freeBytes: await files.getFreeBytes(),
    });
    if (mediaError !== message.mediaError) {
      await updateMessage(message, {mediaError});
    }
    if (!mediaError) {
      const mediaId = getMediaId(message);
      const record = {mediaId, conversationId, messageId: id, startedAtMs};
      await storage.addRecord(record, usage);
      await openDownload(message);
    }
  };

  return {
    getDownloads,
    getDownload: mediaId => downloads.get(mediaId),
    addDownload: (message, {isManual}) =>
      runInOrder(() => admitDownload(message, isManual)),
    resumeDownload: message => runInOrder(() => openDownload(message)),
    /** Deletes the partial file, if `mediaId` is still being downloaded. */
    stopDownload: (mediaId, mediaError) =>
      runInOrder(
        () =>
          downloads.has(mediaId) &&
          discardDownload(downloads.get(mediaId), mediaError),
      ),
    handleChunk: (chunk, peerId) =>
      downloads.forEach(download => download.handleChunk(chunk, peerId)),
    handleKeepalive: (keepalive, {peerId}) =>
      downloads.forEach(download =>
        download.handleKeepalive(keepalive, peerId),
      ),
    handleTopologyChange: () => {
      downloads.forEach(({selector}) => selector.handleTopologyChange());
      startReadyDownloads();
    },
  };
};
