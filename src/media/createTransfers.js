import {createNanoEvents} from 'nanoevents';

import {getDirectConversationId} from '../messaging/conversationIds';
import {getLocalMessageId} from '../messaging/message';
import {openTransferStorage} from '../storage/transferStorage';
import {createDownloads} from './createDownloads';
import {createMediaSender} from './createMediaSender';
import {createTransferChannel} from './createTransferChannel';
import {createTransferControls} from './createTransferControls';
import {createUploads} from './createUploads';
import {recoverTransfers} from './recoverTransfers';
import {getPrefixBytes, parseMediaId} from './transferFormat';

/**
 * Moves the files of photo, voice and file messages; see docs/transfers.md.
 * Emits `progress({messageId, progress, isActive})`, `transferEnded(messageId)`
 * and `downloadCompleted(message)`. Call `recover` once, after subscribing.
 */
export const createTransfers = async context => {
  const {logger, identity, mesh, messaging, getGroupConversationId} = context;
  const events = createNanoEvents();
  const channel = createTransferChannel(context);

  const reportProgress = ({id, media: {sizeBytes}}, {chunkCount, isActive}) =>
    events.emit('progress', {
      messageId: id,
      progress: getPrefixBytes(sizeBytes, chunkCount) / sizeBytes,
      isActive,
    });

  /** Looks only in the conversations that `peerId` takes part in. */
  const findMessage = async (mediaId, peerId) => {
    const {senderId, wireId} = parseMediaId(mediaId);
    const id = getLocalMessageId(identity.id, senderId, wireId);
    const message =
      (await messaging.getMessage(getDirectConversationId(peerId), id)) ??
      (await messaging.getMessage(getGroupConversationId(), id));
    return message?.media ? message : null;
  };

  const dependencies = {
    ...context,
    events,
    channel,
    findMessage,
    reportProgress,
    storage: await openTransferStorage(context.database),
  };
  const sender = createMediaSender(dependencies);
  const downloads = createDownloads(dependencies);
  const uploads = createUploads({...dependencies, downloads});
  const controls = createTransferControls({
    ...dependencies,
    downloads,
    uploads,
  });

  // A sender that retries a cancelled message sends its envelope again.
  const handleEnvelope = async message => {
    if (message.mediaPath) {
      await messaging.confirmMediaReceived(message);
    } else if (
      !message.mediaError ||
      message.mediaError === 'CANCELLED_BY_SENDER'
    ) {
      await downloads.addDownload(message, {isManual: false});
    }
  };

  channel.onRequest(uploads.handleRequest);
  channel.onChunk(downloads.handleChunk);
  channel.onKeepalive(downloads.handleKeepalive);
  events.on('chunksStored', uploads.sendStoredChunks);
  events.on('fileRemoved', mediaId =>
    uploads.stopUploads(mediaId).catch(logger.logErrorIn('transfers')),
  );
  mesh.on('peersChanged', downloads.handleTopologyChange);
  mesh.on('stopped', downloads.handleTopologyChange);
  messaging.setMediaHandler(handleEnvelope);

  return {
    ...sender,
    ...controls,
    on: events.on.bind(events),
    recover: () => recoverTransfers({...dependencies, downloads}),
  };
};
