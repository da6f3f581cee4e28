export const ZERO_ENERGY = {
  productionWh: 0,
  consumptionWh: 0,
  directSelfWh: 0,
  batteryChargeWh: 0,
  batteryDischargeWh: 0,
  gridImportWh: 0,
  exportWh: 0,
  sharedReceivedWh: 0,
  sharedGivenWh: 0,
  surplusWh: 0,
  pendingExportWh: 0,
};

export const ENERGY = {
  productionWh: 10_000,
  consumptionWh: 8000,
  directSelfWh: 4000,
  batteryChargeWh: 2000,
  batteryDischargeWh: 1200,
  gridImportWh: 2000,
  exportWh: 4000,
  sharedReceivedWh: 800,
  sharedGivenWh: 2500,
  surplusWh: 1500,
  pendingExportWh: 0,
};

/** ENERGY before its allocation arrives. */
export const PENDING_ENERGY = {
  ...ENERGY,
  gridImportWh: 2800,
  sharedReceivedWh: 0,
  sharedGivenWh: 0,
  surplusWh: 0,
  pendingExportWh: 4000,
};

export const NO_READINGS = {
  energy: null,
  selfConsumptionRate: null,
  selfSufficiencyRate: null,
  readingCount: 0,
};

export function createTotals(overrides) {
  return {
    energy: ENERGY,
    selfConsumptionRate: 0.6,
    selfSufficiencyRate: 0.75,
    readingCount: 4,
    missingIntervalCount: 0,
    pendingIntervalCount: 0,
    ...overrides,
  };
}

export function createBucket(start, overrides) {
  return { start, ...createTotals(overrides) };
}

/** A history response with one bucket, at `start`, that equals its `totals`. */
export function createHistory({ start = '2026-06-16T12:00:00+02:00', totals, ...overrides } = {}) {
  return {
    totals: createTotals(totals),
    buckets: [createBucket(start, totals)],
    hasStorage: true,
    comparison: null,
    ...overrides,
  };
}
