import { getAllocationState, getPercentages } from '../../../entities/energy';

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

/** Returns the percentage of a series that restates a rate, so that the two never differ by a point. */
function getRatePercentage({ key, wh }, { productionWh, consumptionWh }) {
  switch (key) {
    case 'selfConsumed':
      return Math.round((wh / productionWh) * 100);
    case 'grid':
      return 100 - Math.round(((consumptionWh - wh) / consumptionWh) * 100);
    default:
      return undefined;
  }
}

export function getLegendRows(series, totals) {
  const listedSeries = getListedSeries(series, totals);
  const percentages = getPercentages(
    listedSeries.map(({ wh }) => wh),
    listedSeries.map((entry) => getRatePercentage(entry, totals.energy)),
  );
  return listedSeries.map((entry, index) => ({ ...entry, percentage: percentages[index] }));
}
