import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import Svg, {Line} from 'react-native-svg';
import styled from 'styled-components/native';

import AppText from '../kit/AppText';

const TICK_STEP_DEG = 5;
const MAJOR_TICK_STEP_DEG = 30;
// The ticks around north give way to its letter.
const TICK_ANGLES_DEG = Array.from(
  {length: 360 / TICK_STEP_DEG - 3},
  (_, index) => (index + 2) * TICK_STEP_DEG,
);

/** The ring of a compass with north at the top. */
const DialTicks = ({size, color, hasNorth}) => {
  const {t} = useTranslation();
  return (
    <>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        {[...TICK_ANGLES_DEG, ...(hasNorth ? [] : [-5, 0, 5])].map(angleDeg => {
          const isMajor = angleDeg % MAJOR_TICK_STEP_DEG === 0;
          return (
            <Line
              key={angleDeg}
              y1={-49}
              y2={isMajor ? -44 : -46.5}
              stroke={color}
              strokeWidth={isMajor ? 0.9 : 0.45}
              strokeLinecap="round"
              opacity={isMajor ? 1 : 0.5}
              transform={`rotate(${angleDeg})`}
            />
          );
        })}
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
