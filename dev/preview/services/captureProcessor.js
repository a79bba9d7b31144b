/* global AudioWorkletProcessor, registerProcessor */

const MAX_SAMPLE = 32767;

/** Runs on the audio thread, and posts the microphone as 16-bit frames. */
class CaptureProcessor extends AudioWorkletProcessor {
  constructor({processorOptions}) {
    super();
    this.frame = new Int16Array(processorOptions.frameSampleCount);
    this.sampleCount = 0;
  }

  process([[samples = []]]) {
    for (const sample of samples) {
      this.frame[this.sampleCount++] =
        Math.max(-1, Math.min(1, sample)) * MAX_SAMPLE;
      if (this.sampleCount === this.frame.length) {
        this.port.postMessage(this.frame);
        this.sampleCount = 0;
      }
    }
    // The node lives for as long as a source is connected to it.
    return false;
  }
}

registerProcessor('capture', CaptureProcessor);
