import {createDeadlineTimer} from '../utils/createDeadlineTimer';
import {clampValue} from '../utils/numbers';
import {FRAME_MS} from './audioFormat';

const BATCH_MS = 500;

/** Plays one stored clip at a time, and remembers where it was paused. */
export const createClipPlayer = (
  {services: {clock, player}, getOptions},
  {onChange},
) => {
  let clip = null;
  let playback = null;

  const getDurationMs = () => clip.frames.length * FRAME_MS;

  const getPositionMs = () =>
    playback
      ? Math.min(getDurationMs(), clock.getMonotonicMs() - playback.originMs)
      : clip?.positionMs ?? 0;

  const stopPlayback = ({shouldDrain}) => {
    if (playback) {
      clip.positionMs = getPositionMs();
      timer.clearDeadline();
      player.stop({shouldDrain});
      playback.releaseWakeLock();
      playback = null;
    }
  };

  const closeClip = ({shouldDrain = false} = {}) => {
    stopPlayback({shouldDrain});
    clip = null;
    onChange();
  };

  const queueBatch = () => {
    const {nextIndex, originMs} = playback;
    const frames = clip.frames.slice(
      nextIndex,
      nextIndex + BATCH_MS / FRAME_MS,
    );
    if (frames.length === 0) {
      closeClip({shouldDrain: true});
      return;
    }
    player.playFrames(frames);
    playback.nextIndex += frames.length;
    const leadMs = playback.nextIndex < clip.frames.length ? BATCH_MS : 0;
    timer.setDeadline(originMs + playback.nextIndex * FRAME_MS - leadMs);
  };

  const timer = createDeadlineTimer(clock, queueBatch);

  const startPlayback = () => {
    const nextIndex = Math.floor(clip.positionMs / FRAME_MS);
    playback = {
      nextIndex,
      originMs: clock.getMonotonicMs() - nextIndex * FRAME_MS,
      releaseWakeLock: clock.acquireWakeLock(),
    };
    player.start({isBoosted: getOptions().isBoosted});
    queueBatch();
  };

  /** Without `progress` (0-1), the same clip keeps its position. */
  const openClip = ({id, frames, progress, shouldPlay}) => {
    stopPlayback({shouldDrain: false});
    clip = clip?.id === id ? clip : {id, frames, positionMs: 0};
    if (progress !== undefined) {
      clip.positionMs = clampValue(progress, 0, 1) * getDurationMs();
    }
    if (shouldPlay) {
      startPlayback();
    }
    onChange();
  };

  const pauseClip = () => {
    if (playback) {
      stopPlayback({shouldDrain: false});
      onChange();
    }
  };

  return {
    openClip,
    pauseClip,
    closeClip,
    getPositionMs,
    getState: () => ({
      clipId: clip?.id ?? null,
      isClipPlaying: playback !== null,
      clipPositionMs: clip?.positionMs ?? 0,
    }),
  };
};
