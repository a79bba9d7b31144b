/**
 * Records from the shared microphone, and calls `onFrame(opusFrame, level)` in
 * order. It starts with the `preRoll` captures and a fresh encoder.
 * @param onLimit Called once `maxFrameCount` frames were captured.
 */
export const createEncodedCapture = (
  {services: {opus}, logger, microphone},
  {preRoll = [], maxFrameCount, getBitsPerSecond, onFrame, onLimit, onError},
) => {
  let capturedCount = 0;
  let lastEncoding = Promise.resolve();

  const handleEncodingError = error => {
    logger.logError('voice', error);
    onError('UNKNOWN');
  };

  const encodeCapture = ({pcmFrame, level}) => {
    capturedCount += 1;
    lastEncoding = opus
      .encodeFrame(pcmFrame, getBitsPerSecond())
      .then(frame => onFrame(frame, level))
      .catch(handleEncodingError);
    if (capturedCount === maxFrameCount) {
      closeMicrophone();
      onLimit();
    }
  };

  opus.resetEncoder();
  preRoll.forEach(encodeCapture);
  const closeMicrophone = microphone.openMicrophone({
    onCapture: encodeCapture,
    onError,
  });

  /** Closes the microphone. Resolves after the last `onFrame`. */
  const stopCapture = () => {
    closeMicrophone();
    return lastEncoding;
  };

  return {stopCapture};
};
