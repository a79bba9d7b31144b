import styled from 'styled-components/native';

import AppText from '../kit/AppText';
import Icon from '../kit/Icon';
import Touchable from '../kit/Touchable';

const ChannelShortcut = ({icon, label, onPress}) => (
  <Tile label={label} onPress={onPress}>
    <Icon name={icon} tone="accent" />
    <AppText variant="caption" tone="accent" maxScale={1.1} isBold isCentered>
      {label}
    </AppText>
  </Tile>
);

const Tile = styled(Touchable)`
  flex: 1;
  align-items: center;
  gap: 4px;
  padding: 10px 6px;
  border-radius: 14px;
  background-color: ${({theme}) => theme.colors.accentContainer};
`;

export default ChannelShortcut;
