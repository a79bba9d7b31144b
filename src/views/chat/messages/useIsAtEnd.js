import {useState} from 'react';

// Two, so that one new message does not count as scrolling away.
const LATEST_MESSAGE_COUNT = 2;

/**
 * Tracks whether one of the latest `messages` is in view. The state stays null
 * while older ones scroll by, so scrolling causes no render.
 */
export const useIsAtEnd = messages => {
  const [visibleLatestId, setVisibleLatestId] = useState(messages.at(-1).id);
  const latestIds = messages.slice(-LATEST_MESSAGE_COUNT).map(({id}) => id);

  const trackViewableItems = ({viewableItems}) => {
    const lastVisibleId = viewableItems.at(-1)?.key;
    if (lastVisibleId) {
      setVisibleLatestId(
        latestIds.includes(lastVisibleId) ? lastVisibleId : null,
      );
    }
  };

  return {isAtEnd: latestIds.includes(visibleLatestId), trackViewableItems};
};
