import {useSyncExternalStore} from 'react';
import {useSelector} from 'react-redux';

import {useIsCovered} from '../hooks/useIsCovered';

const skipSubscription = () => () => {};

/** Returns a feed's snapshot. Its sensor runs only while the view can be seen. */
export const useSensorFeed = (feed, isNeeded) => {
  const isForeground = useSelector(state => state.app.isForeground);
  const isCovered = useIsCovered();
  const isRunning = isNeeded && isForeground && !isCovered;
  return useSyncExternalStore(
    isRunning ? feed.subscribe : skipSubscription,
    feed.getSnapshot,
  );
};
