const REPORT_INTERVAL_MS = 500;

/**
 * Carries a direct stream's progress from its recipient back to its source.
 * @param onReport Passes a sequence number upstream, or records it on the source.
 */
export const createDeliveryReports = ({clock, sequenceWindow, onReport}) => {
  let lastReportAtMs = -Infinity;
  let deliveredNumber = 0;

  /** The recipient calls this for each packet. */
  const reportDelivery = () => {
    const nowMs = clock.getMonotonicMs();
    if (nowMs - lastReportAtMs >= REPORT_INTERVAL_MS) {
      lastReportAtMs = nowMs;
      onReport(sequenceWindow.getNextNumber());
    }
  };

  // Only a rising number is passed on, so a report cannot circle.
  const handleReport = number => {
    if (number > deliveredNumber && number <= sequenceWindow.getNextNumber()) {
      deliveredNumber = number;
      onReport(number);
    }
  };

  return {reportDelivery, handleReport};
};
