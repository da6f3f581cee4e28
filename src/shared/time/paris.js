import { fromZonedTime } from 'date-fns-tz/fromZonedTime';

const TIME_ZONE = 'Europe/Paris';

// date-fns-tz formats through a Date in the device's zone, which is an hour off near the device's
// own DST change. Intl converts directly.
const parisFormat = new Intl.DateTimeFormat('en-US', {
  timeZone: TIME_ZONE,
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  hour12: false,
});

function getParisFields(instant) {
  const [month, day, year, hour, minute] = parisFormat.format(new Date(instant)).match(/\d+/g);
  // With `hour12: false`, some engines write midnight as hour 24.
  return { year, month, day, hour: Number(hour) % 24, minute: Number(minute) };
}

/** Returns the local date in Paris at `instant` (epoch milliseconds, Date or RFC 3339 string). */
export function getParisDate(instant) {
  const { year, month, day } = getParisFields(instant);
  return `${year}-${month}-${day}`;
}

/** Returns the Paris clock time at `instant` in minutes, from 0 to 1439. */
export function getParisMinuteOfDay(instant) {
  const { hour, minute } = getParisFields(instant);
  return hour * 60 + minute;
}

/** Returns the epoch milliseconds at which `localDate` starts in Paris. */
export function getParisMidnight(localDate) {
  return fromZonedTime(`${localDate}T00:00:00`, TIME_ZONE).getTime();
}
