// Independent of src/shared/time on purpose: the browser tests check the app's dates against these.
import { fromZonedTime } from 'date-fns-tz';

const TIME_ZONE = 'Europe/Paris';
const DAY_MS = 86_400_000;
export const INTERVAL_MS = 900_000;

const dateTimeFormat = new Intl.DateTimeFormat('sv-SE', {
  timeZone: TIME_ZONE,
  dateStyle: 'short',
  timeStyle: 'medium',
});

/** Formats epoch milliseconds as RFC 3339 with the Paris offset. */
export function formatParisTime(instant) {
  const localTime = dateTimeFormat.format(instant).replace(' ', 'T');
  const offsetHours = Math.round((Date.parse(`${localTime}Z`) - instant) / 3_600_000);
  return `${localTime}+0${offsetHours}:00`;
}

export function getParisDate(instant) {
  return formatParisTime(instant).slice(0, 10);
}

export function getParisMidnight(date) {
  return fromZonedTime(`${date}T00:00:00`, TIME_ZONE).getTime();
}

export function getDayNumber(date) {
  return Date.parse(date) / DAY_MS;
}

export function addDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Lists the 92, 96 or 100 interval starts of a Paris date, in epoch milliseconds. */
export function listIntervalStarts(date) {
  const start = getParisMidnight(date);
  const length = (getParisMidnight(addDays(date, 1)) - start) / INTERVAL_MS;
  return Array.from({ length }, (_, index) => start + index * INTERVAL_MS);
}
