import {SECOND_MS} from '../utils/time';

export const MAX_TALK_MS = 60 * SECOND_MS;
export const RELEASE_TAIL_MS = 200;
export const FLOOR_TIMEOUT_MS = 2 * SECOND_MS;
export const MIN_CLIP_MS = 300;
export const FREE_MESSAGE_MS = 30 * SECOND_MS;
export const PREMIUM_MESSAGE_MS = 120 * SECOND_MS;
export const WAVEFORM_BAR_COUNT = 40;
export const MAX_HISTORY_COUNT = 100;
export const MAX_RECORDING_COUNT = 200;
