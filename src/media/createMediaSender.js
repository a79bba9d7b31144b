import * as v from 'valibot';

import {AppError} from '../utils/AppError';
import {createUuid} from '../utils/createUuid';
import {detectContent} from './detectContent';
import {MAX_FILE_BYTES} from './mediaLimits';
import {getMediaPath, getStagingDirectory} from './mediaPaths';
import {MEDIA_SCHEMA} from './mediaSchema';
import {preparePhoto} from './preparePhoto';
import {stripVideoMetadata} from './stripVideoMetadata';
import {getMediaId} from './transferFormat';

const checkFileSize = sizeBytes => {
  if (sizeBytes > MAX_FILE_BYTES) {
    throw new AppError(
      'FILE_TOO_LARGE',
      `sizeBytes must be at most ${MAX_FILE_BYTES}, received ${sizeBytes}`,
    );
  }
  if (!sizeBytes) {
    throw new AppError('FILE_EMPTY', `sizeBytes is ${sizeBytes}`);
  }
};

const convertDiskError = error =>
  error.code === 'ENOSPC'
    ? new AppError('STORAGE_FULL', 'Writing a media file failed', {
        cause: error,
      })
    : error;

/** Turns a local file into a message. Every function deletes or moves its input. */
export const createMediaSender = ({
  services,
  logger,
  identity,
  messaging,
  storage,
}) => {
  const {files, random, clock} = services;

  const consumeFile = async (path, readFile) => {
    try {
      return await readFile();
    } catch (error) {
      throw convertDiskError(error);
    } finally {
      await files.deletePath(path);
    }
  };

  const storeAndSend = async ({path, media, ...fields}) => {
    const sizeBytes = await files.getSize(path);
    checkFileSize(sizeBytes);
    const sha256 = await files.hashFile(path);
    const id = createUuid(random);
    const mediaId = getMediaId({senderId: identity.id, wireId: id});
    const mediaPath = getMediaPath(files, mediaId);
    await storage.addRecord({
      mediaId,
      conversationId: fields.conversationId,
      messageId: id,
      startedAtMs: clock.getWallClockMs(),
    });
    try {
      await files.moveFile(path, mediaPath);
      return await messaging.submitMessage({
        ...fields,
        id,
        mediaPath,
        media: v.parse(MEDIA_SCHEMA, {...media, sizeBytes, sha256}),
      });
    } catch (error) {
      await files.deletePath(mediaPath);
      throw error;
    } finally {
      await storage.removeRecord(mediaId).catch(logger.logErrorIn('transfers'));
    }
  };

  const sendFile = request =>
    consumeFile(request.path, () => storeAndSend(request));

  // If the process dies, the next launch deletes what is staged.
  const stageFile = (sourcePath, readFile) =>
    consumeFile(sourcePath, async () => {
      const path = `${getStagingDirectory(files)}/${createUuid(random)}`;
      await files.createDirectory(getStagingDirectory(files));
      await files.moveFile(sourcePath, path);
      return consumeFile(path, () => readFile(path));
    });

  // `messageFields` holds `conversationId` and an optional `replyToId`.
  const sendStagedPhoto = async (messageFields, path, maxSidePx) => {
    const id = createUuid(random);
    const photo = await preparePhoto(services, path, {maxSidePx, id});
    return sendFile({...messageFields, kind: 'photo', ...photo});
  };

  const sendStagedFile = async (messageFields, file, maxSidePx) => {
    const {path, name, mimeType} = file;
    checkFileSize(await files.getSize(path));
    const content = await detectContent(files, file);
    if (content === 'photo') {
      return sendStagedPhoto(messageFields, path, maxSidePx);
    }
    if (content === 'video') {
      await stripVideoMetadata(files, path);
    }
    return sendFile({
      ...messageFields,
      kind: 'file',
      path,
      media: {name, mimeType},
    });
  };

  return {
    sendFile,
    sendPickedPhoto: (messageFields, file, maxSidePx) =>
      stageFile(file.path, path =>
        sendStagedPhoto(messageFields, path, maxSidePx),
      ),
    sendPickedFile: async (messageFields, file, maxSidePx) => {
      // The picker copies nothing that is over the limit.
      if (file.path === null) {
        checkFileSize(file.sizeBytes);
      }
      return stageFile(file.path, path =>
        sendStagedFile(messageFields, {...file, path}, maxSidePx),
      );
    },
  };
};
