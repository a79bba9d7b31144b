import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from 'styled-components/native';

const UNPLAYED_OPACITY = 0.38;

/**
 * One bar for each of `levels` (0-1). Bars beyond `progress` (0-1) are dimmed.
 * Time runs left to right in every language.
 */
const Waveform = ({
  levels,
  progress = 1,
  tone = 'accent',
  color,
  height = 24,
  barWidth = 3,
  gap = 2,
}) => {
  const {colors} = useTheme();
  const bars = Array.from(levels, (level, index) => {
    const length = Math.max(0.1, Math.min(1, level) * (height - barWidth));
    const x = index * (barWidth + gap) + barWidth / 2;
    return `M${x} ${((height - length) / 2).toFixed(1)}v${length.toFixed(1)}`;
  });
  const playedCount = Math.round(progress * bars.length);
  const strokeProps = {
    stroke: color ?? colors[tone],
    strokeWidth: barWidth,
    strokeLinecap: 'round',
  };

  return (
    <View aria-hidden>
      <Svg
        width={Math.max(0, bars.length * (barWidth + gap) - gap)}
        height={height}
      >
        <Path d={bars.slice(0, playedCount).join('')} {...strokeProps} />
        <Path
          d={bars.slice(playedCount).join('')}
          opacity={UNPLAYED_OPACITY}
          {...strokeProps}
        />
      </Svg>
    </View>
  );
};

export default Waveform;
