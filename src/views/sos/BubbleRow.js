import styled from 'styled-components/native';

import AppText from '../kit/AppText';
import PremiumMarker from '../kit/PremiumMarker';
import Touchable from '../kit/Touchable';

/** The inside of a location or SOS bubble: a round `symbol`, a title and details. */
const BubbleRow = ({
  symbol,
  symbolFill,
  title,
  tone,
  isPremium,
  children,
  ...props
}) => (
  <Row {...props}>
    <Disc $fill={symbolFill}>
      {symbol}
      {isPremium && <Marker />}
    </Disc>
    <TextColumn>
      <AppText variant="heading" size={18} tone={tone}>
        {title}
      </AppText>
      {children}
    </TextColumn>
  </Row>
);

const Row = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  padding: 4px 0;
`;

const Disc = styled.View`
  width: 52px;
  height: 52px;
  border-radius: 26px;
  align-items: center;
  justify-content: center;
  background-color: ${({theme, $fill}) => theme.colors[$fill]};
`;

const Marker = styled(PremiumMarker)`
  position: absolute;
  top: -4px;
  end: -4px;
`;

const TextColumn = styled.View`
  flex-shrink: 1;
`;

export default BubbleRow;
