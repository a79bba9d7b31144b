import {useEffect, useEffectEvent} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {discardRecorder, startRecorder} from '../../redux/voiceClipThunks';
import {useNow} from '../hooks/useNow';
import {useRunThunk} from '../hooks/useRunThunk';
import {useRuntimeContext} from '../hooks/useRuntimeContext';

const TICK_MS = 250;

/**
 * Records while the calling component is mounted. Returns the recorder's
 * `{status, errorCode, recordedMs}`.
 * @param onRefused Recording could not start; the user has been told why.
 */
export const useRecorder = ({maxDurationMs, onRefused}) => {
  const dispatch = useDispatch();
  const runThunk = useRunThunk();
  const {voice} = useRuntimeContext();
  const status = useSelector(state => state.voice.recorderStatus);
  const errorCode = useSelector(state => state.voice.recorderErrorCode);
  useNow(status === 'recording' ? TICK_MS : null);

  const startRecording = useEffectEvent(async signal => {
    const isStarted = await runThunk(startRecorder({maxDurationMs, signal}));
    if (!isStarted && !signal.aborted) {
      onRefused();
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    startRecording(controller.signal);
    return () => {
      controller.abort();
      dispatch(discardRecorder());
    };
  }, [dispatch]);

  return {status, errorCode, recordedMs: voice.getRecordedMs()};
};
