import { getRangePeriod, shiftPeriod } from '../../entities/period';

function getYear(localDate) {
  return localDate.slice(0, 4);
}

/** French writes months and weekdays in lower case, except at the start of a label. */
export function capitalizeLabel(label) {
  return label.charAt(0).toUpperCase() + label.slice(1);
}

/** Returns the title of `period`. A day or a range names its year unless that is the current one. */
export function getPeriodLabel({ type, from, to }, today, { formatDate }) {
  const isCurrentYear = getYear(from) === getYear(today) && getYear(to) === getYear(today);

  if (type === 'year') {
    return getYear(from);
  }
  if (type === 'month') {
    return capitalizeLabel(formatDate(from, 'monthYear'));
  }
  if (from === to) {
    return capitalizeLabel(formatDate(from, isCurrentYear ? 'weekday' : 'weekdayYear'));
  }
  const fromLabel = formatDate(from, getYear(from) === getYear(to) ? 'shortDayMonth' : 'medium');
  const toLabel = formatDate(to, isCurrentYear ? 'shortDayMonth' : 'medium');
  // No-break spaces make a long range wrap between its dates.
  return [fromLabel, toLabel].map((label) => label.replaceAll(' ', '\u00a0')).join(' – ');
}

/** Names the period with which the server compares `range`: "on April", "on the day before". */
export function getComparisonLabel(range, t, { formatDate }) {
  const period = getRangePeriod(range);
  const previousStart = shiftPeriod(period, -1).from;

  return t(`comparison.${period.type}`, {
    month: formatDate(previousStart, 'month'),
    year: getYear(previousStart),
  });
}
