import {createNanoEvents} from 'nanoevents';

import {
  FRAME_SAMPLE_COUNT,
  measureLevel,
  SAMPLE_RATE_HZ,
} from '../../../src/voice/audioFormat';
import {createOpusDecoder} from './opusCodec';

const FULL_SCALE = 32768;
const BOOST_GAIN = 2;
const START_DELAY_SECONDS = 0.06;

/** The `player` service. `stats` describes all that it has played. */
export const createBrowserPlayer = hardware => {
  const {context} = hardware;
  const events = createNanoEvents();
  const {decodeFrame, resetDecoder} = createOpusDecoder();
  const stats = {decodedFrameCount: 0, peakLevel: 0};
  let output = null;
  let queueEndSeconds = 0;

  // opusscript cannot conceal a single frame, so a lost one is silence.
  const getPcmFrame = frame => {
    if (!frame) {
      return new Int16Array(FRAME_SAMPLE_COUNT);
    }
    const pcmFrame = decodeFrame(frame);
    stats.decodedFrameCount += 1;
    stats.peakLevel = Math.max(stats.peakLevel, measureLevel(pcmFrame));
    return pcmFrame;
  };

  const playFrame = frame => {
    const samples = Float32Array.from(
      getPcmFrame(frame),
      sample => sample / FULL_SCALE,
    );
    const buffer = context.createBuffer(1, samples.length, SAMPLE_RATE_HZ);
    buffer.copyToChannel(samples, 0);
    const source = new AudioBufferSourceNode(context, {buffer});
    if (queueEndSeconds < context.currentTime) {
      queueEndSeconds = context.currentTime + START_DELAY_SECONDS;
    }
    source.connect(output);
    source.start(queueEndSeconds);
    queueEndSeconds += buffer.duration;
  };

  const discardQueue = () => {
    output?.disconnect();
    queueEndSeconds = -1;
  };

  return {
    stats,
    on: events.on.bind(events),
    start: ({isBoosted}) => {
      discardQueue();
      resetDecoder();
      output = hardware.takeSpeakers(isBoosted ? BOOST_GAIN : 1);
    },
    playFrames: frames => frames.forEach(playFrame),
    stop: ({shouldDrain}) => {
      if (!shouldDrain) {
        discardQueue();
      }
    },
    getAudioState: async () => ({isInCall: false, route: 'speaker'}),
    handleProcessDeath: discardQueue,
  };
};
