import {useEffect, useReducer} from 'react';
import {useSelector} from 'react-redux';

import {startInterval} from '../../utils/time';
import {useServices} from './useServices';

/**
 * Returns the wall-clock time in ms, and renders again every `intervalMs`
 * while the app is in the foreground. A null `intervalMs` stops the timer.
 */
export const useNow = intervalMs => {
  const {clock} = useServices();
  const isForeground = useSelector(state => state.app.isForeground);
  const [, requestRender] = useReducer(tickCount => tickCount + 1, 0);

  useEffect(() => {
    if (intervalMs && isForeground) {
      return startInterval(clock, intervalMs, requestRender);
    }
  }, [clock, intervalMs, isForeground]);

  return clock.getWallClockMs();
};
