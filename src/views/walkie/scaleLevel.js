import {MAX_LEVEL} from '../../voice/audioFormat';

const CONTRAST_EXPONENT = 3;
const FULL_HEIGHT_LEVEL = 0.8 * MAX_LEVEL;

/** Maps a level in decibel steps to a bar height (0-1) that shows syllables. */
export const scaleLevel = level =>
  Math.min(1, (level / FULL_HEIGHT_LEVEL) ** CONTRAST_EXPONENT);
