import {goOnline} from '../../redux/connectionThunks';
import {AppError} from '../../utils/AppError';
import {useRunThunk} from './useRunThunk';

const goOnlineOrThrow = async (dispatch, getState) => {
  await dispatch(goOnline());
  const {errorCode} = getState().connection;
  if (errorCode) {
    throw new AppError(
      errorCode,
      `goOnline failed with errorCode=${errorCode}`,
    );
  }
};

/**
 * Returns a handler that goes online and shows a failure in the snackbar, for
 * screens that lack Home's connection hint.
 */
export const useGoOnline = () => {
  const runThunk = useRunThunk();
  return () => runThunk(goOnlineOrThrow);
};
