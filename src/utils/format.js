import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {isSameYear} from 'date-fns/isSameYear';

import {DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS} from './time';

const BYTES_PER_KB = 1000;
const BYTES_PER_MB = 1000 * BYTES_PER_KB;
const DAYS_PER_WEEK = 7;

/** Returns the phone's regional form of `language`, such as en-GB, if it has one. */
const getDateLocale = (language, systemTags) =>
  systemTags.find(tag => tag.startsWith(`${language}-`)) ?? language;

/**
 * Returns the formatters of the active language of `i18n`, with the phone's
 * region and hour format. Times are wall-clock milliseconds; `formatAge` and
 * `formatDuration` take durations.
 */
export const createFormatters = (i18n, {clock, system}) => {
  const {t, language} = i18n;
  const dateLocale = getDateLocale(language, system.getLanguageTags());
  const createNumberFormat = options =>
    new Intl.NumberFormat(language, options);
  // A region can have other digits than its language, as ar-EG has.
  const {numberingSystem} = createNumberFormat().resolvedOptions();
  const createDateFormat = options =>
    new Intl.DateTimeFormat(dateLocale, {...options, numberingSystem});
  const timeFormat = createDateFormat({
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: system.uses24HourClock() ? 'h23' : 'h12',
  });
  const weekdayFormat = createDateFormat({weekday: 'long'});
  const dayFormat = createDateFormat({month: 'short', day: 'numeric'});
  const dateFormat = createDateFormat({
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  });
  const numberFormat = createNumberFormat({maximumFractionDigits: 1});
  const secondsFormat = createNumberFormat({minimumIntegerDigits: 2});

  const getDaysAgo = timeMs =>
    differenceInCalendarDays(clock.getWallClockMs(), timeMs);

  const formatNumber = value => numberFormat.format(value);

  const formatTime = timeMs => timeFormat.format(timeMs);

  const formatDate = timeMs => dateFormat.format(timeMs);

  const formatDay = timeMs => {
    const daysAgo = getDaysAgo(timeMs);
    if (daysAgo === 0) {
      return t('format.today');
    }
    if (daysAgo === 1) {
      return t('format.yesterday');
    }
    if (daysAgo > 1 && daysAgo < DAYS_PER_WEEK) {
      return weekdayFormat.format(timeMs);
    }
    return isSameYear(clock.getWallClockMs(), timeMs)
      ? dayFormat.format(timeMs)
      : formatDate(timeMs);
  };

  const formatListTime = timeMs =>
    getDaysAgo(timeMs) === 0 ? formatTime(timeMs) : formatDay(timeMs);

  const formatAge = ageMs => {
    if (ageMs >= DAY_MS) {
      return t('format.daysAgo', {count: Math.floor(ageMs / DAY_MS)});
    }
    if (ageMs >= HOUR_MS) {
      return t('format.hoursAgo', {count: Math.floor(ageMs / HOUR_MS)});
    }
    if (ageMs >= MINUTE_MS) {
      return t('format.minutesAgo', {count: Math.floor(ageMs / MINUTE_MS)});
    }
    return t('format.justNow');
  };

  const formatDuration = durationMs => {
    const minutes = Math.floor(durationMs / MINUTE_MS);
    const seconds = Math.floor((durationMs % MINUTE_MS) / SECOND_MS);
    return `${formatNumber(minutes)}:${secondsFormat.format(seconds)}`;
  };

  const formatBytes = byteCount => {
    const kilobytes = Math.ceil(byteCount / BYTES_PER_KB);
    return kilobytes * BYTES_PER_KB < BYTES_PER_MB
      ? t('format.kilobytes', {value: formatNumber(kilobytes)})
      : t('format.megabytes', {value: formatNumber(byteCount / BYTES_PER_MB)});
  };

  return {
    formatAge,
    formatBytes,
    formatDate,
    formatDay,
    formatDuration,
    formatListTime,
    formatNumber,
    formatTime,
  };
};
