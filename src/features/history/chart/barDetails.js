import { formatMinuteOfDay } from '../../../shared/format';
import { capitalizeLabel } from '../periodLabels';
import { getBucketClockTime, getBucketDate } from './axes';
import { getListedSeries } from './legend';

const MINUTES_PER_BUCKET = { interval: 15, hour: 60 };
const SUMMER_OFFSET = '+02:00';

function getBucketTitle(bucket, { buckets, level }, t, { formatDate }) {
  if (level === 'month' || level === 'day') {
    const style = level === 'month' ? 'monthYear' : 'shortWeekday';
    return capitalizeLabel(formatDate(getBucketDate(bucket), style));
  }

  const clockTime = getBucketClockTime(bucket);
  const [hour, minute] = clockTime.split(':').map(Number);
  const title = `${clockTime}–${formatMinuteOfDay(hour * 60 + minute + MINUTES_PER_BUCKET[level])}`;
  const isRepeated =
    hour === 2 && buckets.filter((other) => getBucketClockTime(other) === clockTime).length > 1;
  if (!isRepeated) {
    return title;
  }
  return `${title} (${t(bucket.start.endsWith(SUMMER_OFFSET) ? 'bar.summerTime' : 'bar.winterTime')})`;
}

/**
 * Returns the text of each bar, for its tooltip and its spoken label. A bar in the future, or before
 * the home or the tenancy began, has none.
 */
export function getBarDetails(bars, history, unit, t, format) {
  // Translating once per chart instead of once per bar keeps a period change fast.
  const texts = t('bar', { returnObjects: true });
  const seriesNames = t('series', { returnObjects: true });
  const unitLabel = unit === 'kW' ? texts.averageKW : unit;

  function getNote({ missingIntervalCount: count }) {
    return count > 0 ? t('missingCount', { count, value: format.formatNumber(count) }) : null;
  }

  return bars.map(({ bucket, total, segments, isGap }) => {
    if (total === null && !isGap) {
      return null;
    }
    const title = getBucketTitle(bucket, history, t, format);
    const totalText = isGap ? texts.noData : `${format.formatKiloValue(total)} ${unitLabel}`;
    const rows = getListedSeries(segments, bucket).map(({ key, value, allocationState }) => ({
      key,
      name: seriesNames[key],
      text: allocationState === 'pending' ? texts.pending : format.formatKiloValue(value),
    }));
    const note = isGap ? null : getNote(bucket);
    const spokenParts = [
      title,
      totalText,
      ...rows.map(({ name, text }) => `${name} ${text}`),
      note,
    ];

    return { title, totalText, rows, note, spokenLabel: spokenParts.filter(Boolean).join(', ') };
  });
}
