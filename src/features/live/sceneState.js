import { getPosition } from 'suncalc';

import { isBatteryNearlyFull, isProducing, isSnapshotStale } from '../../entities/appliance';

// The centre of mainland France: the app knows neither the home's nor the device's location.
const LATITUDE = 46.6;
const LONGITUDE = 2.4;

// Home batteries stop discharging at a reserve of 5 to 10 %.
const BATTERY_RESERVE_SOC_PCT = 10;

export function isSunUp(instant) {
  return getPosition(new Date(instant), LATITUDE, LONGITUDE).altitude > 0;
}

/**
 * Fresh production overrides the estimated position of the sun.
 * @returns {'sunny' | 'cloudy' | 'night'}
 */
export function getSky(snapshot, now) {
  const isFresh = snapshot !== null && !isSnapshotStale(snapshot, now);
  if (isFresh && isProducing(snapshot)) {
    return 'sunny';
  }
  if (!isSunUp(now)) {
    return 'night';
  }
  return isFresh ? 'cloudy' : 'sunny';
}

/**
 * A snapshot has no battery or grid power. A battery is assumed to take the surplus until it is
 * nearly full, and to cover the deficit down to its reserve.
 *
 * @returns {Array<'solar' | 'charge' | 'export' | 'discharge' | 'import'>}
 */
export function getFlows(snapshot, sky) {
  if (!snapshot) {
    return [];
  }
  const hasSolar = sky === 'sunny' && isProducing(snapshot);
  const canCharge = snapshot.socPct != null && !isBatteryNearlyFull(snapshot);
  const canDischarge = snapshot.socPct > BATTERY_RESERVE_SOC_PCT;
  return [
    hasSolar && 'solar',
    hasSolar && snapshot.pvW > snapshot.loadW && (canCharge ? 'charge' : 'export'),
    snapshot.pvW < snapshot.loadW && (canDischarge ? 'discharge' : 'import'),
  ].filter(Boolean);
}
