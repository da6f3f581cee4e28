import { getPosition } from 'suncalc';

import { isProducing, isSnapshotStale } from '../../entities/appliance';

// The centre of mainland France: the app knows neither the home's nor the device's location.
const LATITUDE = 46.6;
const LONGITUDE = 2.4;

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

/** @returns {Array<'solar' | 'export' | 'import'>} */
export function getFlows(snapshot, sky) {
  if (!snapshot) {
    return [];
  }
  const hasSolar = sky === 'sunny' && isProducing(snapshot);
  return [
    hasSolar && 'solar',
    hasSolar && snapshot.pvW > snapshot.loadW && 'export',
    snapshot.pvW < snapshot.loadW && 'import',
  ].filter(Boolean);
}
