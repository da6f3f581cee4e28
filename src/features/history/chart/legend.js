import { getAllocationState, getPercentages, getRateTerms } from '../../../entities/energy';

const ALLOCATED_SERIES_KEYS = ['schemeShare', 'shared', 'surplus'];

/**
 * Returns the series worth listing for a bucket or the totals, each with its `allocationState`.
 * While the allocation is pending, the surplus is unknown and the pending export replaces it.
 */
export function getListedSeries(series, bucket) {
  const allocationState = getAllocationState(bucket);

  return series
    .filter(({ key }) => key !== 'surplus' || allocationState !== 'pending')
    .filter(({ key }) => key !== 'pendingExport' || bucket.energy.pendingExportWh > 0)
    .map((entry) => ({
      ...entry,
      allocationState: ALLOCATED_SERIES_KEYS.includes(entry.key) ? allocationState : 'complete',
    }));
}

function getRatePercentage(rateName, energy) {
  const { partWh, totalWh } = getRateTerms(rateName, energy);
  return Math.round((partWh / totalWh) * 100);
}

/** Returns the percentage of a series that restates a rate, so that the two never differ by a point. */
function getFixedPercentage(seriesKey, energy) {
  switch (seriesKey) {
    case 'selfConsumed':
      return getRatePercentage('selfConsumption', energy);
    case 'grid':
      return 100 - getRatePercentage('selfSufficiency', energy);
    default:
      return undefined;
  }
}

export function getLegendRows(series, totals) {
  const listedSeries = getListedSeries(series, totals);
  const percentages = getPercentages(
    listedSeries.map(({ wh }) => wh),
    listedSeries.map(({ key }) => getFixedPercentage(key, totals.energy)),
  );
  return listedSeries.map((entry, index) => ({ ...entry, percentage: percentages[index] }));
}
