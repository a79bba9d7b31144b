import {Priority} from '../packetTypes';

export const MAX_QUEUED_BYTES = 256 * 1024;
export const MAX_QUEUED_FRAME_COUNT = 1024;

/** The frames waiting for one link: a bounded FIFO per priority. */
export const createLinkQueue = () => {
  const lanes = Object.values(Priority).map(() => ({frames: [], byteCount: 0}));
  let totalByteCount = 0;

  /** Returns false if the frame's priority has no room. */
  const addFrame = frame => {
    const lane = lanes[frame.priority];
    const hasRoom =
      lane.frames.length < MAX_QUEUED_FRAME_COUNT &&
      lane.byteCount + frame.bytes.length <= MAX_QUEUED_BYTES;
    if (hasRoom) {
      lane.frames.push(frame);
      lane.byteCount += frame.bytes.length;
      totalByteCount += frame.bytes.length;
    }
    return hasRoom;
  };

  const takeFrame = priority => {
    const lane = lanes[priority];
    const frame = lane.frames.shift();
    lane.byteCount -= frame.bytes.length;
    totalByteCount -= frame.bytes.length;
    return frame;
  };

  /** Returns the first frame of each priority, after failing the expired. */
  const listFirstFrames = nowMs => {
    const firstFrames = [];
    lanes.forEach(({frames}, priority) => {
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
    lanes.forEach(({frames}, priority) => {
      while (frames.length > 0) {
        takeFrame(priority).resolve(false);
      }
    });

  /** Without `priority`, returns the total. */
  const getQueuedBytes = priority =>
    priority === undefined ? totalByteCount : lanes[priority].byteCount;

  return {addFrame, takeFrame, listFirstFrames, failFrames, getQueuedBytes};
};
