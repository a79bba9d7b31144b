import {createRateLimiter} from '../createRateLimiter';
import {selectScanSchedule} from './discoverySchedule';

// Talk that never ends must not keep two groups from finding each other.
export const MAX_HOLD_MS = 90000;
const PAUSE_JITTER = 0.1;
const EXTRA_SCAN_RATE_LIMIT = {burstCount: 3, countPerSecond: 1 / 60};

/** Turns Nearby discovery on and off by the schedule, and off during a hold. */
export const createDiscovery = ({
  services: {clock, nearby, random},
  logger,
  isPowerSaving,
  hasLinks,
  isHeld,
  startAdvertising,
  startDiscovery,
}) => {
  const takeScanToken = createRateLimiter(clock, EXTRA_SCAN_RATE_LIMIT);
  let isRunning = false;
  let isScanning = false;
  let isScanRequested = false;
  let stableSinceMs = 0;
  let scanStartedAtMs = 0;
  let scanCompletedAtMs = 0;
  let pauseScale = 1;
  let cancelTimer = null;

  const logFailure = error => logger.logError('mesh.discovery', error);

  const startScan = () => {
    isScanning = true;
    isScanRequested = false;
    scanStartedAtMs = clock.getMonotonicMs();
    return startDiscovery();
  };

  const stopScan = () => {
    isScanning = false;
    return nearby.stopDiscovery().catch(logFailure);
  };

  // A restart of Play services ends advertising without a callback.
  const renewAdvertising = () =>
    startAdvertising().catch(error => {
      if (error.code !== 'STATUS_ALREADY_ADVERTISING') {
        logFailure(error);
      }
    });

  const updateScan = () => {
    if (!isRunning) {
      return;
    }
    const nowMs = clock.getMonotonicMs();
    const {scanMs, pauseMs} = selectScanSchedule({
      hasLinks: hasLinks(),
      stableMs: nowMs - stableSinceMs,
      isPowerSaving,
    });
    if (isScanning && nowMs >= scanStartedAtMs + scanMs) {
      stopScan();
      scanCompletedAtMs = nowMs;
      // Phones that started together drift apart, so one is usually scanning.
      pauseScale = 1 + PAUSE_JITTER * (2 * random.getFloat() - 1);
    }
    const isPausedByHold = isHeld() && hasLinks();
    const scheduledPauseMs = isScanRequested ? 0 : pauseMs * pauseScale;
    const nextScanAtMs =
      scanCompletedAtMs + (isPausedByHold ? MAX_HOLD_MS : scheduledPauseMs);
    if (isScanning && isPausedByHold && nowMs < nextScanAtMs) {
      stopScan();
    } else if (!isScanning && nowMs >= nextScanAtMs) {
      startScan().catch(logFailure);
      renewAdvertising();
    }
    cancelTimer?.();
    const dueAtMs = isScanning ? scanStartedAtMs + scanMs : nextScanAtMs;
    cancelTimer = clock.startTimer(Math.ceil(dueAtMs - nowMs), updateScan);
  };

  /** Scans without a pause for a while. */
  const scanEagerly = () => {
    stableSinceMs = clock.getMonotonicMs();
    updateScan();
  };

  /** Brings the next scan forward, at a limited rate. */
  const requestScan = () => {
    if (!isScanning && !isScanRequested && takeScanToken('scan')) {
      isScanRequested = true;
      updateScan();
    }
  };

  /** Rejects if Nearby refuses the first scan. */
  const startScanning = async () => {
    scanCompletedAtMs = clock.getMonotonicMs();
    await startScan();
    isRunning = true;
    scanEagerly();
  };

  const stopScanning = () => {
    isRunning = false;
    cancelTimer?.();
    return stopScan();
  };

  return {startScanning, stopScanning, updateScan, scanEagerly, requestScan};
};
