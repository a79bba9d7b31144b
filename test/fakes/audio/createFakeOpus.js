import {createDataView} from '../../../src/utils/bytes';
import {getFrameBytes} from '../../../src/voice/audioFormat';

const ENCODER_ID_OFFSET = 8;
const STAMP_BYTES = 12;

let encoderCount = 0;

/** Returns the `{capturedAtMs, encoderId}` that a fake encoder wrote. */
export const readFrameStamp = frame => {
  if (frame.length < STAMP_BYTES) {
    return {};
  }
  const view = createDataView(frame);
  return {
    capturedAtMs: view.getFloat64(0),
    encoderId: view.getUint32(ENCODER_ID_OFFSET),
  };
};

/**
 * The `opus` service. A frame has the size of real Opus and holds, in place of
 * audio, the time of its first sample and this encoder's `encoderId`.
 */
export const createFakeOpus = microphone => {
  const opus = {
    encodeFrame: async (pcmFrame, bitsPerSecond) => {
      const frame = new Uint8Array(getFrameBytes(bitsPerSecond));
      const view = createDataView(frame);
      view.setFloat64(0, microphone.getCaptureTimeMs(pcmFrame));
      view.setUint32(ENCODER_ID_OFFSET, opus.encoderId);
      opus.lastBitsPerSecond = bitsPerSecond;
      return frame;
    },
    resetEncoder: () => {},

    encoderId: ++encoderCount,
    lastBitsPerSecond: null,
  };
  return opus;
};
