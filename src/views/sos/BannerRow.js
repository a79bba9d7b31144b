import styled from 'styled-components/native';

import AppText from '../kit/AppText';
import Icon from '../kit/Icon';
import Touchable from '../kit/Touchable';
import {joinDetails} from './useLocationText';

const BannerRow = ({icon, fill = 'dangerFill', title, detail, onPress}) => (
  <Row label={joinDetails(title, detail)} $fill={fill} onPress={onPress}>
    <Icon name={icon} tone="onPrimary" />
    <TextColumn>
      <AppText
        variant="label"
        tone="onPrimary"
        maxScale={1.3}
        numberOfLines={2}
      >
        {title}
      </AppText>
      <AppText
        variant="secondary"
        tone="onPrimary"
        maxScale={1.1}
        numberOfLines={2}
      >
        {detail}
      </AppText>
    </TextColumn>
    <Icon name="chevron-right" tone="onPrimary" />
  </Row>
);

const Row = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  min-height: 56px;
  margin: 8px 12px 0;
  padding: 8px 14px;
  border-radius: 16px;
  background-color: ${({theme, $fill}) => theme.colors[$fill]};
`;

const TextColumn = styled.View`
  flex: 1;
`;

export default BannerRow;
