import {
  pickFile,
  pickPhoto,
  pickVideo,
  takePhoto,
} from '../../redux/mediaThunks';
import {useRunThunk} from '../hooks/useRunThunk';

/** Each action opens its picker and sends the result, or shows why it cannot. */
export const useAttachmentActions = ({conversationId, replyToId, onSent}) => {
  const runThunk = useRunThunk();
  const createAction = createThunk => async () => {
    if (await runThunk(createThunk(conversationId, replyToId))) {
      onSent();
    }
  };
  return {
    takePhoto: createAction(takePhoto),
    pickPhoto: createAction(pickPhoto),
    pickVideo: createAction(pickVideo),
    pickFile: createAction(pickFile),
  };
};
