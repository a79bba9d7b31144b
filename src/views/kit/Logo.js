import Svg, {Circle, Path} from 'react-native-svg';
import {useTheme} from 'styled-components/native';

const Logo = ({size = 56, tone = 'accent'}) => {
  const color = useTheme().colors[tone];
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48">
      <Circle cx={8} cy={24} r={5.5} fill={color} />
      <Path
        d="M18.5 15.5a13 13 0 0 1 0 17M26 8.5a24 24 0 0 1 0 31"
        fill="none"
        stroke={color}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Circle cx={41.5} cy={24} r={4} fill={color} />
    </Svg>
  );
};

export default Logo;
