import { addLocalDays, addLocalMonths, countLocalDays, getWeekdayIndex } from '../../shared/time';

/**
 * @typedef {object} Period
 * @property {'day' | 'week' | 'month' | 'year' | 'custom'} type
 * @property {string} from First local date, inclusive.
 * @property {string} to Last local date, inclusive.
 */

const CALENDAR_PERIOD_TYPES = ['day', 'week', 'month', 'year'];

export const PERIOD_TYPES = [...CALENDAR_PERIOD_TYPES, 'custom'];

/** The server accepts no reading before this date. */
export const MIN_DATE = '2015-01-01';

const MAX_RANGE_MONTH_COUNT = 36;
const MAX_DAY_LEVEL_DAY_COUNT = 62;

/** Returns the day, week, month or year that contains `localDate`. */
export function getPeriod(type, localDate) {
  switch (type) {
    case 'day':
      return { type, from: localDate, to: localDate };
    case 'week': {
      const from = addLocalDays(localDate, -getWeekdayIndex(localDate));
      return { type, from, to: addLocalDays(from, 6) };
    }
    case 'month': {
      const from = `${localDate.slice(0, 7)}-01`;
      return { type, from, to: addLocalDays(addLocalMonths(from, 1), -1) };
    }
    case 'year': {
      const year = localDate.slice(0, 4);
      return { type, from: `${year}-01-01`, to: `${year}-12-31` };
    }
    default:
      throw new RangeError(`type must be day, week, month or year, received ${type}`);
  }
}

/** Returns the day, week, month or year that `from`..`to` covers exactly, else a custom period. */
export function getRangePeriod({ from, to }) {
  const calendarPeriod = CALENDAR_PERIOD_TYPES.map((type) => getPeriod(type, from)).find(
    (period) => period.from === from && period.to === to,
  );
  return calendarPeriod ?? { type: 'custom', from, to };
}

/** Returns the date from `minDate` to `maxDate` that is nearest to `localDate`. */
export function clampDate(localDate, minDate, maxDate) {
  if (localDate < minDate) {
    return minDate;
  }
  return localDate > maxDate ? maxDate : localDate;
}

export function containsDate(period, localDate) {
  return period.from <= localDate && localDate <= period.to;
}

/**
 * Returns the period of another `type`: around today if `period` contains it, else at the start of
 * `period` but not before `minDate`.
 */
export function changePeriodType(period, type, today, minDate = MIN_DATE) {
  const start = containsDate(period, minDate) ? minDate : period.from;
  return getPeriod(type, containsDate(period, today) ? today : start);
}

function getMaxRangeEnd(from) {
  return addLocalDays(addLocalMonths(from, MAX_RANGE_MONTH_COUNT), -1);
}

/** Returns why `from`..`to` is not a valid custom range, or null if it is. */
export function getRangeErrorCode({ from, to }) {
  if (to < from) {
    return 'reversed';
  }
  return to > getMaxRangeEnd(from) ? 'tooLong' : null;
}

/** Returns the previous (`direction` -1) or next (1) period. A custom one moves by its length. */
export function shiftPeriod(period, direction) {
  if (period.type !== 'custom') {
    return getPeriod(period.type, addLocalDays(direction < 0 ? period.from : period.to, direction));
  }
  const dayOffset = direction * countLocalDays(period.from, period.to);
  const from = addLocalDays(period.from, dayOffset);
  const to = addLocalDays(period.to, dayOffset);
  // Three years with a leap day are one day longer than three years without.
  return { type: 'custom', from, to: clampDate(to, from, getMaxRangeEnd(from)) };
}

export function hasPreviousPeriod(period, minDate) {
  return period.from > minDate;
}

export function hasNextPeriod(period, today) {
  return period.to < today;
}

/** Returns the bucket size in which `period` is charted. */
export function getPeriodLevel(period, isWide = false) {
  if (period.type === 'day' && isWide) {
    return 'interval';
  }
  const dayCount = countLocalDays(period.from, period.to);
  if (dayCount === 1) {
    return 'hour';
  }
  return dayCount <= MAX_DAY_LEVEL_DAY_COUNT ? 'day' : 'month';
}

/** A day or month bucket opens the period of the same name; an hour or a quarter-hour does not. */
export function canDrillDown(level) {
  return level === 'day' || level === 'month';
}
