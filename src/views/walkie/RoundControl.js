import styled from 'styled-components/native';

import AppText from '../kit/AppText';
import Icon from '../kit/Icon';
import PremiumMarker from '../kit/PremiumMarker';
import Touchable from '../kit/Touchable';

/** A round button with its caption below. */
const RoundControl = ({icon, caption, label, isActive, isPremium, onPress}) => (
  <Column label={label ?? caption} aria-selected={isActive} onPress={onPress}>
    <Circle $isActive={isActive}>
      <Icon name={icon} size={22} tone={isActive ? 'accent' : 'text'} />
      {isPremium && <Marker />}
    </Circle>
    <AppText
      variant="caption"
      tone={isActive ? 'accent' : 'secondaryText'}
      maxScale={1}
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {caption}
    </AppText>
  </Column>
);

const Column = styled(Touchable)`
  flex-shrink: 1;
  align-items: center;
  gap: 2px;
  min-width: 52px;
  max-width: 96px;
  border-radius: 4px;
`;

const Circle = styled.View`
  width: 48px;
  height: 48px;
  border-radius: 24px;
  align-items: center;
  justify-content: center;
  border-width: 1px;
  border-color: ${({theme: {colors}, $isActive}) =>
    $isActive ? colors.accent : colors.divider};
  background-color: ${({theme: {colors}, $isActive}) =>
    $isActive ? colors.accentContainer : colors.surface};
`;

const Marker = styled(PremiumMarker)`
  position: absolute;
  top: -1px;
  end: -3px;
`;

export default RoundControl;
