import {
  addDays,
  formatParisTime,
  getDayNumber,
  listIntervalStarts,
} from '../support/parisTime.js';
import { getClearSkyPowerW, getLoadW, getSkyFactor } from './power.js';
import { getRandom } from './random.js';

const BATTERY_LIMIT_WH = 625;
const BATTERY_EFFICIENCY = 0.92;
const BATTERY_RESERVE = 0.05;
const GAP_PROBABILITY = 0.004;
const GAP_HOURS = 2;

/** Describes an instant in the terms that the power model takes. */
export function describeTime(instant) {
  const text = formatParisTime(instant);
  const date = text.slice(0, 10);
  return {
    instant,
    text,
    dayNumber: getDayNumber(date),
    hour: Number(text.slice(11, 13)) + Number(text.slice(14, 16)) / 60,
    utcHour: (instant / 3_600_000) % 24,
    isWeekend: [0, 6].includes(new Date(date).getUTCDay()),
  };
}

export function getSolarPowerW(home, time) {
  return getClearSkyPowerW(home, time) * getSkyFactor(home, time);
}

function simulateHome(home, times) {
  const capacityWh = (home.details.batteryCapacityKWh ?? 0) * 1000;
  const reserveWh = capacityWh * BATTERY_RESERVE;
  let storedWh = reserveWh;
  return times.map((time) => {
    const productionWh = Math.round(getSolarPowerW(home, time) / 4);
    const loadWh = Math.round(getLoadW(home, time) / 4);
    const directSelfWh = Math.min(productionWh, loadWh);
    const batteryChargeWh = Math.floor(
      Math.min(productionWh - directSelfWh, BATTERY_LIMIT_WH, capacityWh - storedWh),
    );
    const batteryDischargeWh = Math.floor(
      Math.min(loadWh - directSelfWh, BATTERY_LIMIT_WH, Math.max(0, storedWh - reserveWh)),
    );
    storedWh += batteryChargeWh * BATTERY_EFFICIENCY - batteryDischargeWh;
    return {
      meterId: home.details.meterId,
      start: time.text,
      productionWh,
      directSelfWh,
      batteryChargeWh,
      batteryDischargeWh,
      meterImportWh: loadWh - directSelfWh - batteryDischargeWh,
      exportWh: productionWh - directSelfWh - batteryChargeWh,
      socPct: capacityWh ? Math.round((100 * storedWh) / capacityWh) : null,
    };
  });
}

/**
 * Simulates `date` and returns `{times, readingsByHome}`. A battery starts with the charge that
 * the previous day leaves, so days can be simulated in any order.
 */
export function simulateDay(homes, date) {
  const previousTimes = listIntervalStarts(addDays(date, -1)).map(describeTime);
  const times = listIntervalStarts(date).map(describeTime);
  const readingsByHome = homes.map((home) =>
    simulateHome(home, home.details.hasStorage ? [...previousTimes, ...times] : times).slice(
      -times.length,
    ),
  );
  return { times, readingsByHome };
}

export function isInGap(home, { dayNumber, hour }) {
  if (getRandom(home.index, dayNumber, 30) >= GAP_PROBABILITY) return false;
  const startHour = Math.floor(getRandom(home.index, dayNumber, 31) * 22);
  return hour >= startHour && hour < startHour + GAP_HOURS;
}
