import {useSelector} from 'react-redux';
import styled from 'styled-components/native';

import {SECOND_MS} from '../../utils/time';
import {useFormat} from '../hooks/useFormat';
import {useNow} from '../hooks/useNow';
import {useRuntimeContext} from '../hooks/useRuntimeContext';
import AppText from '../kit/AppText';
import DirectionView from '../kit/DirectionView';
import PlayButton from './PlayButton';
import SeekBar from './SeekBar';
import {useClip} from './useClip';

const POSITION_INTERVAL_MS = 100;

const VARIANTS = {
  surface: {button: 'filled', bars: 'accent', text: 'secondaryText'},
  primary: {button: 'inverse', bars: 'onPrimary', text: 'onPrimary'},
};

/**
 * Play, pause and seek for the voice file at `path`, which is null while it is
 * missing. `variant` names the background.
 */
const ClipControls = ({
  path,
  durationMs,
  waveform,
  variant = 'surface',
  onLongPress,
}) => {
  const {voice} = useRuntimeContext();
  const {formatDuration} = useFormat();
  const {isOpen, isPlaying, togglePlayback, seekTo} = useClip(path);
  const pausedAtMs = useSelector(state =>
    isOpen ? state.voice.clipPositionMs : 0,
  );
  useNow(isPlaying ? POSITION_INTERVAL_MS : null);
  const positionMs = isPlaying ? voice.getClipPositionMs() : pausedAtMs;
  const {button, bars, text} = VARIANTS[variant];

  return (
    <Row direction="ltr">
      <PlayButton
        variant={button}
        isPlaying={isPlaying}
        disabled={!path}
        onPress={togglePlayback}
        onLongPress={onLongPress}
      />
      <SeekBar
        waveform={waveform}
        progress={Math.min(1, positionMs / Math.max(1, durationMs))}
        tone={bars}
        onSeek={path ? seekTo : undefined}
      />
      <AppText variant="secondary" tone={text} maxScale={1.3} isTabular>
        {formatDuration(isOpen ? positionMs : Math.max(SECOND_MS, durationMs))}
      </AppText>
    </Row>
  );
};

const Row = styled(DirectionView)`
  flex-direction: row;
  align-items: center;
  gap: 10px;
`;

export default ClipControls;
