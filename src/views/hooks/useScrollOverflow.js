import {useState} from 'react';

/** Spread `scrollProps` on a `ScrollView` to learn whether it `canScroll`. */
export const useScrollOverflow = () => {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  return {
    canScroll: contentHeight > viewportHeight + 1,
    scrollProps: {
      onLayout: ({nativeEvent}) => setViewportHeight(nativeEvent.layout.height),
      onContentSizeChange: (width, height) => setContentHeight(height),
    },
  };
};
