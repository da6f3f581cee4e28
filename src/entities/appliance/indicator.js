export const DEFAULT_APPLIANCE = { powerW: 2000, cycleMin: 120 };
export const MARGINAL_POWER_RATIO = 0.5;
export const BATTERY_BONUS_W = 500;

const BATTERY_BONUS_MIN_SOC_PCT = 90;
const MIN_PRODUCTION_W = 50;
const STALE_AFTER_MS = 15 * 60 * 1000;

export function isProducing(snapshot) {
  return snapshot.pvW >= MIN_PRODUCTION_W;
}

/** `snapshot.socPct` must be null for a home without storage. */
export function getAvailableSurplusW(snapshot) {
  if (!isProducing(snapshot)) {
    return 0;
  }
  const bonusW = isBatteryNearlyFull(snapshot) ? BATTERY_BONUS_W : 0;
  return Math.max(0, snapshot.pvW - snapshot.loadW + bonusW);
}

/** Whether BATTERY_BONUS_W is part of a positive available surplus. */
export function hasBatteryBonus(snapshot) {
  return isBatteryNearlyFull(snapshot) && getAvailableSurplusW(snapshot) > 0;
}

/** @returns {'good' | 'marginal' | 'wait'} */
export function getApplianceState(snapshot, powerW) {
  const surplusW = getAvailableSurplusW(snapshot);
  if (surplusW >= powerW) {
    return 'good';
  }
  return surplusW >= powerW * MARGINAL_POWER_RATIO ? 'marginal' : 'wait';
}

export function isSnapshotStale(snapshot, nowMs) {
  return nowMs - Date.parse(snapshot.at) > STALE_AFTER_MS;
}

export function isBatteryNearlyFull(snapshot) {
  return (snapshot.socPct ?? 0) >= BATTERY_BONUS_MIN_SOC_PCT;
}
