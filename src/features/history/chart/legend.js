import { getAllocationState, getPercentages } from '../../../entities/energy';

const ALLOCATED_SERIES_KEYS = ['schemeShare', 'shared'];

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

export function getLegendRows(series, totals) {
  const listedSeries = getListedSeries(series, totals);
  const percentages = getPercentages(listedSeries.map(({ wh }) => wh));
  return listedSeries.map((entry, index) => ({ ...entry, percentage: percentages[index] }));
}
