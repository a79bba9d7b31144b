import {HOUR_MS, startInterval} from '../utils/time';
import {MAX_PENDING_MS} from './downloadLimits';
import {getMediaId, parseMediaId, StopReason} from './transferFormat';
import {isDelivered} from './transferStatus';

/** Cancels, retries and expires transfers, for the user and for the other side. */
export const createTransferControls = dependencies => {
  const {services, logger, identity, messaging, peers, channel} = dependencies;
  const {storage, downloads, uploads, packetStore, findMessage} = dependencies;
  const logError = logger.logErrorIn('transfers');

  const cancelUpload = async ({conversationId, id}) => {
    const message = await messaging.getMessage(conversationId, id);
    // The receipt can arrive between the render and the tap.
    if (!message || isDelivered(message)) {
      return;
    }
    const mediaId = getMediaId(message);
    await messaging.updateMessage(conversationId, id, {
      status: 'failed',
      mediaError: 'TRANSFER_CANCELLED',
    });
    await packetStore.removePacket(identity.id, id);
    for (const peerId of await uploads.stopUploads(mediaId)) {
      channel.sendStop({reason: StopReason.CANCELLED, mediaId}, {peerId});
    }
  };

  const cancelDownload = async (message, mediaError) => {
    const mediaId = getMediaId(message);
    const wasPending = Boolean(downloads.getDownload(mediaId));
    await downloads.stopDownload(mediaId, mediaError);
    if (wasPending && message.scope === 'direct') {
      const peerId = message.senderId;
      channel.sendStop({reason: StopReason.CANCELLED, mediaId}, {peerId});
    }
  };

  const handleRecipientStop = async (mediaId, peerId) => {
    const message = await findMessage(mediaId, peerId);
    if (message?.scope === 'direct' && !message.mediaError) {
      await uploads.stopUploads(mediaId);
      await messaging.updateMessage(message.conversationId, message.id, {
        mediaError: 'CANCELLED_BY_RECIPIENT',
      });
    }
  };

  const handleStop = async ({reason, mediaId}, {peerId}) => {
    const {senderId} = parseMediaId(mediaId);
    if (senderId === identity.id) {
      await handleRecipientStop(mediaId, peerId);
    } else if (senderId === peerId) {
      await downloads.stopDownload(
        mediaId,
        reason === StopReason.CANCELLED
          ? 'CANCELLED_BY_SENDER'
          : 'MEDIA_UNAVAILABLE',
      );
    }
  };

  const releaseMessage = async message => {
    await uploads.stopUploads(getMediaId(message));
    await cancelDownload(message);
  };

  // A key change moves the message, and the old key will never answer again.
  const stopMovedDownload = async message => {
    const {conversationId, id} = message;
    const download = downloads.getDownload(getMediaId(message));
    if (download && download.message.conversationId !== conversationId) {
      await downloads.stopDownload(download.mediaId);
      await messaging.updateMessage(conversationId, id, {
        mediaError: 'MEDIA_UNAVAILABLE',
      });
    }
  };

  const stopDownloadsFrom = peerId =>
    downloads
      .getDownloads()
      .filter(({message}) => message.senderId === peerId)
      .forEach(({mediaId}) =>
        downloads.stopDownload(mediaId, 'TRANSFER_CANCELLED').catch(logError),
      );

  const expireDownloads = () => {
    const cutoffMs = services.clock.getWallClockMs() - MAX_PENDING_MS;
    storage
      .getRecords()
      .filter(({startedAtMs}) => startedAtMs < cutoffMs)
      .forEach(({mediaId}) =>
        downloads.stopDownload(mediaId, 'MEDIA_UNAVAILABLE').catch(logError),
      );
  };

  channel.onStop(handleStop);
  peers.on('blocked', stopDownloadsFrom);
  messaging.on('messageDeleted', message => {
    if (message.media) {
      releaseMessage(message).catch(logError);
    }
  });
  messaging.on('conversationChanged', ({savedMessages}) =>
    savedMessages
      .filter(({media}) => media)
      .forEach(message => stopMovedDownload(message).catch(logError)),
  );
  startInterval(services.clock, HOUR_MS, expireDownloads);

  return {
    cancelTransfer: message =>
      message.isOwn
        ? cancelUpload(message)
        : cancelDownload(message, 'TRANSFER_CANCELLED'),
    retryTransfer: message =>
      message.isOwn
        ? messaging.retryMessage(message.conversationId, message.id)
        : downloads.addDownload(message, {isManual: true}),
  };
};
