import {useTranslation} from 'react-i18next';

import {useErrorText} from '../hooks/useErrorText';
import {useFormat} from '../hooks/useFormat';

/** Returns one line on `transfer`: its error, its progress or the file's size. */
export const useTransferText = ({sizeBytes}, transfer) => {
  const {t} = useTranslation();
  const {formatBytes} = useFormat();
  const getErrorText = useErrorText();
  const total = formatBytes(sizeBytes);
  if (!transfer.isPending) {
    return getErrorText(transfer.errorCode) ?? total;
  }
  return transfer.isActive
    ? t('media.progress', {
        done: formatBytes(sizeBytes * transfer.progress),
        total,
      })
    : t('media.waiting');
};

/** Returns the `{icon, label, onPress}` that `transfer` offers, or null. */
export const getTransferAction = (t, transfer) => {
  if (transfer.isPending) {
    return {
      icon: 'close',
      label: t('common.cancel'),
      onPress: transfer.cancelTransfer,
    };
  }
  if (!transfer.canRetry) {
    return null;
  }
  return transfer.errorCode === 'DOWNLOAD_PAUSED'
    ? {
        icon: 'download',
        label: t('media.download'),
        onPress: transfer.retryTransfer,
      }
    : {
        icon: 'refresh',
        label: t('common.retry'),
        onPress: transfer.retryTransfer,
      };
};
