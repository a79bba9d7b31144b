import {createChunkReceiver} from './createChunkReceiver';
import {createSourceSelector} from './createSourceSelector';
import {listSources} from './downloadSources';
import {getMediaPath} from './mediaPaths';
import {getMediaId} from './transferFormat';

/**
 * One incoming file, continued from what is on disk. `onChange` reports any
 * progress or change of activity; `onError` reports a failed write.
 */
export const createDownload = async (
  dependencies,
  {message, isSenderOnly, onChange, onError},
) => {
  const {services, mesh, getGroupConversationId} = dependencies;
  const mediaId = getMediaId(message);
  const path = getMediaPath(services.files, mediaId);

  // A group's file waits while this phone is on another channel.
  const getSources = () => {
    const isGroup = message.scope === 'group';
    return isGroup && message.conversationId !== getGroupConversationId()
      ? []
      : listSources({
          senderId: message.senderId,
          canUseNeighbors: isGroup && !isSenderOnly,
          route: mesh.getRoute(message.senderId),
          neighborIds: mesh.getLinkPeerIds(),
        });
  };

  const selector = createSourceSelector({
    clock: services.clock,
    listSources: getSources,
    probeSource: source => receiver.probeSource(source),
    onChange: () => onChange(download),
  });

  const receiver = createChunkReceiver(dependencies, {
    mediaId,
    path,
    sizeBytes: message.media.sizeBytes,
    storedBytes: (await services.files.getSize(path)) ?? 0,
    onStored: () => {
      selector.recordProgress();
      onChange(download);
    },
    onError: error => onError(download, error),
  });

  const download = {
    message,
    mediaId,
    path,
    isSenderOnly,
    selector,
    getStoredCount: receiver.getStoredCount,
    isComplete: receiver.isComplete,
    handleChunk: receiver.handleChunk,
    handleKeepalive: (keepalive, peerId) => {
      if (receiver.isCurrentSession(keepalive, peerId)) {
        selector.recordKeepalive();
      }
    },
    close: async () => {
      await receiver.close();
      selector.stop();
    },
  };
  return download;
};
