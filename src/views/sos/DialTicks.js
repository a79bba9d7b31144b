import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import Svg, {Path} from 'react-native-svg';
import styled from 'styled-components/native';

import {getAngleDifference} from '../../sos/geometry';
import AppText from '../kit/AppText';

const TICK_STEP_DEG = 5;
const MAJOR_TICK_STEP_DEG = 30;
const TICK_ANGLES_DEG = Array.from(
  {length: 360 / TICK_STEP_DEG},
  (_, index) => index * TICK_STEP_DEG,
);
const OUTER_RADIUS = 49;

const isMajorTick = angleDeg => angleDeg % MAJOR_TICK_STEP_DEG === 0;

const isAtNorth = angleDeg =>
  Math.abs(getAngleDifference(0, angleDeg)) <= TICK_STEP_DEG;

const formatPoint = (angleDeg, radius) => {
  const radians = (angleDeg * Math.PI) / 180;
  const x = radius * Math.sin(radians);
  const y = -radius * Math.cos(radians);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
};

const createTickPath = (anglesDeg, innerRadius) =>
  anglesDeg
    .map(
      angleDeg =>
        `M${formatPoint(angleDeg, OUTER_RADIUS)}L${formatPoint(
          angleDeg,
          innerRadius,
        )}`,
    )
    .join('');

/** The ring of a compass with north at the top. */
const DialTicks = ({size, color, hasNorth}) => {
  const {t} = useTranslation();
  // The ticks around north give way to its letter.
  const anglesDeg = TICK_ANGLES_DEG.filter(
    angleDeg => !(hasNorth && isAtNorth(angleDeg)),
  );
  return (
    <>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <Path
          d={createTickPath(anglesDeg, 46.5)}
          stroke={color}
          strokeWidth={0.45}
          strokeLinecap="round"
          opacity={0.5}
        />
        <Path
          d={createTickPath(anglesDeg.filter(isMajorTick), 44)}
          stroke={color}
          strokeWidth={0.9}
          strokeLinecap="round"
        />
      </Svg>
      {hasNorth && (
        <NorthLetter
          variant="secondary"
          color={color}
          maxScale={1}
          isBold
          isCentered
        >
          {t('location.northInitial')}
        </NorthLetter>
      )}
    </>
  );
};

const NorthLetter = styled(AppText)`
  position: absolute;
  top: -3px;
  width: 100%;
`;

export default memo(DialTicks);
