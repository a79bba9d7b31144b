import {useRef, useState} from 'react';
import {Animated} from 'react-native';

import {MOTION_DURATION_MS, useReducedMotion} from '../hooks/useReducedMotion';
import {describeTouches, FITTED_VIEW, transformView} from './photoGeometry';

const TOGGLE_SCALE = 2.5;
const DOUBLE_TAP_MS = 300;
const TAP_SLOP_DP = 12;
const CENTER = {x: 0, y: 0};

const createValues = () => ({
  scale: new Animated.Value(1),
  x: new Animated.Value(0),
  y: new Animated.Value(0),
});

/** Pinch, drag and double tap. Spread `frameProps` on the view around the photo. */
export const usePhotoZoom = photo => {
  const isMotionReduced = useReducedMotion();
  const [values] = useState(createValues);
  const [isZoomed, setIsZoomed] = useState(false);
  const gesture = useRef({
    view: FITTED_VIEW,
    frame: photo,
    lastTapMs: -Infinity,
  }).current;

  const applyChange = (change, duration) => {
    const {view, frame} = gesture;
    gesture.view = transformView(view, change, {photo, frame});
    setIsZoomed(gesture.view.scale > 1);
    Object.entries(gesture.view).forEach(([name, toValue]) =>
      duration > 0
        ? Animated.timing(values[name], {
            toValue,
            duration,
            useNativeDriver: true,
          }).start()
        : values[name].setValue(toValue),
    );
  };

  const toggleZoomAt = point =>
    applyChange(
      {
        from: point,
        to: point,
        factor: gesture.view.scale > 1 ? 0 : TOGGLE_SCALE,
      },
      isMotionReduced ? 0 : MOTION_DURATION_MS,
    );

  const readTouches = ({touches}) => ({
    count: touches.length,
    ...describeTouches(
      touches.map(({pageX, pageY}) => ({
        x: pageX - gesture.center.x,
        y: pageY - gesture.center.y,
      })),
    ),
  });

  const handleGrant = ({nativeEvent}) => {
    const {pageX, pageY, locationX, locationY} = nativeEvent;
    gesture.center = {
      x: pageX - locationX + gesture.frame.width / 2,
      y: pageY - locationY + gesture.frame.height / 2,
    };
    gesture.touches = readTouches(nativeEvent);
    gesture.tap = gesture.touches;
  };

  const handleMove = ({nativeEvent}) => {
    const {touches: from, tap} = gesture;
    const to = readTouches(nativeEvent);
    gesture.touches = to;
    if (
      tap &&
      (to.count > 1 || Math.hypot(to.x - tap.x, to.y - tap.y) > TAP_SLOP_DP)
    ) {
      gesture.tap = null;
    }
    // A finger that lands or lifts moves the center without any drag.
    if (from.count === to.count) {
      applyChange(
        {from, to, factor: from.span > 0 ? to.span / from.span : 1},
        0,
      );
    }
  };

  const handleRelease = ({nativeEvent: {timestamp}}) => {
    const isDoubleTap =
      gesture.tap && timestamp - gesture.lastTapMs < DOUBLE_TAP_MS;
    gesture.lastTapMs = gesture.tap && !isDoubleTap ? timestamp : -Infinity;
    if (isDoubleTap) {
      toggleZoomAt(gesture.tap);
    }
  };

  return {
    isZoomed,
    toggleZoom: () => toggleZoomAt(CENTER),
    transform: [
      {translateX: values.x},
      {translateY: values.y},
      {scale: values.scale},
    ],
    frameProps: {
      // Touch locations then count from the frame, not from the moving photo.
      pointerEvents: 'box-only',
      onLayout: ({nativeEvent: {layout}}) => {
        gesture.frame = layout;
        applyChange({from: CENTER, to: CENTER, factor: 1}, 0);
      },
      onStartShouldSetResponder: () => true,
      onResponderTerminationRequest: () => false,
      onResponderGrant: handleGrant,
      onResponderMove: handleMove,
      onResponderRelease: handleRelease,
    },
  };
};
