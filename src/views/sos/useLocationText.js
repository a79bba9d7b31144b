import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {roundDistance} from '../../sos/geometry';
import {getAgeMs} from '../../sos/sosPayloads';
import {SECOND_MS} from '../../utils/time';
import {useFormat} from '../hooks/useFormat';
import {useNow} from '../hooks/useNow';

const NO_BREAK_SPACE = '\u00a0';
const AGE_REFRESH_MS = 15 * SECOND_MS;

/** Returns the details that are present, as one line. */
export const joinDetails = (...details) => details.filter(Boolean).join(' · ');

/** Returns the time, and formatters for a distance, an accuracy and an age. */
export const useLocationText = () => {
  const {t, i18n} = useTranslation();
  const {formatAge, formatNumber} = useFormat();
  const nowMs = useNow(AGE_REFRESH_MS);
  const decimalFormat = useMemo(
    () => new Intl.NumberFormat(i18n.language, {minimumFractionDigits: 1}),
    [i18n.language],
  );

  const formatDistance = distanceM => {
    const {unit, value} = roundDistance(distanceM);
    return unit === 'meters'
      ? t('location.meters', {value: formatNumber(value)})
      : t('location.kilometers', {value: decimalFormat.format(value)});
  };

  return {
    nowMs,
    formatDistance,
    formatAccuracy: ({accuracyM}) =>
      t('location.accuracy', {distance: formatDistance(accuracyM)}).replaceAll(
        ' ',
        NO_BREAK_SPACE,
      ),
    formatTimeSince: timeMs => formatAge(getAgeMs(timeMs, nowMs)),
  };
};
