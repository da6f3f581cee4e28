import {
  getAveragePowerW,
  getConsumptionSeries,
  getProductionSeries,
  INTERVAL_MS,
} from '../../../entities/energy';
import { getParisMidnight } from '../../../shared/time';

/** What distinguishes the two charts. */
export const CHARTS = {
  consumption: {
    getSeries: getConsumptionSeries,
    totalField: 'consumptionWh',
    rateName: 'selfSufficiency',
  },
  production: {
    getSeries: getProductionSeries,
    totalField: 'productionWh',
    rateName: 'selfConsumption',
  },
};

/** Counts the quarter-hours over which the bucket at `index` is averaged. */
function countAveragedIntervals(history, index) {
  const { buckets, elapsedUntil, from, scope } = history;
  if (scope === 'home') {
    return buckets[index].readingCount;
  }
  // For several homes, readingCount is a sum over homes and not a duration.
  const start = index === 0 ? getParisMidnight(from) : Date.parse(buckets[index].start);
  const nextStart = index + 1 < buckets.length ? Date.parse(buckets[index + 1].start) : Infinity;
  return Math.max(1, (Math.min(nextStart, elapsedUntil) - start) / INTERVAL_MS);
}

/**
 * Returns one bar per bucket. Values are in Wh, or in W when `unit` is 'kW'.
 * A bucket without a reading has `total: null`, and is a gap when readings were due.
 */
export function getBars(history, chartName, unit) {
  const { getSeries, totalField } = CHARTS[chartName];

  return history.buckets.map((bucket, index) => {
    if (!bucket.energy) {
      return { bucket, total: null, segments: [], isGap: bucket.missingIntervalCount > 0 };
    }
    const convertEnergy = (wh) =>
      unit === 'kW' ? getAveragePowerW(wh, countAveragedIntervals(history, index)) : wh;

    return {
      bucket,
      total: convertEnergy(bucket.energy[totalField]),
      segments: getSeries(bucket.energy, history.hasStorage).map(({ key, wh }) => ({
        key,
        value: convertEnergy(wh),
      })),
      isGap: false,
    };
  });
}
