import {useTheme} from 'styled-components/native';

import AppText from '../../kit/AppText';
import {usePeer, usePeerLabel} from '../../people/usePeer';

const SenderName = ({senderId}) => {
  const {nameColors} = useTheme();
  const sender = usePeer(senderId);
  const label = usePeerLabel(senderId);
  return (
    <AppText
      variant="secondary"
      color={nameColors[sender?.color]}
      isBold
      numberOfLines={1}
      ellipsizeMode="middle"
    >
      {label}
    </AppText>
  );
};

export default SenderName;
