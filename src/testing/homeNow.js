import { SNAPSHOT } from './fixtures';
import { renderApp } from './renderApp';

/** A snapshot taken now. With the default 2,000 W appliance its state is good. */
export function createSnapshot(values) {
  return { ...SNAPSHOT, at: new Date().toISOString(), ...values };
}

/** A day's 96 quarter-hours, with 1,500 W of surplus from `startHour` until `endHour`. */
export function createSurplusProfile({ startHour, endHour }) {
  return Array.from({ length: 96 }, (_, index) =>
    index >= startHour * 4 && index < endHour * 4 ? 1500 : 0,
  );
}

export function createTodayHistory(totals) {
  const energy = {
    consumptionWh: 7200,
    directSelfWh: 4000,
    batteryDischargeWh: 1100,
    sharedReceivedWh: 600,
    gridImportWh: 1500,
    surplusWh: 2300,
  };
  return { totals: { energy, readingCount: 54, pendingIntervalCount: 0, ...totals }, buckets: [] };
}

export function renderHomeNow({
  live = createSnapshot(),
  insights,
  history = createTodayHistory(),
  appliances = [],
  user,
} = {}) {
  return renderApp({
    path: 'now',
    user,
    responses: {
      'GET /homes/home-1/live': live,
      'GET /homes/home-1/insights': { surplusProfileW: null, schemeSurplusW: null, ...insights },
      'GET /homes/home-1/history': history,
      'GET /appliances': appliances,
    },
  });
}
