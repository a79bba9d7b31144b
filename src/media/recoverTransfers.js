import {
  getMediaDirectory,
  getMediaPath,
  getStagingDirectory,
} from './mediaPaths';

const recoverRecord = async (dependencies, record) => {
  const {services, messaging, storage, downloads} = dependencies;
  const {mediaId, conversationId, messageId} = record;
  const message = await messaging.getMessage(conversationId, messageId);
  if (message && !message.mediaPath && !message.mediaError) {
    await downloads.resumeDownload(message);
    return;
  }
  if (!message?.mediaPath) {
    await services.files.deletePath(getMediaPath(services.files, mediaId));
  } else if (!message.isOwn) {
    await messaging.confirmMediaReceived(message);
  }
  await storage.removeRecord(mediaId);
};

/** Resumes the last process's downloads, and deletes the files it orphaned. */
export const recoverTransfers = async dependencies => {
  const {services, logger, storage} = dependencies;
  const {files} = services;
  const logError = logger.logErrorIn('transfers');
  await files.deletePath(getStagingDirectory(files)).catch(logError);
  await files.createDirectory(getMediaDirectory(files)).catch(logError);
  for (const record of storage.getRecords()) {
    await recoverRecord(dependencies, record).catch(logError);
  }
};
