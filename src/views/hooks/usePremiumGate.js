import {useCallback} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {requestRoute} from '../../redux/appSlice';
import {selectIsPremium} from '../../redux/settingsSlice';

/**
 * Returns `gateAction(action)`. Its result is a handler: `action` with
 * Premium, otherwise one that opens the Premium screen.
 */
export const usePremiumGate = () => {
  const dispatch = useDispatch();
  const isPremium = useSelector(selectIsPremium);
  return useCallback(
    action =>
      isPremium ? action : () => dispatch(requestRoute({name: 'Premium'})),
    [dispatch, isPremium],
  );
};
