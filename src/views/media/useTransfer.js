import {useSelector} from 'react-redux';

import {getTransferStatus} from '../../media/transferStatus';
import {cancelTransfer, retryTransfer} from '../../redux/mediaThunks';
import {selectTransfer} from '../../redux/transfersSlice';
import {useRunThunk} from '../hooks/useRunThunk';

/** Returns the fields of `getTransferStatus`, and the actions on the transfer. */
export const useTransfer = message => {
  const runThunk = useRunThunk();
  const transfer = useSelector(state => selectTransfer(state, message.id));
  return {
    ...getTransferStatus(message, transfer),
    cancelTransfer: () => runThunk(cancelTransfer(message)),
    retryTransfer: () => runThunk(retryTransfer(message)),
  };
};
