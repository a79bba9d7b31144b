export const ROGER_BEEP_NAMES = [
  'roger_classic',
  'roger_double',
  'roger_chirp',
  'roger_chime',
];

const START_PATTERN_MS = [0, 40];
const DENIED_PATTERN_MS = [0, 70, 70, 70, 70, 70];

/** The sounds and vibrations around a transmission. */
export const createCues = (
  {services: {sounds, vibrator}, logger},
  areCuesMuted,
) => {
  const playSound = name => {
    if (!areCuesMuted()) {
      sounds.playSound(name).catch(logger.logErrorIn('voice'));
    }
  };

  const playPattern = patternMs =>
    vibrator.vibrate(patternMs, {isAlarm: false});

  return {
    /** A press that starts at once gets no sound, which would mask a word. */
    signalStart: ({hasWaited}) => {
      playPattern(START_PATTERN_MS);
      if (hasWaited) {
        playSound('talk_start');
      }
    },
    /** While someone is speaking, a sound would mask their words. */
    signalWarning: () => playPattern(DENIED_PATTERN_MS),
    signalDenied: () => {
      playPattern(DENIED_PATTERN_MS);
      playSound('talk_denied');
    },
    playRogerBeep: beep => playSound(ROGER_BEEP_NAMES[beep]),
  };
};
