import {
  FRAME_SAMPLE_COUNT,
  SAMPLE_RATE_HZ,
} from '../../../src/voice/audioFormat';

const CAPTURE_PROCESSOR_URL = new URL('./captureProcessor.js', import.meta.url);
const CAPTURE_CONSTRAINTS = {
  audio: {channelCount: 1, echoCancellation: true, noiseSuppression: true},
};

/** The computer's microphone and speakers, which all phones share. */
export const createAudioHardware = () => {
  const context = new AudioContext({sampleRate: SAMPLE_RATE_HZ});
  const processorLoaded = context.audioWorklet.addModule(CAPTURE_PROCESSOR_URL);
  let audibleGain = null;

  /** Calls `onFrame` with PCM frames. Resolves to a function that stops. */
  const openMicrophone = async onFrame => {
    await processorLoaded;
    const stream = await navigator.mediaDevices.getUserMedia(
      CAPTURE_CONSTRAINTS,
    );
    const source = context.createMediaStreamSource(stream);
    const processor = new AudioWorkletNode(context, 'capture', {
      numberOfOutputs: 0,
      processorOptions: {frameSampleCount: FRAME_SAMPLE_COUNT},
    });
    processor.port.onmessage = ({data}) => onFrame(data);
    source.connect(processor);
    context.resume();
    return () => {
      processor.port.close();
      source.disconnect();
      stream.getTracks().forEach(track => track.stop());
    };
  };

  /**
   * Returns a node to play into, and mutes the previous one: two phones that
   * play the same voice on one pair of speakers would sound like an echo.
   */
  const takeSpeakers = gain => {
    audibleGain?.disconnect();
    audibleGain = new GainNode(context, {gain});
    audibleGain.connect(context.destination);
    context.resume();
    return audibleGain;
  };

  return {context, openMicrophone, takeSpeakers, usesSample: false};
};
