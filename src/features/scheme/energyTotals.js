import { getAllocationState, getDirectSelfConsumptionWh } from '../../entities/energy';

const MIN_SEVEN_DIGIT_WH = 1e9;

/**
 * Returns the four amounts that follow production in the Overview. `wh` is undefined without a
 * reading. `allocationState` is 'complete' for the amounts that no allocation changes.
 */
export function getEnergyTotals(totals) {
  const { energy } = totals;
  const allocationState = getAllocationState(totals);

  return [
    {
      name: 'direct',
      seriesKey: 'directSolar',
      wh: energy ? getDirectSelfConsumptionWh(energy) : undefined,
      allocationState: 'complete',
    },
    { name: 'indirect', seriesKey: 'schemeShare', wh: energy?.sharedReceivedWh, allocationState },
    { name: 'surplus', seriesKey: 'surplus', wh: energy?.surplusWh, allocationState },
    { name: 'grid', seriesKey: 'grid', wh: energy?.gridImportWh, allocationState: 'complete' },
  ];
}

/** Whether an amount of `totals` reaches 1,000,000 kWh, which a range of several years can. */
export function hasSevenDigitAmount({ energy }) {
  return Object.values(energy ?? {}).some((wh) => wh >= MIN_SEVEN_DIGIT_WH);
}
