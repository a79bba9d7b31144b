import {createTaskQueue} from '../utils/createTaskQueue';
import {SECOND_MS} from '../utils/time';
import {createUpload} from './createUpload';
import {getChunkCount, parseMediaId, StopReason} from './transferFormat';

const MAX_UPLOAD_COUNT = 32;
const MAX_UPLOADS_PER_PEER = 16;
const IDLE_TIMEOUT_MS = 10 * SECOND_MS;

/**
 * Answers requests for own files, and for group files that this phone holds or
 * is receiving. It stores nothing: every request says where to continue.
 */
export const createUploads = dependencies => {
  const {services, logger, identity, mesh, messaging, channel} = dependencies;
  const {downloads, findMessage, reportProgress} = dependencies;
  const sessions = new Set();
  const runInOrder = createTaskQueue();

  const getSessions = mediaId =>
    [...sessions].filter(session => session.mediaId === mediaId);

  const reportUpload = ({message, mediaId, acknowledgedCount}) => {
    if (message.isOwn) {
      const counts = getSessions(mediaId).map(each => each.acknowledgedCount);
      const chunkCount = Math.max(acknowledgedCount, ...counts);
      const isActive =
        counts.length > 0 ||
        chunkCount === getChunkCount(message.media.sizeBytes);
      reportProgress(message, {chunkCount, isActive});
    }
  };

  const closeSession = session => {
    if (sessions.delete(session)) {
      session.cancelTimeout?.();
      session.upload.close();
      reportUpload(session);
    }
  };

  const canOpenSession = peerId =>
    sessions.size < MAX_UPLOAD_COUNT &&
    [...sessions].filter(session => session.peerId === peerId).length <
      MAX_UPLOADS_PER_PEER;

  const openSession = (message, mediaId, peerId) => {
    const download = downloads.getDownload(mediaId);
    const session = {message, mediaId, peerId, acknowledgedCount: 0};
    session.upload = createUpload(dependencies, {
      peerId,
      path: download?.path ?? message.mediaPath,
      getAvailableCount:
        download?.getStoredCount ??
        (() => getChunkCount(message.media.sizeBytes)),
      onError: error => {
        logger.logError('transfers', error);
        closeSession(session);
      },
    });
    sessions.add(session);
    return session;
  };

  const getStopReason = async message => {
    if (message?.mediaError === 'TRANSFER_CANCELLED') {
      return StopReason.CANCELLED;
    }
    const sizeBytes =
      message && (await services.files.getSize(message.mediaPath));
    return sizeBytes ? null : StopReason.MISSING;
  };

  const canPassOn = (message, mediaId) =>
    message?.scope === 'group' &&
    !mesh.isBlocked(message.senderId) &&
    Boolean(message.mediaPath || downloads.getDownload(mediaId));

  // Only the sender refuses aloud. A neighbor may yet get the message.
  const admitRequest = async (mediaId, origin) => {
    const message = await findMessage(mediaId, origin.peerId);
    if (parseMediaId(mediaId).senderId !== identity.id) {
      return canPassOn(message, mediaId) ? message : null;
    }
    const reason = await getStopReason(message);
    if (reason !== null) {
      channel.sendStop({reason, mediaId}, origin);
      return null;
    }
    if (message.mediaError) {
      await messaging.updateMessage(message.conversationId, message.id, {
        mediaError: null,
      });
    }
    return message;
  };

  const getSession = async (mediaId, origin) => {
    const {peerId} = origin;
    const session = getSessions(mediaId).find(each => each.peerId === peerId);
    if (session || !canOpenSession(peerId)) {
      return session;
    }
    const message = await admitRequest(mediaId, origin);
    return message && openSession(message, mediaId, peerId);
  };

  const handleRequest = async (request, origin) => {
    const session = await getSession(request.mediaId, origin);
    if (!session) {
      return;
    }
    const chunkCount = getChunkCount(session.message.media.sizeBytes);
    session.acknowledgedCount = Math.min(chunkCount, request.chunkIndex);
    if (session.acknowledgedCount === chunkCount) {
      closeSession(session);
      return;
    }
    session.cancelTimeout?.();
    session.cancelTimeout = services.clock.startTimer(IDLE_TIMEOUT_MS, () =>
      closeSession(session),
    );
    session.upload.handleRequest(request, origin);
    reportUpload(session);
  };

  return {
    handleRequest: (request, origin) =>
      runInOrder(() => handleRequest(request, origin)),
    sendStoredChunks: mediaId =>
      getSessions(mediaId).forEach(({upload}) => upload.sendChunks()),
    /** Resolves to the ids of the phones that were being served. */
    stopUploads: mediaId =>
      runInOrder(() => {
        const stoppedSessions = getSessions(mediaId);
        stoppedSessions.forEach(closeSession);
        return stoppedSessions.map(({peerId}) => peerId);
      }),
  };
};
