import {useEffect, useEffectEvent, useId, useState} from 'react';
import {useSelector, useStore} from 'react-redux';

import {discardRecorder, startRecorder} from '../../redux/voiceClipThunks';
import {useNow} from '../hooks/useNow';
import {useRunThunk} from '../hooks/useRunThunk';
import {useRuntimeContext} from '../hooks/useRuntimeContext';

const TICK_MS = 250;

/**
 * Records while the calling component is mounted. Returns the recorder's
 * `{status, errorCode, recordedMs}`.
 * @param onLost The recorder did not start, or no longer holds this recording.
 */
export const useRecorder = ({maxDurationMs, onLost}) => {
  const store = useStore();
  const runThunk = useRunThunk();
  const {voice} = useRuntimeContext();
  const ownerId = useId();
  const [isStarting, setIsStarting] = useState(true);
  const isOwner = useSelector(state => state.voice.recorderOwnerId === ownerId);
  const status = useSelector(state => state.voice.recorderStatus);
  const errorCode = useSelector(state => state.voice.recorderErrorCode);
  useNow(isOwner && status === 'recording' ? TICK_MS : null);

  const startRecording = useEffectEvent(async signal => {
    await runThunk(startRecorder({maxDurationMs, ownerId, signal}));
    setIsStarting(false);
  });
  const reportLoss = useEffectEvent(() => onLost());

  useEffect(() => {
    const controller = new AbortController();
    startRecording(controller.signal);
    return () => {
      controller.abort();
      if (store.getState().voice.recorderOwnerId === ownerId) {
        store.dispatch(discardRecorder());
      }
    };
  }, [store, ownerId]);

  useEffect(() => {
    if (!isStarting && !isOwner) {
      reportLoss();
    }
  }, [isStarting, isOwner]);

  return isOwner
    ? {status, errorCode, recordedMs: voice.getRecordedMs()}
    : {status: 'idle', errorCode: null, recordedMs: 0};
};
