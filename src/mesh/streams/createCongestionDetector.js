const SLOW_WRITE_MS = 200;
const MIN_SLOW_WRITE_COUNT = 3;
const REPORT_INTERVAL_MS = 700;

/** Calls `onCongestion`, at a limited rate, while writes keep waiting. */
export const createCongestionDetector = (clock, onCongestion) => {
  const slowWriteCounts = new Map();
  let lastReportAtMs = -Infinity;

  const reportCongestion = () => {
    const nowMs = clock.getMonotonicMs();
    if (nowMs - lastReportAtMs >= REPORT_INTERVAL_MS) {
      lastReportAtMs = nowMs;
      onCongestion();
    }
  };

  const recordWrite = (linkPeerId, durationMs) => {
    if (durationMs < SLOW_WRITE_MS) {
      slowWriteCounts.delete(linkPeerId);
      return;
    }
    const slowWriteCount = (slowWriteCounts.get(linkPeerId) ?? 0) + 1;
    slowWriteCounts.set(linkPeerId, slowWriteCount);
    if (slowWriteCount >= MIN_SLOW_WRITE_COUNT) {
      reportCongestion();
    }
  };

  return {recordWrite, reportCongestion};
};
