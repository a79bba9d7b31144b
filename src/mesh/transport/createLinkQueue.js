import {Priority} from '../packetTypes';

export const MAX_QUEUED_BYTES = 256 * 1024;
const MAX_QUEUED_FRAME_COUNT = 1024;

/** The frames waiting for one link: a bounded FIFO per priority. */
export const createLinkQueue = () => {
  const fifos = Object.values(Priority).map(() => ({frames: [], byteCount: 0}));
  let frameCount = 0;

  /** Returns false if the frame's priority has no room. */
  const addFrame = frame => {
    const fifo = fifos[frame.priority];
    const hasCapacity =
      fifo.frames.length < MAX_QUEUED_FRAME_COUNT &&
      fifo.byteCount + frame.bytes.length <= MAX_QUEUED_BYTES;
    if (hasCapacity) {
      fifo.frames.push(frame);
      fifo.byteCount += frame.bytes.length;
      frameCount += 1;
    }
    return hasCapacity;
  };

  const takeFrame = priority => {
    const fifo = fifos[priority];
    const frame = fifo.frames.shift();
    fifo.byteCount -= frame.bytes.length;
    frameCount -= 1;
    return frame;
  };

  /** Returns the first frame of each priority, after failing the expired. */
  const listFirstFrames = nowMs => {
    const firstFrames = [];
    fifos.forEach(({frames}, priority) => {
      while (frames.length > 0 && frames[0].expiresAtMs < nowMs) {
        takeFrame(priority).resolve(false);
      }
      if (frames.length > 0) {
        firstFrames.push(frames[0]);
      }
    });
    return firstFrames;
  };

  const failFrames = () =>
    fifos.forEach(({frames}, priority) => {
      while (frames.length > 0) {
        takeFrame(priority).resolve(false);
      }
    });

  return {
    addFrame,
    takeFrame,
    listFirstFrames,
    failFrames,
    isEmpty: () => frameCount === 0,
  };
};
