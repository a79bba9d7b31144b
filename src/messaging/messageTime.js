import {MINUTE_MS} from '../utils/time';

const CLOCK_TOLERANCE_MS = 2 * MINUTE_MS;

/**
 * Returns the time to show for a received message, on this phone's clock.
 * `sentAt` is on the sender's clock, and `ageMs` is how long the message has
 * waited on the sender and on carriers. If the two clocks disagree, the result
 * is the receipt time minus that wait.
 */
export const getDisplayTime = ({sentAt, ageMs, receivedAt}) => {
  const estimatedSentAt = receivedAt - ageMs;
  return Math.abs(sentAt - estimatedSentAt) <= CLOCK_TOLERANCE_MS
    ? Math.min(sentAt, receivedAt)
    : estimatedSentAt;
};
