import {View} from 'react-native';
import styled from 'styled-components/native';

import {useRowDensity} from '../hooks/useRowDensity';
import AppText from '../kit/AppText';
import Touchable from '../kit/Touchable';
import PeerAvatar from './PeerAvatar';
import PeerName from './PeerName';

/**
 * A person in a list. It is a button if it has `onPress`. `trailing` moves
 * under the text when space is short.
 */
const PeerRow = ({peerId, subtitle, trailing, ...touchableProps}) => {
  const {fitsIcon: fitsTrailing} = useRowDensity();
  return (
    <Row as={touchableProps.onPress ? Touchable : View} {...touchableProps}>
      <PeerAvatar peerId={peerId} size={40} hasPresence />
      <TextColumn>
        <PeerName peerId={peerId} />
        {subtitle ? (
          <AppText variant="secondary" tone="secondaryText" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
        {trailing && !fitsTrailing && <LastLine>{trailing}</LastLine>}
      </TextColumn>
      {fitsTrailing && trailing}
    </Row>
  );
};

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

const LastLine = styled.View`
  align-items: flex-start;
  margin-top: 4px;
`;

export default PeerRow;
