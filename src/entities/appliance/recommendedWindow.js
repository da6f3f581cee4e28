const INTERVAL_MIN = 15;
const MINUTES_PER_DAY = 24 * 60;
const MIN_COVERAGE_RATIO = 0.1;

/**
 * Returns the window of `cycleMin` with the most surplus (the earliest on a tie), in minutes from
 * local midnight, or null when that surplus covers under 10 % of the cycle's energy.
 *
 * @param {number[] | null} surplusProfileW Average surplus of each of the day's 96 quarter-hours.
 * @param {{powerW: number, cycleMin: number}} appliance
 * @returns {{startMinute: number, endMinute: number} | null}
 */
export function getRecommendedWindow(surplusProfileW, { powerW, cycleMin }) {
  if (!surplusProfileW) {
    return null;
  }

  let bestStartMinute = 0;
  let bestWattMinutes = 0;
  for (let minute = 0; minute + cycleMin <= MINUTES_PER_DAY; minute += INTERVAL_MIN) {
    const wattMinutes = sumWattMinutes(surplusProfileW, minute, cycleMin);
    if (wattMinutes > bestWattMinutes) {
      bestStartMinute = minute;
      bestWattMinutes = wattMinutes;
    }
  }

  // Surplus above powerW covers no more of the cycle.
  const usableProfileW = surplusProfileW.map((surplusW) => Math.min(surplusW, powerW));
  const coverageRatio =
    sumWattMinutes(usableProfileW, bestStartMinute, cycleMin) / (powerW * cycleMin);
  if (coverageRatio < MIN_COVERAGE_RATIO) {
    return null;
  }
  return { startMinute: bestStartMinute, endMinute: bestStartMinute + cycleMin };
}

export function hasWindowPassed(recommendedWindow, minuteOfDay) {
  return minuteOfDay >= recommendedWindow.endMinute;
}

function sumWattMinutes(profileW, startMinute, durationMin) {
  let wattMinutes = 0;
  for (let offsetMin = 0; offsetMin < durationMin; offsetMin += INTERVAL_MIN) {
    const index = (startMinute + offsetMin) / INTERVAL_MIN;
    wattMinutes += profileW[index] * Math.min(INTERVAL_MIN, durationMin - offsetMin);
  }
  return wattMinutes;
}
