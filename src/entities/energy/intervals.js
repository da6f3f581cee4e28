export const INTERVAL_MS = 15 * 60_000;

const INTERVALS_PER_HOUR = 4;

/** Returns the mean power in W of `wh` over `intervalCount` quarter-hours. */
export function getAveragePowerW(wh, intervalCount) {
  return (wh * INTERVALS_PER_HOUR) / intervalCount;
}
