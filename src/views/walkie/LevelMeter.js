import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';

import {useRuntimeContext} from '../hooks/useRuntimeContext';
import Waveform from '../kit/Waveform';
import {scaleLevel} from './scaleLevel';

/** The latest levels of the microphone or the speaker, moving to the left. */
const LevelMeter = ({barCount, ...waveformProps}) => {
  const {voice} = useRuntimeContext();
  const isForeground = useSelector(state => state.app.isForeground);
  const [levels, setLevels] = useState([]);

  useEffect(() => {
    if (isForeground) {
      return voice.on('level', level =>
        setLevels(earlier => [...earlier, scaleLevel(level)].slice(-barCount)),
      );
    }
  }, [voice, barCount, isForeground]);

  return (
    <Waveform
      levels={[...Array(barCount).fill(0), ...levels].slice(-barCount)}
      {...waveformProps}
    />
  );
};

export default LevelMeter;
