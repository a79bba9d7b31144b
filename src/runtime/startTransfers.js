import {createTransfers} from '../media/createTransfers';
import {selectGroupConversationId} from '../redux/conversationsSlice';
import {
  selectTransfer,
  transferChanged,
  transferEnded,
} from '../redux/transfersSlice';

const PROGRESS_STEP_COUNT = 100;

const isVisibleChange = (previous, {progress, isActive}) =>
  previous?.isActive !== isActive ||
  Math.floor(previous.progress * PROGRESS_STEP_COUNT) !==
    Math.floor(progress * PROGRESS_STEP_COUNT);

export const startTransfers = async context => {
  const {dispatch, getState} = context.store;
  const transfers = await createTransfers({
    ...context,
    getGroupConversationId: () => selectGroupConversationId(getState()),
  });
  transfers.on('progress', transfer => {
    if (
      isVisibleChange(selectTransfer(getState(), transfer.messageId), transfer)
    ) {
      dispatch(transferChanged(transfer));
    }
  });
  transfers.on('transferEnded', messageId =>
    dispatch(transferEnded(messageId)),
  );
  await transfers.recover();
  return transfers;
};
