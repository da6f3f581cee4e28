import {
  addDays,
  formatParisTime,
  getParisMidnight,
  listIntervalStarts,
} from '../support/parisTime.js';
import { loadFixture } from './fixtures.js';

const EMPTY_TOTALS = {
  energy: null,
  selfConsumptionRate: null,
  selfSufficiencyRate: null,
  readingCount: 0,
  missingIntervalCount: 0,
  pendingIntervalCount: 0,
};

const FIXTURE_NAMES_BY_LEVEL = {
  interval: ['historyIntervals'],
  hour: ['historyDay'],
  day: ['historyMonth', 'historyWeek'],
  month: ['historyYear'],
};

function listBucketStarts({ from, to, level }) {
  const dates = [];
  for (let date = from; date <= to; date = addDays(date, 1)) dates.push(date);
  switch (level) {
    case 'interval':
      return dates.flatMap(listIntervalStarts);
    case 'hour':
      return dates.flatMap(listIntervalStarts).filter((_, index) => index % 4 === 0);
    case 'day':
      return dates.map(getParisMidnight);
    default:
      return dates.filter((date) => date === from || date.endsWith('-01')).map(getParisMidnight);
  }
}

/**
 * Dates the longest fixture that fits the requested period and pads it with empty buckets. The
 * fixture's totals therefore stay true and no energy is calculated here.
 */
export function getHistory(query) {
  const starts = listBucketStarts(query);
  const fixture = FIXTURE_NAMES_BY_LEVEL[query.level]
    .map(loadFixture)
    .find(({ buckets }) => buckets.length <= starts.length);
  return {
    totals: fixture?.totals ?? EMPTY_TOTALS,
    buckets: starts.map((start, index) => ({
      ...(fixture?.buckets[index] ?? EMPTY_TOTALS),
      start: formatParisTime(start),
    })),
    hasStorage: true,
    comparison: fixture?.comparison ?? null,
  };
}
