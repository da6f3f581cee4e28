import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';

// A local date is a 'YYYY-MM-DD' string. It has no time zone, and compares correctly with < and >.

/** Returns noon of `localDate` in the device's zone, an hour that no DST change skips. */
export function toDeviceNoon(localDate) {
  const [year, month, day] = localDate.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

function toLocalDate(deviceDate) {
  return lightFormat(deviceDate, 'yyyy-MM-dd');
}

export function isLocalDate(text) {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && toLocalDate(toDeviceNoon(text)) === text;
}

export function addLocalDays(localDate, dayCount) {
  return toLocalDate(addDays(toDeviceNoon(localDate), dayCount));
}

export function addLocalMonths(localDate, monthCount) {
  return toLocalDate(addMonths(toDeviceNoon(localDate), monthCount));
}

/** Counts the days from `from` to `to`, both inclusive. */
export function countLocalDays(from, to) {
  return differenceInCalendarDays(toDeviceNoon(to), toDeviceNoon(from)) + 1;
}

/** Returns 0 for Monday to 6 for Sunday. */
export function getWeekdayIndex(localDate) {
  return (toDeviceNoon(localDate).getDay() + 6) % 7;
}
