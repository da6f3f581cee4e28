import { getRandom, getSmoothRandom } from './random.js';

const LATITUDE = (46.5 * Math.PI) / 180;
const ROOF_TILT = (32 * Math.PI) / 180;
const SOLAR_NOON_UTC_HOUR = 11.85;
const JUNE_SOLSTICE_DAY_NUMBER = 171;
const LOW_YIELD_FACTOR = 0.32;

/** 1 at the June solstice, -1 at the December solstice. */
function getSeason(dayNumber) {
  return Math.cos((2 * Math.PI * (dayNumber - JUNE_SOLSTICE_DAY_NUMBER)) / 365.25);
}

/** Cosine of the angle between the sun and the normal of a horizontal plane at `latitude`. */
function getIncidence(latitude, declination, hoursFromNoon) {
  return (
    Math.sin(latitude) * Math.sin(declination) +
    Math.cos(latitude) * Math.cos(declination) * Math.cos((hoursFromNoon * Math.PI) / 12)
  );
}

function getPeak(hour, centreHour, widthHours) {
  return Math.exp(-(((hour - centreHour) / widthHours) ** 2));
}

function isRunning(hour, startHour, durationHours) {
  return hour >= startHour && hour < startHour + durationHours;
}

/** The share of clear-sky power that passes the clouds over a home's town. */
export function getSkyFactor(home, { dayNumber, hour }) {
  const weather = 0.5 * getSmoothRandom(dayNumber / 3, 10) + 0.5 * getRandom(dayNumber, 11);
  const clearness = 0.1 + 1.15 * weather + 0.12 * getSeason(dayNumber);
  const cloud = 0.5 * (getSmoothRandom(hour * 1.3, dayNumber, home.townIndex, 12) - 0.5);
  return Math.min(1, Math.max(0.12, clearness + cloud));
}

export function getClearSkyPowerW(home, { dayNumber, utcHour }) {
  const declination = 0.409 * getSeason(dayNumber);
  const hoursFromNoon = utcHour - SOLAR_NOON_UTC_HOUR;
  const elevation = getIncidence(LATITUDE, declination, hoursFromNoon);
  if (elevation <= 0) return 0;
  const roofIncidence = getIncidence(
    LATITUDE - ROOF_TILT,
    declination,
    hoursFromNoon + home.roofOffsetHours,
  );
  const irradiance = Math.max(0, roofIncidence) * Math.exp(-0.17 / elevation) + 0.1 * elevation;
  const efficiency = home.fault === 'lowYield' ? LOW_YIELD_FACTOR : 0.85;
  return home.details.peakKWp * 1000 * irradiance * efficiency;
}

function getAppliancePowerW(home, { dayNumber, hour }, isOccupied) {
  const getDailyRandom = (key) => getRandom(home.index, dayNumber, key);
  const laundryHour = isOccupied ? 9 + getDailyRandom(20) * 7 : 18 + getDailyRandom(20) * 3;
  const cycles = [
    { powerW: 1500, isOn: isRunning(hour, home.waterHeaterHour, 0.75 + getDailyRandom(21)) },
    { powerW: 1700, isOn: getDailyRandom(22) < 0.55 && isRunning(hour, laundryHour, 0.75) },
    {
      powerW: 1900,
      isOn:
        isOccupied && getDailyRandom(23) < 0.7 && isRunning(hour, 11.5 + getDailyRandom(24), 0.5),
    },
    {
      powerW: 2000,
      isOn: getDailyRandom(25) < 0.75 && isRunning(hour, 18.5 + 1.5 * getDailyRandom(26), 0.5),
    },
    {
      powerW: 1100,
      isOn: getDailyRandom(27) < 0.5 && isRunning(hour, 13 + 8 * getDailyRandom(28), 0.75),
    },
  ];
  return cycles.reduce((sum, { powerW, isOn }) => (isOn ? sum + powerW : sum), 0);
}

export function getLoadW(home, time) {
  const { dayNumber, hour, isWeekend } = time;
  const isOccupied = home.isHomeByDay || isWeekend;
  const winter = (1 - getSeason(dayNumber - 25)) / 2;
  const routineW =
    120 +
    300 * getPeak(hour, isWeekend ? 9 : 7.2, 0.9) +
    (isOccupied ? 240 : 20) * getPeak(hour, 13.5, 3.5) +
    (330 + 220 * winter) * getPeak(hour, 20.2, 2);
  const heatingW = home.hasHeatPump ? 900 * Math.max(0, winter - 0.45) : 0;
  const variation = 0.75 + 0.5 * getSmoothRandom(hour * 2, home.index, dayNumber, 29);
  return (
    (routineW + heatingW) * home.householdFactor * variation +
    getAppliancePowerW(home, time, isOccupied)
  );
}
