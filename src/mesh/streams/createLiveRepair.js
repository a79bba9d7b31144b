import {createDeadlineTimer} from '../../utils/createDeadlineTimer';

export const STALL_TIMEOUT_MS = 250;
const CONFIRM_TIMEOUT_MS = 400;
const CONFIRM_INTERVAL_MS = 150;
const MAX_RESUME_INTERVAL_MS = 2000;
const MAX_RESUME_COUNT = 16;
const RESEND_WINDOW_MS = 800;
const MAX_RESEND_PACKET_COUNT = 16;
const IDLE_TIMEOUT_MS = 2000;

/**
 * The timers and the resend buffer of one live stream.
 * @param onStall The flooded stream stopped arriving; repeats with backoff.
 * @param onUnconfirmed The next hop of the routed stream stopped confirming.
 */
export const createLiveRepair = ({clock, mesh, onStall, onUnconfirmed}) => {
  let recentPackets = [];
  let lastPacketAtMs = -Infinity;
  let lastConfirmAtMs = -Infinity;
  let resumeCount = 0;
  let isEnded = false;
  let releaseDiscovery = null;

  const stallTimer = createDeadlineTimer(clock, () => {
    resumeCount += 1;
    if (resumeCount < MAX_RESUME_COUNT) {
      const delayMs = STALL_TIMEOUT_MS * resumeCount;
      stallTimer.setDeadline(
        clock.getMonotonicMs() + Math.min(delayMs, MAX_RESUME_INTERVAL_MS),
      );
    }
    onStall();
  });
  const confirmTimer = createDeadlineTimer(clock, onUnconfirmed);

  const resumeDiscovery = () => {
    releaseDiscovery?.();
    releaseDiscovery = null;
  };

  const releaseResources = () => {
    recentPackets = [];
    resumeDiscovery();
  };
  const idleTimer = createDeadlineTimer(clock, releaseResources);

  const recordArrival = ({isLast, shouldDetectStall}) => {
    lastPacketAtMs = clock.getMonotonicMs();
    resumeCount = 0;
    isEnded ||= isLast;
    releaseDiscovery ??= mesh.holdDiscovery();
    if (isEnded) {
      resumeDiscovery();
    }
    idleTimer.setDeadline(lastPacketAtMs + IDLE_TIMEOUT_MS);
    if (shouldDetectStall && !isEnded) {
      stallTimer.setDeadline(lastPacketAtMs + STALL_TIMEOUT_MS);
    } else {
      stallTimer.clearDeadline();
    }
  };

  const bufferPacket = packet => {
    recentPackets.push({packet, atMs: clock.getMonotonicMs()});
    if (recentPackets.length > MAX_RESEND_PACKET_COUNT) {
      recentPackets.shift();
    }
  };

  const getRecentPackets = firstNumber => {
    const oldestMs = clock.getMonotonicMs() - RESEND_WINDOW_MS;
    return recentPackets
      .filter(({atMs}) => atMs >= oldestMs)
      .map(({packet}) => packet)
      .filter(({stream}) => stream.sequenceNumber >= firstNumber);
  };

  /** Returns true if a confirmation is due, and counts it as sent. */
  const takeConfirmation = () => {
    const nowMs = clock.getMonotonicMs();
    const isDue = isEnded || nowMs - lastConfirmAtMs >= CONFIRM_INTERVAL_MS;
    if (isDue) {
      lastConfirmAtMs = nowMs;
    }
    return isDue;
  };

  const expectConfirmation = () => {
    if (!confirmTimer.isPending()) {
      confirmTimer.setDeadline(clock.getMonotonicMs() + CONFIRM_TIMEOUT_MS);
    }
  };

  const stopTimers = () => {
    [stallTimer, confirmTimer, idleTimer].forEach(timer =>
      timer.clearDeadline(),
    );
    releaseResources();
  };

  return {
    recordArrival,
    bufferPacket,
    getRecentPackets,
    takeConfirmation,
    expectConfirmation,
    cancelConfirmTimer: confirmTimer.clearDeadline,
    isStalled: () =>
      !isEnded && clock.getMonotonicMs() - lastPacketAtMs > STALL_TIMEOUT_MS,
    stopTimers,
  };
};
