import {useState} from 'react';
import {ScrollView} from 'react-native';

import {useIsShortWindow} from '../hooks/useIsShortWindow';
import Divider from './Divider';

/**
 * Scrolling content over a fixed `footer`, divided from it while there is more
 * to scroll. In a short window the footer scrolls too, to leave room.
 */
const ScrollPane = ({footer, children, ...scrollViewProps}) => {
  const isShortWindow = useIsShortWindow();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const canScroll = contentHeight > viewportHeight + 1;

  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={GROWING_STYLE}
        onLayout={({nativeEvent}) =>
          setViewportHeight(nativeEvent.layout.height)
        }
        onContentSizeChange={(width, height) => setContentHeight(height)}
        {...scrollViewProps}
      >
        {children}
        {isShortWindow ? footer : null}
      </ScrollView>
      {footer && !isShortWindow ? (
        <>
          {canScroll && <Divider />}
          {footer}
        </>
      ) : null}
    </>
  );
};

const GROWING_STYLE = {flexGrow: 1};

export default ScrollPane;
