import { getAllocationState } from './allocation';

/** Self-sufficiency includes the scheme share, so it can still rise while allocations are due. */
export function isRateProvisional(rateName, totals) {
  return rateName === 'selfSufficiency' && getAllocationState(totals) !== 'complete';
}

/** Returns the numerator and the denominator of 'selfConsumption' or 'selfSufficiency'. */
export function getRateTerms(rateName, energy) {
  return rateName === 'selfConsumption'
    ? { partWh: energy.productionWh - energy.exportWh, totalWh: energy.productionWh }
    : { partWh: energy.consumptionWh - energy.gridImportWh, totalWh: energy.consumptionWh };
}
