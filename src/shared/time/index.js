export { useNow, useToday } from './hooks';
export {
  addLocalDays,
  addLocalMonths,
  countLocalDays,
  getWeekdayIndex,
  isLocalDate,
  toDeviceNoon,
} from './localDate';
export { getParisDate, getParisMidnight, getParisMinuteOfDay } from './paris';
