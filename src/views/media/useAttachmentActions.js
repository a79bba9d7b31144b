import {pickFile, pickPhoto, pickVideo, takePhoto} from '../../redux/mediaThunks';
import {useRunThunk} from '../hooks/useRunThunk';

/** Each action opens its picker and sends the result, or shows why it cannot. */
export const useAttachmentActions = conversationId => {
  const runThunk = useRunThunk();
  return {
    takePhoto: () => runThunk(takePhoto(conversationId)),
    pickPhoto: () => runThunk(pickPhoto(conversationId)),
    pickVideo: () => runThunk(pickVideo(conversationId)),
    pickFile: () => runThunk(pickFile(conversationId)),
  };
};

export default useAttachmentActions;
