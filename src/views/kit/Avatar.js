import styled from 'styled-components/native';

import {getInitial} from '../../utils/profile';
import AppText from './AppText';
import Icon from './Icon';

/** `color` is an index into the profile colors. */
const Avatar = ({name, color = 0, size = 48, isOnline, hasRing}) => (
  <Disc aria-hidden $color={color} $size={size} $hasRing={hasRing}>
    {name ? (
      <AppText
        variant="heading"
        size={size * 0.4}
        maxScale={1}
        tone="onPrimary"
      >
        {getInitial(name)}
      </AppText>
    ) : (
      <Icon name="person" size={size * 0.56} tone="onPrimary" />
    )}
    {isOnline && <OnlineDot $size={Math.max(12, Math.round(size * 0.3))} />}
  </Disc>
);

const Disc = styled.View`
  width: ${({$size}) => $size}px;
  height: ${({$size}) => $size}px;
  border-radius: ${({$size}) => $size / 2}px;
  align-items: center;
  justify-content: center;
  background-color: ${({theme, $color}) => theme.profileColors[$color]};
  border-width: ${({$hasRing}) => ($hasRing ? 2 : 0)}px;
  border-color: ${({theme}) => theme.colors.onHeader};
`;

const OnlineDot = styled.View`
  position: absolute;
  bottom: -1px;
  end: -1px;
  width: ${({$size}) => $size}px;
  height: ${({$size}) => $size}px;
  border-radius: ${({$size}) => $size / 2}px;
  border-width: 2px;
  border-color: ${({theme}) => theme.colors.surface};
  background-color: ${({theme}) => theme.colors.online};
`;

export default Avatar;
