import { getDayNumber, getParisDate } from '../support/parisTime.js';
import { getClearSkyPowerW, getLoadW } from './power.js';
import { getRandom } from './random.js';
import { describeTime, getSolarPowerW, isInGap, simulateDay } from './readings.js';
import { DEMO_HOMES } from './scheme.js';

const FAULT_AGE_DAYS = 4;
const SUMMER_MIDDAY = describeTime(Date.parse('2026-06-17T13:45:00+02:00'));
const SUMMER_MIDNIGHT = describeTime(Date.parse('2026-06-17T00:30:00+02:00'));

function isReadingSent(home, time, setupDate) {
  switch (home.fault) {
    case 'neverReported':
    case 'mistypedMeterId':
      return false;
    case 'stoppedReporting':
    case 'snapshotsOnly':
      return time.dayNumber <= getDayNumber(setupDate) - FAULT_AGE_DAYS;
    default:
      return !isInGap(home, time);
  }
}

/** Lists each interval of `date` as `{instant, readings}`, with the readings that meters send. */
export function listIntervals(date, setupDate) {
  const { times, readingsByHome } = simulateDay(DEMO_HOMES, date);
  return times.map((time, index) => ({
    instant: time.instant,
    readings: DEMO_HOMES.filter((home) => isReadingSent(home, time, setupDate)).map(
      (home) => readingsByHome[home.index][index],
    ),
  }));
}

/** A reading whose meter id has the letter O for its leading zero, which the server rejects. */
export function createMistypedReading(reading) {
  const { details } = DEMO_HOMES.find((home) => home.fault === 'mistypedMeterId');
  return { ...reading, meterId: details.meterId.replace(/^0/, 'O') };
}

const SCENARIOS = {
  'real-time': (home, time, socPct) => ({
    pvW: getSolarPowerW(home, time),
    loadW: getLoadW(home, time),
    socPct,
  }),
  'high-production': (home) => ({
    pvW: getClearSkyPowerW(home, SUMMER_MIDDAY) * 1.1,
    loadW: getLoadW(home, SUMMER_MIDNIGHT),
    socPct: home.details.hasStorage ? 72 : null,
  }),
};

export const SCENARIO_NAMES = Object.keys(SCENARIOS);

export function listSnapshots(now, scenarioName) {
  const time = describeTime(now);
  const homes = DEMO_HOMES.filter(({ fault }) =>
    [undefined, 'lowYield', 'snapshotsOnly'].includes(fault),
  );
  const { times, readingsByHome } = simulateDay(homes, getParisDate(now));
  const intervalIndex = times.findLastIndex(({ instant }) => instant <= now);
  return homes.map((home, index) => {
    const reading = readingsByHome[index][intervalIndex];
    const { pvW, loadW, socPct } = SCENARIOS[scenarioName](home, time, reading.socPct);
    const addJitter = (powerW, key) =>
      Math.round(powerW * (0.97 + 0.06 * getRandom(home.index, now % 2 ** 31, key)));
    return {
      meterId: home.details.meterId,
      at: time.text,
      pvW: addJitter(pvW, 40),
      loadW: addJitter(loadW, 41),
      socPct,
    };
  });
}
