import {useEffect, useEffectEvent, useState} from 'react';
import {useSelector} from 'react-redux';

import {startRecorder, stopRecorder} from '../../redux/voiceClipThunks';
import {selectVoiceDraft} from '../../redux/voiceSlice';
import {useNow} from '../hooks/useNow';
import {useRunThunk} from '../hooks/useRunThunk';
import {useRuntimeContext} from '../hooks/useRuntimeContext';

const TICK_MS = 250;

/**
 * Records `draftId` while the calling component is mounted, unless that draft
 * exists already. Returns `{isRecording, isStopped, errorCode, levels}`,
 * with one level for each recorded frame.
 * @param onDraftClosed The recorder did not start, or the draft was sent or discarded.
 */
export const useRecorder = ({draftId, maxDurationMs, onDraftClosed}) => {
  const runThunk = useRunThunk();
  const {voice} = useRuntimeContext();
  const [isStarting, setIsStarting] = useState(true);
  const draft = useSelector(state => selectVoiceDraft(state, draftId));
  const isRecording = useSelector(
    state => state.voice.recordingDraftId === draftId,
  );
  const isDraftClosed = !isStarting && draft === null;
  useNow(isRecording ? TICK_MS : null);

  const startRecording = useEffectEvent(async signal => {
    if (draft === null) {
      await runThunk(startRecorder(draftId, {maxDurationMs, signal}));
    }
    setIsStarting(false);
  });
  const reportDraftClosed = useEffectEvent(() => onDraftClosed());

  useEffect(() => {
    const controller = new AbortController();
    startRecording(controller.signal);
    return () => {
      controller.abort();
      runThunk(stopRecorder(draftId));
    };
  }, [runThunk, draftId]);

  useEffect(() => {
    if (isDraftClosed) {
      reportDraftClosed();
    }
  }, [isDraftClosed]);

  return {
    isRecording,
    isStopped: draft !== null && !isRecording,
    errorCode: draft?.errorCode ?? null,
    levels: voice.getDraftLevels(draftId),
  };
};
