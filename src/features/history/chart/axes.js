import { getRangePeriod } from '../../../entities/period';

// Each of these has a round half, which is the middle tick.
const AXIS_MAXIMUM_STEPS = [1, 1.2, 1.6, 2, 2.4, 3, 4, 5, 6, 8, 10];
const MIN_AXIS_MAXIMUM = 10;
const EMPTY_AXIS_MAXIMUM = 1000;
const CLOCK_TICKS = ['00:00', '06:00', '12:00', '18:00'];
const MIN_WIDTH_FOR_MONTH_NAMES = 440;
const DATE_LABEL_WIDTH_BY_LEVEL = { day: 48, month: 54 };
const DATE_LABEL_GAP = 14;
// From 10,000 kWh, value labels count in thousands so that the plot keeps its width.
const MIN_ABBREVIATED_AXIS_MAXIMUM = 10_000_000;

/** Returns the smallest round value that is not below any bar's total. */
export function getAxisMaximum(bars) {
  const largestTotal = Math.max(0, ...bars.map(({ total }) => total ?? 0));
  if (largestTotal === 0) {
    return EMPTY_AXIS_MAXIMUM;
  }
  const value = Math.max(largestTotal, MIN_AXIS_MAXIMUM);
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return AXIS_MAXIMUM_STEPS.map((step) => Math.round(step * magnitude)).find(
    (maximum) => maximum >= value,
  );
}

/** Returns the three ticks of the value axis as `{ value, label }`, labelled in kWh or kW. */
export function getValueTicks(axisMaximum, { formatNumber }) {
  function formatLabel(value) {
    return value > 0 && axisMaximum >= MIN_ABBREVIATED_AXIS_MAXIMUM
      ? `${formatNumber(value / 1_000_000)}k`
      : formatNumber(value / 1000, 3);
  }

  return [0, axisMaximum / 2, axisMaximum].map((value) => ({ value, label: formatLabel(value) }));
}

// `start` carries the Paris offset, so its text is already the local date and clock time.
export function getBucketDate({ start }) {
  return start.slice(0, 10);
}

export function getBucketClockTime({ start }) {
  return start.slice(11, 16);
}

/** Returns evenly spaced bucket indexes, centered so that no label overlaps or leaves the plot. */
function getSpacedIndexes(bucketCount, plotWidth, labelWidth) {
  const columnWidth = plotWidth / bucketCount;
  const step = Math.ceil((labelWidth + DATE_LABEL_GAP) / columnWidth);
  const edgeBucketCount = Math.ceil((labelWidth - columnWidth) / 2 / columnWidth);
  const stepCount = Math.floor((bucketCount - 1 - 2 * edgeBucketCount) / step);
  const firstIndex = Math.floor((bucketCount - 1 - stepCount * step) / 2);
  return Array.from({ length: stepCount + 1 }, (_, tickIndex) => firstIndex + tickIndex * step);
}

/** Returns the labelled buckets of the time axis as `{ index, label }`. */
export function getTimeTicks(history, plotWidth, { formatDate }) {
  const { buckets, level } = history;
  const indexes = buckets.map((_, index) => index);
  const createDateTicks = (tickIndexes, style) =>
    tickIndexes.map((index) => ({
      index,
      label: formatDate(getBucketDate(buckets[index]), style),
    }));

  if (level === 'hour' || level === 'interval') {
    return indexes
      .map((index) => ({ index, label: getBucketClockTime(buckets[index]) }))
      .filter(({ label }) => CLOCK_TICKS.includes(label));
  }

  switch (getRangePeriod(history).type) {
    case 'week':
      return createDateTicks(indexes, 'shortWeekdayName');
    case 'month':
      return indexes
        .filter((index) => index % 7 === 0)
        .map((index) => ({ index, label: String(index + 1) }));
    case 'year':
      return createDateTicks(
        indexes,
        plotWidth >= MIN_WIDTH_FOR_MONTH_NAMES ? 'shortMonth' : 'monthInitial',
      );
    default:
      return createDateTicks(
        getSpacedIndexes(buckets.length, plotWidth, DATE_LABEL_WIDTH_BY_LEVEL[level]),
        level === 'day' ? 'shortDayMonth' : 'shortMonthYear',
      );
  }
}
