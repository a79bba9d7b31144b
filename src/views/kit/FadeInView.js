import {Animated} from 'react-native';

import {useTransitionValue} from '../hooks/useTransitionValue';

const FadeInView = ({style, ...viewProps}) => {
  const opacity = useTransitionValue(1, 0);
  return <Animated.View style={[style, {opacity}]} {...viewProps} />;
};

export default FadeInView;
