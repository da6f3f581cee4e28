export const INTERVAL_MS = 15 * 60_000;

/** Maps a series key to its colour in the theme's `colors.series`. */
export const SERIES_COLOR_NAMES = {
  directSolar: 'solar',
  battery: 'battery',
  schemeShare: 'scheme',
  grid: 'grid',
  selfConsumed: 'solar',
  shared: 'scheme',
  surplus: 'surplus',
  pendingExport: 'pending',
};

export function getDirectSelfConsumptionWh(energy) {
  return energy.directSelfWh + energy.batteryDischargeWh;
}

/** Splits `consumptionWh`. Without storage, any recorded battery energy counts as direct solar. */
export function getConsumptionSeries(energy, hasStorage) {
  const ownSeries = hasStorage
    ? [
        { key: 'directSolar', wh: energy.directSelfWh },
        { key: 'battery', wh: energy.batteryDischargeWh },
      ]
    : [{ key: 'directSolar', wh: getDirectSelfConsumptionWh(energy) }];

  return [
    ...ownSeries,
    { key: 'schemeShare', wh: energy.sharedReceivedWh },
    { key: 'grid', wh: energy.gridImportWh },
  ];
}

/** Splits `productionWh`. */
export function getProductionSeries(energy) {
  return [
    { key: 'selfConsumed', wh: energy.directSelfWh + energy.batteryChargeWh },
    { key: 'shared', wh: energy.sharedGivenWh },
    { key: 'surplus', wh: energy.surplusWh },
    { key: 'pendingExport', wh: energy.pendingExportWh },
  ];
}

/** Returns 'complete', 'partial' or 'pending' when all, some or no readings have an allocation. */
export function getAllocationState({ readingCount, pendingIntervalCount }) {
  if (pendingIntervalCount === 0) {
    return 'complete';
  }
  return pendingIntervalCount < readingCount ? 'partial' : 'pending';
}

/** Returns the mean power in W of `wh` over `intervalCount` quarter-hours. */
export function getAveragePowerW(wh, intervalCount) {
  return (wh * 4) / intervalCount;
}

/** Self-sufficiency includes the scheme share, so it can still rise while allocations are due. */
export function isRateProvisional(rateName, totals) {
  return rateName === 'selfSufficiency' && getAllocationState(totals) !== 'complete';
}
