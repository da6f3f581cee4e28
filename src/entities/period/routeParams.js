import { isLocalDate } from '../../shared/time';
import { containsDate, getPeriod, getRangeErrorCode, PERIOD_TYPES } from './period';

/** Reads a period from route params. Absent, invalid or future dates give the current period. */
export function parsePeriodParams(params, today, defaultType = 'day') {
  const { period, from, to } = params ?? {};
  const type = PERIOD_TYPES.includes(period) ? period : defaultType;
  const hasValidStart = isLocalDate(from) && from <= today;

  if (type !== 'custom') {
    return getPeriod(type, hasValidStart ? from : today);
  }
  const isValidRange = hasValidStart && isLocalDate(to) && !getRangeErrorCode({ from, to });
  return isValidRange ? { type, from, to } : getPeriod(defaultType, today);
}

/**
 * Returns the route params of `period`. When `today` is given, the current day, week, month or year
 * has no dates, so that it follows the calendar.
 */
export function toPeriodParams(period, today) {
  const isCurrent = period.type !== 'custom' && today !== undefined && containsDate(period, today);
  return {
    period: period.type,
    from: isCurrent ? undefined : period.from,
    to: isCurrent ? undefined : period.to,
  };
}
