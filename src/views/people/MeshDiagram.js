import {memo, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import Svg, {Circle, G, Path} from 'react-native-svg';
import styled, {useTheme} from 'styled-components/native';

import AppText from '../kit/AppText';
import Avatar from '../kit/Avatar';
import DirectionView from '../kit/DirectionView';
import Icon from '../kit/Icon';
import {layOutMesh} from './layOutMesh';

const HEIGHT_DP = 200;
const MAX_WIDTH_DP = 420;
const OWN_RADIUS_DP = 20;
const MIN_AVATAR_RADIUS_DP = 12;
const MAX_DOT_RADIUS_DP = 5;
const RING_FILL_OPACITY = 0.13;

const hasAvatar = node => node.radius >= MIN_AVATAR_RADIUS_DP;

const getLinkPath = ({parent, x, y}) =>
  `M${parent?.x ?? 0} ${parent?.y ?? 0}L${x} ${y}`;

const getDotPath = node => {
  const radius = Math.min(node.radius, MAX_DOT_RADIUS_DP);
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${node.x - radius} ${node.y}${arc} ${2 * radius} 0${arc} ${
    -2 * radius
  } 0`;
};

/** Who relays for whom. It is decorative: the list states the same in words. */
const MeshDiagram = ({peers}) => {
  const {t} = useTranslation();
  const {colors, nameColors} = useTheme();
  const [width, setWidth] = useState(0);
  const {ringRadii, nodes} = useMemo(
    () =>
      layOutMesh(peers, {
        width: Math.min(width, MAX_WIDTH_DP),
        height: HEIGHT_DP,
      }),
    [peers, width],
  );
  const avatarNodes = nodes.filter(hasAvatar);
  const dotNodes = nodes.filter(node => !hasAvatar(node));
  const dotColorIndexes = [...new Set(dotNodes.map(({peer}) => peer.color))];

  const renderRing = radius => (
    <Circle
      key={radius}
      r={radius}
      fill={colors.accent}
      fillOpacity={RING_FILL_OPACITY / ringRadii.length}
      stroke={colors.accent}
      strokeOpacity={0.16}
    />
  );
  const renderAvatarLink = node => (
    <Path
      key={node.peer.id}
      d={getLinkPath(node)}
      stroke={colors.accent}
      strokeWidth={2}
      strokeDasharray={node.peer.hops > 0 ? '3 4' : undefined}
    />
  );
  // Each SVG element is a native view, so a crowd shares one path per color.
  const renderDots = colorIndex => (
    <Path
      key={colorIndex}
      d={dotNodes
        .filter(({peer}) => peer.color === colorIndex)
        .map(getDotPath)
        .join('')}
      fill={nameColors[colorIndex]}
    />
  );
  const getDiscStyle = ({x, y}) => ({
    transform: [{translateX: x}, {translateY: y}],
  });

  return (
    <>
      <Canvas
        aria-hidden
        direction="ltr"
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && (
          <>
            <Svg width={width} height={HEIGHT_DP}>
              <G transform={`translate(${width / 2} ${HEIGHT_DP / 2})`}>
                {ringRadii.map(renderRing)}
                {avatarNodes.map(renderAvatarLink)}
                <Path
                  d={dotNodes.map(getLinkPath).join('')}
                  stroke={colors.accent}
                  strokeWidth={0.75}
                  strokeOpacity={0.5}
                />
                {dotColorIndexes.map(renderDots)}
              </G>
            </Svg>
            {avatarNodes.map(node => (
              <Disc key={node.peer.id} style={getDiscStyle(node)}>
                <Avatar
                  name={node.peer.name}
                  color={node.peer.color}
                  size={node.radius * 2 - 4}
                />
              </Disc>
            ))}
          </>
        )}
        <OwnDisc>
          <Icon name="person" tone="onPrimary" />
        </OwnDisc>
      </Canvas>
      <Caption variant="caption" tone="secondaryText" isCentered>
        {t('people.rings')}
      </Caption>
    </>
  );
};

const Canvas = styled(DirectionView)`
  height: ${HEIGHT_DP}px;
  align-items: center;
  justify-content: center;
`;

const Disc = styled.View`
  position: absolute;
  border-radius: ${OWN_RADIUS_DP + 2}px;
  border-width: 2px;
  border-color: ${({theme}) => theme.colors.surface};
  background-color: ${({theme}) => theme.colors.surface};
`;

const OwnDisc = styled(Disc)`
  width: ${OWN_RADIUS_DP * 2 + 4}px;
  height: ${OWN_RADIUS_DP * 2 + 4}px;
  align-items: center;
  justify-content: center;
  background-color: ${({theme}) => theme.colors.primary};
`;

const Caption = styled(AppText)`
  padding: 10px 16px;
`;

export default memo(MeshDiagram);
