// Downloading again cannot change these.
const FINAL_ERROR_CODES = ['CANCELLED_BY_SENDER', 'IMAGE_UNREADABLE'];

export const isDelivered = ({status, receivedCount}) =>
  receivedCount > 0 || status === 'delivered' || status === 'read';

const getErrorCode = (message, transfer) => {
  // An incoming file that nothing is fetching waits for a tap.
  const isUntracked = !message.isOwn && !transfer;
  return message.mediaError ?? (isUntracked ? 'DOWNLOAD_PAUSED' : null);
};

/**
 * Returns what a bubble shows for the file of `message`.
 * @param transfer Its `{progress, isActive}`, if it is on its way.
 */
export const getTransferStatus = (message, transfer) => {
  const isComplete = message.isOwn
    ? isDelivered(message)
    : Boolean(message.mediaPath);
  const errorCode = isComplete ? null : getErrorCode(message, transfer);
  const isPending = !isComplete && !errorCode && message.status !== 'failed';
  return {
    isComplete,
    isPending,
    isActive: isPending && Boolean(transfer?.isActive),
    progress: isComplete ? 1 : transfer?.progress ?? 0,
    errorCode,
    canRetry: message.isOwn
      ? message.status === 'failed'
      : errorCode !== null && !FINAL_ERROR_CODES.includes(errorCode),
  };
};
