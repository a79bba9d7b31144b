import {SECOND_MS} from '../../utils/time';
import {Priority} from '../packetTypes';

const TEXT_PROMOTION_MS = 300;
const PIPELINE_MS = 30;
const MIN_PIPELINE_BYTES = 200;
const MAX_PIPELINE_BYTES = 32 * 1024;
const MAX_WRITE_MS_DURING_VOICE = 20;

/** Text that has waited goes before voice, which can fill a slow link. */
const getEffectivePriority = ({priority, queuedAtMs}, nowMs) =>
  priority === Priority.TEXT && nowMs - queuedAtMs >= TEXT_PROMOTION_MS
    ? Priority.CONTROL
    : priority;

/**
 * Returns the most urgent of `frames`. Among equals it takes the link that has
 * used the least radio time, so a slow link gets its share and no more.
 */
export const selectNextFrame = (frames, nowMs) =>
  frames.reduce((best, frame) => {
    const order =
      getEffectivePriority(frame, nowMs) - getEffectivePriority(best, nowMs) ||
      frame.link.airtimeMs - best.link.airtimeMs;
    return order < 0 ? frame : best;
  }, frames[0]);

/** Returns the bytes in flight below which Nearby is given another frame. */
export const getPipelineBytes = bytesPerSecond =>
  Math.min(
    MAX_PIPELINE_BYTES,
    Math.max(MIN_PIPELINE_BYTES, (bytesPerSecond * PIPELINE_MS) / SECOND_MS),
  );

/** Returns true for a bulk frame whose write would delay voice at each relay. */
export const wouldInterruptVoice = ({priority, bytes}, bytesPerSecond) =>
  priority === Priority.BULK &&
  (bytes.length / bytesPerSecond) * SECOND_MS > MAX_WRITE_MS_DURING_VOICE;
