import {MINUTE_MS} from '../../utils/time';

/** Each scan restarts discovery, because Nearby reports an endpoint only once. */
const ScanSchedule = {
  EAGER: {scanMs: 10000, pauseMs: 0},
  ALONE: {scanMs: 5000, pauseMs: 12000},
  CONNECTED: {scanMs: 5000, pauseMs: 22000},
  POWER_SAVING: {scanMs: 5000, pauseMs: 50000},
};

const EAGER_CONNECTED_MS = 20000;
const EAGER_ALONE_MS = 2 * MINUTE_MS;

/** `stableMs` is the time since going online, or since the last link closed. */
export const selectScanSchedule = ({hasLinks, stableMs, isPowerSaving}) => {
  if (stableMs < (hasLinks ? EAGER_CONNECTED_MS : EAGER_ALONE_MS)) {
    return ScanSchedule.EAGER;
  }
  if (!hasLinks) {
    return ScanSchedule.ALONE;
  }
  return isPowerSaving ? ScanSchedule.POWER_SAVING : ScanSchedule.CONNECTED;
};
