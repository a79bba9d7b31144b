import {downsampleLevels, FRAME_MS} from './audioFormat';
import {createEncodedCapture} from './createEncodedCapture';
import {WAVEFORM_BAR_COUNT} from './voiceLimits';

const BITS_PER_SECOND = 24000;
const FRAMES_PER_LEVEL_EVENT = 4;

/** Returns `{frames, durationMs, waveform}`. */
export const createClip = (frames, levels) => ({
  frames,
  durationMs: frames.length * FRAME_MS,
  waveform: downsampleLevels(levels, WAVEFORM_BAR_COUNT),
});

/**
 * Records one draft at a time. After the limit, an error or `stopRecording`, a
 * draft is kept under its id until `discardDraft`.
 */
export const createClipRecorder = (parts, {onChange}) => {
  const drafts = new Map();
  let draftStates = {};
  let recordingDraftId = null;

  const publishDrafts = () => {
    draftStates = Object.fromEntries(
      [...drafts].map(([id, {errorCode}]) => [id, {errorCode}]),
    );
    onChange();
  };

  const stopRecording = (errorCode = null) => {
    const draft = drafts.get(recordingDraftId);
    if (draft) {
      recordingDraftId = null;
      draft.errorCode = errorCode;
      draft.lastEncoding = draft.capture.stopCapture();
      publishDrafts();
    }
  };

  const stopDraft = draftId => {
    if (draftId === recordingDraftId) {
      stopRecording();
    }
  };

  /** Stops the draft, and resolves to its clip. */
  const finishDraft = async draftId => {
    stopDraft(draftId);
    const {frames = [], levels = [], lastEncoding} = drafts.get(draftId) ?? {};
    await lastEncoding;
    return createClip(frames, levels);
  };

  const discardDraft = draftId => {
    stopDraft(draftId);
    drafts.delete(draftId);
    publishDrafts();
  };

  const startRecording = ({draftId, maxDurationMs}) => {
    stopRecording();
    const frames = [];
    const levels = [];
    const capture = createEncodedCapture(parts, {
      maxFrameCount: maxDurationMs / FRAME_MS,
      getBitsPerSecond: () => BITS_PER_SECOND,
      onFrame: (frame, level) => {
        frames.push(frame);
        levels.push(level);
        if (levels.length % FRAMES_PER_LEVEL_EVENT === 0) {
          parts.events.emit('level', level);
        }
      },
      onLimit: stopRecording,
      onError: stopRecording,
    });
    drafts.set(draftId, {errorCode: null, frames, levels, capture});
    recordingDraftId = draftId;
    publishDrafts();
  };

  return {
    startRecording,
    stopRecording,
    stopDraft,
    finishDraft,
    discardDraft,
    isRecording: () => recordingDraftId !== null,
    getDraftLevels: draftId => drafts.get(draftId)?.levels ?? [],
    getState: () => ({recordingDraftId, drafts: draftStates}),
  };
};
