import styled from 'styled-components/native';

import Icon from './Icon';

/** An icon on its tone's container color, or on a neutral one. */
const IconTile = ({icon, tone = 'accent', size = 36}) => (
  <Tile $tone={tone} $size={size}>
    <Icon name={icon} size={Math.round(size * 0.56)} tone={tone} />
  </Tile>
);

const Tile = styled.View`
  width: ${({$size}) => $size}px;
  height: ${({$size}) => $size}px;
  border-radius: ${({$size}) => $size * 0.3}px;
  align-items: center;
  justify-content: center;
  background-color: ${({theme: {colors}, $tone}) =>
    colors[`${$tone}Container`] ?? colors.surfaceVariant};
`;

export default IconTile;
