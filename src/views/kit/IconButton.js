import styled from 'styled-components/native';

import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  plain: {tone: 'secondaryText'},
  header: {tone: 'onHeader'},
  outlined: {tone: 'text', fill: 'surface', border: 'divider'},
  filled: {tone: 'onPrimary', fill: 'primary'},
  inverse: {tone: 'primary', fill: 'onPrimary'},
  tonal: {tone: 'accent', fill: 'accentContainer'},
};

const IconButton = ({
  icon,
  variant = 'plain',
  tone,
  size = 48,
  ...touchableProps
}) => (
  <Circle
    $variant={VARIANTS[variant]}
    $size={size}
    hitSlop={Math.max(0, (48 - size) / 2)}
    {...touchableProps}
  >
    <Icon name={icon} tone={tone ?? VARIANTS[variant].tone} />
  </Circle>
);

const Circle = styled(Touchable)`
  width: ${({$size}) => $size}px;
  height: ${({$size}) => $size}px;
  border-radius: ${({$size}) => $size / 2}px;
  align-items: center;
  justify-content: center;
  opacity: ${({disabled}) => (disabled ? 0.4 : 1)};
  background-color: ${({theme, $variant}) =>
    theme.colors[$variant.fill] ?? 'transparent'};
  border-width: ${({$variant}) => ($variant.border ? 1 : 0)}px;
  border-color: ${({theme}) => theme.colors.divider};
`;

export default IconButton;
