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
 * Records one clip. After the limit, an error or `stopRecording`, the audio is
 * kept until `discardRecording`.
 */
export const createClipRecorder = (parts, {onChange}) => {
  let recording = null;

  /** Closes the microphone, and resolves to the clip. */
  const stopRecording = async (errorCode = null) => {
    const stopped = recording;
    if (stopped?.status === 'recording') {
      Object.assign(stopped, {status: 'stopped', errorCode});
      stopped.lastEncoding = stopped.capture.stopCapture();
      onChange();
    }
    await stopped?.lastEncoding;
    return createClip(stopped?.frames ?? [], stopped?.levels ?? []);
  };

  const discardRecording = () => {
    recording?.capture.stopCapture();
    recording = null;
    onChange();
  };

  /** Replaces any earlier recording. `ownerId` tells whose this one is. */
  const startRecording = ({maxDurationMs, ownerId = null}) => {
    recording?.capture.stopCapture();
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
    recording = {
      status: 'recording',
      errorCode: null,
      ownerId,
      frames,
      levels,
      capture,
    };
    onChange();
  };

  return {
    startRecording,
    stopRecording,
    discardRecording,
    getDurationMs: () => (recording?.frames.length ?? 0) * FRAME_MS,
    getState: () => ({
      recorderStatus: recording?.status ?? 'idle',
      recorderOwnerId: recording?.ownerId ?? null,
      recorderErrorCode: recording?.errorCode ?? null,
    }),
  };
};
