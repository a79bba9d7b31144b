import {useTranslation} from 'react-i18next';

import {SECOND_MS} from '../../utils/time';
import {useFormat} from '../hooks/useFormat';

const COUNTDOWN_MS = 10 * SECOND_MS;

/** Returns `{text, isEnding}`: the elapsed time, or the last seconds left. */
export const useCountdown = (elapsedMs, limitMs) => {
  const {t} = useTranslation();
  const {formatDuration} = useFormat();
  const remainingMs = Math.max(0, limitMs - elapsedMs);
  const isEnding = remainingMs <= COUNTDOWN_MS;
  const text = isEnding
    ? t('walkie.status.secondsLeft', {
        count: Math.ceil(remainingMs / SECOND_MS),
      })
    : t('walkie.status.elapsed', {
        elapsed: formatDuration(elapsedMs),
        limit: formatDuration(limitMs),
      });
  return {text, isEnding};
};
