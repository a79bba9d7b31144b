import {useCallback} from 'react';
import {useDispatch} from 'react-redux';

import {requestRoute, showNotice} from '../../redux/appSlice';
import {getErrorKey} from './useErrorText';
import {useRuntimeContext} from './useRuntimeContext';

/**
 * Returns `runThunk(thunk)`, which resolves with the thunk's result. A failure
 * is shown in the snackbar, and resolves with undefined.
 */
export const useRunThunk = () => {
  const dispatch = useDispatch();
  const {i18n, logger} = useRuntimeContext();

  return useCallback(
    async thunk => {
      try {
        return await dispatch(thunk);
      } catch (error) {
        const key = getErrorKey(i18n, error);
        if (key === 'errors.UNKNOWN') {
          logger.logError('view', error);
        }
        dispatch(
          error.code === 'PREMIUM_REQUIRED'
            ? requestRoute({name: 'Premium'})
            : showNotice({key}),
        );
        return undefined;
      }
    },
    [dispatch, i18n, logger],
  );
};
