import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

import {useIsCovered} from './useIsCovered';

/** Has TalkBack speak `text` when it changes, unless the view is covered. */
export const useAnnouncement = text => {
  const isCovered = useIsCovered();
  useEffect(() => {
    if (text && !isCovered) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text, isCovered]);
};
