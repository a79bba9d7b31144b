import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {getPremiumPrice} from '../../redux/premiumThunks';

/**
 * The state of the store: the localized `price` if known, the `activeThunk`
 * while one runs, and the last `outcome`, as `{result}` or `{errorCode}`.
 */
export const usePurchase = () => {
  const dispatch = useDispatch();
  const hasInternet = useSelector(
    state => state.checks.deviceState.hasInternet,
  );
  const [price, setPrice] = useState(null);
  const [activeThunk, setActiveThunk] = useState(null);
  const [outcome, setOutcome] = useState({});

  useEffect(() => {
    // The button works without a price, and a press reports the store's error.
    dispatch(getPremiumPrice()).then(setPrice, () => setPrice(null));
  }, [dispatch, hasInternet]);

  const callStore = async createThunk => {
    setOutcome({});
    setActiveThunk(() => createThunk);
    try {
      setOutcome({result: await dispatch(createThunk())});
    } catch (error) {
      setOutcome({errorCode: error.code ?? 'UNKNOWN'});
    }
    setActiveThunk(null);
  };

  return {price, activeThunk, outcome, callStore};
};
