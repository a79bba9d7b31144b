import {createDeadlineTimer} from '../utils/createDeadlineTimer';
import {convertDecibelsToLevel, FRAME_MS} from './audioFormat';

const TIMER_MARGIN_MS = 10;
const MAX_CONCEALED_COUNT = 4;
const CATCH_UP_EXCESS_MS = 100;
const MAX_BUFFERED_MS = 2000;
const PAUSE_LEVEL = convertDecibelsToLevel(-45);

/** Returns the first playout delay for a path of `hops` relays. */
export const getInitialDelayMs = hops => 40 + 10 * (hops + 1);

/**
 * Orders the frames of one transmission and keeps the player's queue from
 * running empty. A late frame is concealed and then still played, which grows
 * the delay; skipping the speaker's pauses shrinks it again.
 * @param playFrames Queues frames; a null frame is concealed.
 * @param onDrained Called with the total lateness, after the last frame.
 */
export const createJitterBuffer = ({clock, delayMs, playFrames, onDrained}) => {
  const pendingFrames = new Map();
  let nextIndex = 0;
  let queueEndMs = 0;
  let bundleMs = 0;
  let readyAtMs = null;
  let concealedCount = 0;
  let lateMs = 0;
  let isStarted = false;
  let isBuffering = true;
  let isEnded = false;

  const getQueuedMs = () => Math.max(0, queueEndMs - clock.getMonotonicMs());

  const getFirstPendingIndex = () => Math.min(...pendingFrames.keys());

  const queueFrames = frames => {
    if (frames.length > 0) {
      queueEndMs =
        clock.getMonotonicMs() + getQueuedMs() + frames.length * FRAME_MS;
      playFrames(frames);
    }
  };

  const shouldSkipFrame = (level, queuedMs) =>
    queuedMs > MAX_BUFFERED_MS ||
    (level < PAUSE_LEVEL && queuedMs > delayMs + bundleMs + CATCH_UP_EXCESS_MS);

  const queueConsecutiveFrames = () => {
    const frames = [];
    for (; pendingFrames.has(nextIndex); nextIndex++) {
      const {frame, level} = pendingFrames.get(nextIndex);
      pendingFrames.delete(nextIndex);
      if (!shouldSkipFrame(level, getQueuedMs() + frames.length * FRAME_MS)) {
        frames.push(frame);
      }
      lateMs += concealedCount * FRAME_MS;
      concealedCount = 0;
    }
    queueFrames(frames);
  };

  const skipLostFrames = () => {
    const firstIndex = getFirstPendingIndex();
    const lostCount = Math.min(firstIndex - nextIndex, MAX_CONCEALED_COUNT);
    if (!isBuffering) {
      queueFrames(Array(Math.max(0, lostCount - concealedCount)).fill(null));
    }
    nextIndex = firstIndex;
    concealedCount = 0;
    isBuffering = false;
    readyAtMs = null;
  };

  const handleUnderrun = () => {
    if (concealedCount < MAX_CONCEALED_COUNT) {
      concealedCount += 1;
      queueFrames([null]);
    } else {
      isBuffering = true;
    }
  };

  const timer = createDeadlineTimer(clock, () => {
    if (pendingFrames.size > 0) {
      skipLostFrames();
    } else if (isEnded) {
      onDrained(lateMs);
      return;
    } else {
      handleUnderrun();
    }
    updatePlayout();
  });

  const updatePlayout = () => {
    if (!isStarted) {
      return;
    }
    if (!isBuffering) {
      queueConsecutiveFrames();
    }
    if (isEnded && pendingFrames.size === 0) {
      timer.setDeadline(queueEndMs);
    } else if (!isBuffering) {
      timer.setDeadline(queueEndMs - TIMER_MARGIN_MS);
    } else if (pendingFrames.size > 0) {
      // A backlog that arrives in a burst already fills the buffer.
      const isFull = pendingFrames.size * FRAME_MS >= delayMs + bundleMs;
      timer.setDeadline(isFull ? 0 : readyAtMs);
    }
  };

  const addAudio = ({firstFrameIndex, frames, levels}) => {
    frames.forEach((frame, offset) => {
      const index = firstFrameIndex + offset;
      const hasSpace = pendingFrames.size * FRAME_MS < MAX_BUFFERED_MS;
      if (index >= nextIndex && hasSpace) {
        pendingFrames.set(index, {frame, level: levels[offset]});
      }
    });
    bundleMs = Math.max(bundleMs, frames.length * FRAME_MS);
    if (isBuffering && pendingFrames.size > 0) {
      readyAtMs ??= clock.getMonotonicMs() + delayMs;
    }
    updatePlayout();
  };

  return {
    addAudio,
    startPlayout: () => {
      isStarted = true;
      updatePlayout();
    },
    markEnded: () => {
      isEnded = true;
      updatePlayout();
    },
    stopPlayout: timer.clearDeadline,
  };
};
