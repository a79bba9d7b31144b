import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {downsampleLevels} from '../../voice/audioFormat';
import Waveform from '../kit/Waveform';
import {scaleLevel} from './scaleLevel';

const BAR_WIDTH_DP = 3;
const MIN_GAP_DP = 2;
const ACCESSIBILITY_STEPS = {increment: 0.1, decrement: -0.1};
const FLAT_LEVELS = Array(32).fill(0);

/** A waveform that fills its row. A tap or a drag calls `onSeek(progress)`. */
const SeekBar = ({waveform, progress, tone, onSeek}) => {
  const {t} = useTranslation();
  const [width, setWidth] = useState(0);
  const [dragProgress, setDragProgress] = useState(null);
  const levels = downsampleLevels(
    waveform?.length ? waveform : FLAT_LEVELS,
    Math.floor((width + MIN_GAP_DP) / (BAR_WIDTH_DP + MIN_GAP_DP)),
  ).map(scaleLevel);
  const gap =
    (width - levels.length * BAR_WIDTH_DP) / Math.max(1, levels.length - 1);

  const getTouchProgress = ({nativeEvent}) => nativeEvent.locationX / width;

  return (
    <Track
      accessible
      role="slider"
      aria-label={t('voiceClip.position')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
      onAccessibilityAction={({nativeEvent: {actionName}}) =>
        onSeek?.(progress + ACCESSIBILITY_STEPS[actionName])
      }
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => Boolean(onSeek)}
      onResponderMove={event => setDragProgress(getTouchProgress(event))}
      onResponderTerminate={() => setDragProgress(null)}
      onResponderRelease={event => {
        setDragProgress(null);
        onSeek(getTouchProgress(event));
      }}
    >
      <Bars>
        <Waveform
          levels={levels}
          progress={Math.max(0, dragProgress ?? progress)}
          tone={tone}
          height={28}
          barWidth={BAR_WIDTH_DP}
          gap={gap}
        />
      </Bars>
    </Track>
  );
};

const Track = styled.View`
  flex: 1;
  height: 48px;
  justify-content: center;
`;

const Bars = styled.View`
  position: absolute;
  pointer-events: none;
`;

export default SeekBar;
