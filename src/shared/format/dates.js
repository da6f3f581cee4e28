import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';

import { getParisDate, getParisMinuteOfDay, isLocalDate, toDeviceNoon } from '../time';
import { NO_VALUE } from './numbers';

const DATE_PATTERNS = {
  long: 'd MMMM yyyy',
  medium: 'd MMM yyyy',
  dayMonth: 'd MMMM',
  shortDayMonth: 'd MMM',
  weekday: 'EEEE d MMMM',
  weekdayYear: 'EEEE d MMMM yyyy',
  shortWeekday: 'EEE d MMM',
  shortWeekdayName: 'EEE',
  weekdayInitial: 'EEEEE',
  monthYear: 'MMMM yyyy',
  shortMonthYear: 'MMM yyyy',
  month: 'MMMM',
  shortMonth: 'MMM',
  monthInitial: 'MMMMM',
  numeric: 'dd/MM/yyyy',
};

// An older instant reads better as a date.
const MAX_AGE_DAY_COUNT = 30;
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

function padTwoDigits(value) {
  return String(value).padStart(2, '0');
}

export function formatMinuteOfDay(minuteOfDay) {
  const hour = Math.floor(minuteOfDay / MINUTES_PER_HOUR);
  return `${padTwoDigits(hour)}:${padTwoDigits(minuteOfDay % MINUTES_PER_HOUR)}`;
}

/** Parses a day-first date such as 16/06/2026 or 1.6.2026. Returns null if invalid. */
export function parseTypedDate(text) {
  const match = text.trim().match(/^(\d{1,2})[/.\- ](\d{1,2})[/.\- ](\d{4})$/);
  if (!match) {
    return null;
  }
  const [, day, month, year] = match;
  const localDate = `${year}-${padTwoDigits(month)}-${padTwoDigits(day)}`;
  return isLocalDate(localDate) ? localDate : null;
}

export function createDateFormatters(language, t) {
  const isFrench = language.startsWith('fr');

  function formatDate(localDate, style = 'long') {
    if (localDate == null) {
      return NO_VALUE;
    }
    // French writes the first of a month as an ordinal: "1er juin".
    const pattern =
      isFrench && localDate.endsWith('-01')
        ? DATE_PATTERNS[style].replace('d MMM', 'do MMM')
        : DATE_PATTERNS[style];
    return format(toDeviceNoon(localDate), pattern, { locale: isFrench ? fr : enGB });
  }

  function formatClockTime(instant) {
    return instant == null ? NO_VALUE : formatMinuteOfDay(getParisMinuteOfDay(instant));
  }

  /** Formats the Paris clock time of `instant`, with its date unless that is the date of `now`. */
  function formatInstant(instant, now) {
    if (instant == null) {
      return NO_VALUE;
    }
    return getParisDate(instant) === getParisDate(now)
      ? formatClockTime(instant)
      : `${formatInstantDate(instant, now)}, ${formatClockTime(instant)}`;
  }

  /** "15 Jun", with the year when it differs from that of `now`. */
  function formatInstantDate(instant, now) {
    const localDate = getParisDate(instant);
    const isCurrentYear = localDate.slice(0, 4) === getParisDate(now).slice(0, 4);
    return formatDate(localDate, isCurrentYear ? 'shortDayMonth' : 'medium');
  }

  function formatAge(instant, now) {
    if (instant == null) {
      return NO_VALUE;
    }
    const minuteCount = Math.floor((new Date(now) - new Date(instant)) / 60_000);
    if (minuteCount < 1) {
      return t('justNow');
    }
    if (minuteCount < MINUTES_PER_HOUR) {
      return t('minutesAgo', { minuteCount });
    }
    if (minuteCount < 2 * MINUTES_PER_DAY) {
      return t('hoursAgo', { hourCount: Math.floor(minuteCount / MINUTES_PER_HOUR) });
    }
    const dayCount = Math.floor(minuteCount / MINUTES_PER_DAY);
    return dayCount <= MAX_AGE_DAY_COUNT
      ? t('daysAgo', { dayCount })
      : formatDate(getParisDate(instant), 'medium');
  }

  return { formatDate, formatInstant, formatInstantDate, formatAge };
}
