import {MINUTE_MS} from '../utils/time';

/** From the best sound to the fewest bytes. */
const AUDIO_MODES = [
  {bitsPerSecond: 16000, framesPerPacket: 3},
  {bitsPerSecond: 12000, framesPerPacket: 5},
  {bitsPerSecond: 8000, framesPerPacket: 6},
  {bitsPerSecond: 6000, framesPerPacket: 8},
];

const RECOVERY_MS = MINUTE_MS;

/** Lowers the mode on congestion, and raises it for each minute without. */
export const createBitrateControl = clock => {
  let congestedIndex = 0;
  let congestedAtMs = 0;

  const getModeIndex = () => {
    const elapsedMs = clock.getMonotonicMs() - congestedAtMs;
    return Math.max(0, congestedIndex - Math.floor(elapsedMs / RECOVERY_MS));
  };

  return {
    getMode: () => AUDIO_MODES[getModeIndex()],
    reportCongestion: () => {
      congestedIndex = Math.min(getModeIndex() + 1, AUDIO_MODES.length - 1);
      congestedAtMs = clock.getMonotonicMs();
    },
  };
};
