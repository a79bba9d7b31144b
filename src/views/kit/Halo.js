import {StyleSheet} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import styled, {useTheme} from 'styled-components/native';

/** The share of a halo's size that a button in its center takes. */
export const HALO_CORE_RATIO = 0.76;

const ARC_RADIUS = 44;
const ARC_LENGTH = 2 * Math.PI * ARC_RADIUS;

/**
 * Two rings in `color` around `children`. `progress` (0-1) adds a clockwise
 * arc, and `hasDisc` a surface-colored center for an icon.
 */
const Halo = ({size, color, progress, hasDisc, children}) => {
  const {colors} = useTheme();
  const ringColor = color ?? colors.accent;
  return (
    <Center $size={size}>
      <Svg
        width={size}
        height={size}
        viewBox="-50 -50 100 100"
        style={StyleSheet.absoluteFill}
      >
        <Circle r={50} fill={ringColor} opacity={0.1} />
        <Circle r={ARC_RADIUS} fill={ringColor} opacity={0.15} />
        {hasDisc && <Circle r={32} fill={colors.surface} />}
        {progress > 0 && (
          <Circle
            r={ARC_RADIUS}
            fill="none"
            stroke={ringColor}
            strokeWidth={2.2}
            strokeLinecap="round"
            strokeDasharray={[progress * ARC_LENGTH, ARC_LENGTH]}
            transform="rotate(-90)"
          />
        )}
      </Svg>
      <Core>{children}</Core>
    </Center>
  );
};

const Core = styled.View`
  align-items: center;
  justify-content: center;
`;

const Center = styled(Core)`
  width: ${({$size}) => $size}px;
  height: ${({$size}) => $size}px;
`;

export default Halo;
