import {View} from 'react-native';

import Icon from './Icon';

/** An icon that states something by itself, so TalkBack reads its `label`. */
const LabelledIcon = ({label, ...iconProps}) => (
  <View role={label && 'img'} aria-label={label}>
    <Icon {...iconProps} />
  </View>
);

export default LabelledIcon;
