import {View} from 'react-native';
import styled from 'styled-components/native';

import AppText from '../kit/AppText';
import Touchable from '../kit/Touchable';
import PeerAvatar from './PeerAvatar';
import PeerName from './PeerName';

/** A person in a list. It is a button if it has `onPress`. */
const PeerRow = ({peerId, subtitle, trailing, ...touchableProps}) => (
  <Row as={touchableProps.onPress ? Touchable : View} {...touchableProps}>
    <PeerAvatar peerId={peerId} size={40} hasPresence />
    <TextColumn>
      <PeerName peerId={peerId} />
      {subtitle ? (
        <AppText variant="secondary" tone="secondaryText" numberOfLines={2}>
          {subtitle}
        </AppText>
      ) : null}
    </TextColumn>
    {trailing}
  </Row>
);

const Row = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  min-height: 62px;
  padding: 10px 16px;
`;

const TextColumn = styled.View`
  flex: 1;
`;

export default PeerRow;
