import {Buffer} from 'buffer';
import OpusScript from 'opusscript';

import {
  FRAME_SAMPLE_COUNT,
  SAMPLE_RATE_HZ,
} from '../../../src/voice/audioFormat';

const SET_VBR_REQUEST = 4006;
const RESET_STATE_REQUEST = 4028;

// opusscript is written for Node, where Buffer is a global.
globalThis.Buffer ??= Buffer;

// The JavaScript build needs no separate .wasm file.
const createCodec = () =>
  new OpusScript(SAMPLE_RATE_HZ, 1, OpusScript.Application.VOIP, {wasm: false});

/** The `opus` service, on libopus. */
export const createOpusEncoder = () => {
  const codec = createCodec();
  codec.encoderCTL(SET_VBR_REQUEST, 0);
  return {
    encodeFrame: async ({buffer, byteOffset, byteLength}, bitsPerSecond) => {
      const pcmBytes = new Uint8Array(buffer, byteOffset, byteLength);
      codec.setBitrate(bitsPerSecond);
      return new Uint8Array(codec.encode(pcmBytes, FRAME_SAMPLE_COUNT));
    },
    resetEncoder: () => codec.encoderCTL(RESET_STATE_REQUEST, 0),
  };
};

export const createOpusDecoder = () => {
  const codec = createCodec();
  return {
    decodeFrame: frame =>
      new Int16Array(new Uint8Array(codec.decode(frame)).buffer),
    resetDecoder: () => codec.decoderCTL(RESET_STATE_REQUEST, 0),
  };
};
