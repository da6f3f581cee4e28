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
