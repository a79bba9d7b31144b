import {concatBytes, createDataView} from '../utils/bytes';
import {FRAME_MS} from './audioFormat';
import {MAX_TALK_MS} from './voiceLimits';

export const VoiceSubtype = {AUDIO: 0, FLOOR: 1};

export const FloorSignal = {REQUEST: 0, CANCEL: 1, BUSY: 2, FREE: 3};

export const MAX_FRAME_COUNT = MAX_TALK_MS / FRAME_MS;
const AUDIO_HEADER_BYTES = 8;
const MAX_FRAMES_PER_PACKET = 8;
const MAX_FRAME_BYTES = 40;
const FLOOR_SIGNAL_BYTES = 5;
const BEEP_MASK = 0b011;
const YIELDED_FLAG = 0b100;

/** All of `frames` have one size, and `levels` has one entry for each. */
export const encodeAudio = ({
  counter,
  firstFrameIndex,
  frames,
  levels,
  beep = 0,
  isYielded = false,
}) => {
  const header = new Uint8Array(AUDIO_HEADER_BYTES + frames.length);
  const view = createDataView(header);
  view.setUint32(0, counter);
  view.setUint16(4, firstFrameIndex);
  header[6] = beep | (isYielded ? YIELDED_FLAG : 0);
  header[7] = frames.length;
  header.set(levels, AUDIO_HEADER_BYTES);
  return concatBytes(header, ...frames);
};

const isValidFrameSize = frameBytes =>
  Number.isInteger(frameBytes) &&
  frameBytes > 0 &&
  frameBytes <= MAX_FRAME_BYTES;

/** Returns the argument of `encodeAudio`, or null for malformed bytes. */
export const decodeAudio = bytes => {
  if (bytes.length < AUDIO_HEADER_BYTES) {
    return null;
  }
  const view = createDataView(bytes);
  const firstFrameIndex = view.getUint16(4);
  const frameCount = bytes[7];
  const framesOffset = AUDIO_HEADER_BYTES + frameCount;
  const frameBytes = (bytes.length - framesOffset) / frameCount;
  const hasValidLength =
    frameCount === 0
      ? bytes.length === framesOffset
      : isValidFrameSize(frameBytes);
  if (
    !hasValidLength ||
    frameCount > MAX_FRAMES_PER_PACKET ||
    firstFrameIndex + frameCount > MAX_FRAME_COUNT
  ) {
    return null;
  }
  const levels = [...bytes.subarray(AUDIO_HEADER_BYTES, framesOffset)];
  const getOffset = index => framesOffset + index * frameBytes;
  return {
    counter: view.getUint32(0),
    firstFrameIndex,
    frames: levels.map((_, index) =>
      bytes.subarray(getOffset(index), getOffset(index + 1)),
    ),
    levels,
    beep: bytes[6] & BEEP_MASK,
    isYielded: (bytes[6] & YIELDED_FLAG) !== 0,
  };
};

export const encodeFloorSignal = ({signal, counter}) => {
  const bytes = new Uint8Array(FLOOR_SIGNAL_BYTES);
  bytes[0] = signal;
  createDataView(bytes).setUint32(1, counter);
  return bytes;
};

/** Returns `{signal, counter}`, or null for malformed bytes. */
export const decodeFloorSignal = bytes =>
  bytes.length === FLOOR_SIGNAL_BYTES &&
  Object.values(FloorSignal).includes(bytes[0])
    ? {signal: bytes[0], counter: createDataView(bytes).getUint32(1)}
    : null;
