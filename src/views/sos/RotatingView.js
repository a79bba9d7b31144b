import {useState} from 'react';
import {Animated} from 'react-native';

import {getAngleDifference} from '../../sos/geometry';
import {useTransitionValue} from '../hooks/useTransitionValue';

/** Turns its children to `angleDeg` the short way, also across north. */
const RotatingView = ({angleDeg, style, ...viewProps}) => {
  const [rotation, setRotation] = useState({angleDeg, totalDeg: angleDeg});
  if (rotation.angleDeg !== angleDeg) {
    const changeDeg = getAngleDifference(rotation.angleDeg, angleDeg);
    setRotation({angleDeg, totalDeg: rotation.totalDeg + changeDeg});
  }
  const rotate = useTransitionValue(rotation.totalDeg).interpolate({
    inputRange: [0, 360],
    outputRange: ['0deg', '360deg'],
  });
  return (
    <Animated.View style={[style, {transform: [{rotate}]}]} {...viewProps} />
  );
};

export default RotatingView;
