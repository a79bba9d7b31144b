import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect, useState} from 'react';
import {KeyboardAvoidingView, useWindowDimensions} from 'react-native';
import Modal from 'react-native-modal';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import styled, {useTheme} from 'styled-components/native';

import {useIsCovered} from '../hooks/useIsCovered';
import {MOTION_DURATION_MS, useReducedMotion} from '../hooks/useReducedMotion';
import DirectionView from './DirectionView';

const PLACEMENTS = {
  bottom: {justify: 'flex-end', enter: 'slideInUp', exit: 'slideOutDown'},
  center: {justify: 'center', enter: 'fadeIn', exit: 'fadeOut'},
};

// A notification or a shortcut can navigate while a modal is open.
const useCloseOnNavigation = (isVisible, onClose) => {
  const navigation = useContext(NavigationContext);
  const hasPendingRoute = useSelector(state => state.app.pendingRoute !== null);

  useEffect(() => {
    if (isVisible && hasPendingRoute) {
      onClose();
    }
  }, [isVisible, hasPendingRoute, onClose]);

  useEffect(() => {
    if (isVisible && navigation) {
      return navigation.addListener('blur', () => onClose());
    }
  }, [isVisible, navigation, onClose]);
};

/**
 * The window of a sheet or a dialog. Android draws it above the whole app, so
 * it is removed while a `ScreenCover` shows, and returns afterwards.
 */
const ModalFrame = ({isVisible, placement, onClose, children}) => {
  const {colors} = useTheme();
  const {width, height} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isCovered = useIsCovered();
  const isMotionReduced = useReducedMotion();
  // The exit animation shows the last content, whose data may be gone by then.
  const [lastChildren, setLastChildren] = useState(null);
  const canAnimateExit = !isCovered && !isMotionReduced;
  useCloseOnNavigation(isVisible, onClose);

  if (isVisible && lastChildren !== children) {
    setLastChildren(children);
  } else if (!isVisible && lastChildren && !canAnimateExit) {
    setLastChildren(null);
  }
  if (isCovered || !lastChildren) {
    return null;
  }

  const {justify, enter, exit} = PLACEMENTS[placement];
  const durationMs = isMotionReduced ? 1 : MOTION_DURATION_MS;
  return (
    <Modal
      isVisible={Boolean(isVisible)}
      animationIn={enter}
      animationOut={exit}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      backdropColor={colors.scrim}
      backdropOpacity={1}
      deviceWidth={width}
      deviceHeight={height + insets.top + insets.bottom}
      statusBarTranslucent
      navigationBarTranslucent
      useNativeDriver
      useNativeDriverForBackdrop
      style={FULL_WINDOW_STYLE}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onModalHide={() => setLastChildren(null)}
    >
      <KeyboardArea behavior="padding" pointerEvents="box-none">
        <Placement
          pointerEvents={isVisible ? 'box-none' : 'none'}
          $justify={justify}
          $topInset={insets.top}
        >
          {lastChildren}
        </Placement>
      </KeyboardArea>
    </Modal>
  );
};

const FULL_WINDOW_STYLE = {margin: 0};

const KeyboardArea = styled(KeyboardAvoidingView)`
  flex: 1;
`;

const Placement = styled(DirectionView)`
  flex: 1;
  align-items: center;
  justify-content: ${({$justify}) => $justify};
  padding-top: ${({$topInset}) => $topInset + 8}px;
`;

export default ModalFrame;
