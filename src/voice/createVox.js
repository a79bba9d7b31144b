import {convertDecibelsToLevel, FRAME_MS} from './audioFormat';

/** A higher sensitivity starts on a quieter voice. */
const THRESHOLD_LEVELS = {
  low: convertDecibelsToLevel(-24),
  medium: convertDecibelsToLevel(-32),
  high: convertDecibelsToLevel(-40),
};

const PRE_ROLL_MS = 300;
const HANGOVER_MS = 1200;
const ATTACK_MS = 60;
// Covers the roger beep and the room's echo.
const PLAYBACK_HOLDOFF_MS = 700;

/**
 * Voice-activated sending. It treats the microphone as silent while the phone
 * itself makes sound.
 * @param onSpeechStart Called with the captures that lead up to the speech.
 */
export const createVox = (
  {microphone},
  {isPlaybackActive, onSpeechStart, onSpeechEnd, onError},
) => {
  let session = null;

  const isSpeech = ({level}) => {
    session.holdoffMs = isPlaybackActive()
      ? PLAYBACK_HOLDOFF_MS
      : Math.max(0, session.holdoffMs - FRAME_MS);
    return session.holdoffMs === 0 && level >= session.thresholdLevel;
  };

  const bufferCapture = capture => {
    session.preRoll =
      session.holdoffMs > 0
        ? []
        : [...session.preRoll, capture].slice(-PRE_ROLL_MS / FRAME_MS);
  };

  const handleCapture = capture => {
    const isLoud = isSpeech(capture);
    session.speechMs = isLoud ? session.speechMs + FRAME_MS : 0;
    session.silenceMs = isLoud ? 0 : session.silenceMs + FRAME_MS;
    bufferCapture(capture);
    if (!session.isTriggered && session.speechMs >= ATTACK_MS) {
      session.isTriggered = true;
      onSpeechStart(session.preRoll);
    } else if (session.isTriggered && session.silenceMs >= HANGOVER_MS) {
      session.isTriggered = false;
      onSpeechEnd();
    }
  };

  const stopListening = () => {
    const stopped = session;
    session = null;
    stopped?.closeMicrophone();
    if (stopped?.isTriggered) {
      onSpeechEnd();
    }
  };

  const startListening = () => ({
    preRoll: [],
    speechMs: 0,
    silenceMs: 0,
    holdoffMs: 0,
    isTriggered: false,
    closeMicrophone: microphone.openMicrophone({
      onCapture: capture => session && handleCapture(capture),
      onError: errorCode => {
        onError(errorCode);
        stopListening();
      },
    }),
  });

  /** `sensitivity` is `low`, `medium` or `high`; null closes the microphone. */
  const setSensitivity = sensitivity => {
    if (sensitivity === null) {
      stopListening();
    } else {
      session ??= startListening();
      session.thresholdLevel = THRESHOLD_LEVELS[sensitivity];
    }
  };

  /** Ignores the sound that the phone is about to make. */
  const startHoldoff = () => {
    if (session) {
      session.holdoffMs = PLAYBACK_HOLDOFF_MS;
    }
  };

  return {setSensitivity, startHoldoff, isListening: () => session !== null};
};
