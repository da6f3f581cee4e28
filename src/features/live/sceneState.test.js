import { getFlows, getSky } from './sceneState';

const NOON = '2026-06-16T12:00:00+02:00';
const MIDNIGHT = '2026-06-17T00:00:00+02:00';

describe('getSky', () => {
  test.each([
    ['2026-06-16T20:00:00+02:00', 'sunny'],
    ['2026-12-16T20:00:00+01:00', 'night'],
  ])('follows the season without a snapshot: %s is %s', (instant, expectedSky) => {
    expect(getSky(null, Date.parse(instant))).toBe(expectedSky);
  });

  test('returns cloudy when the panels produce nothing in daylight', () => {
    expect(getSky({ at: NOON, pvW: 0 }, Date.parse(NOON))).toBe('cloudy');
  });

  test('returns sunny for fresh production at any hour', () => {
    expect(getSky({ at: MIDNIGHT, pvW: 3000 }, Date.parse(MIDNIGHT))).toBe('sunny');
  });

  test('ignores stale production at night', () => {
    expect(getSky({ at: NOON, pvW: 3000 }, Date.parse(MIDNIGHT))).toBe('night');
  });
});

describe('getFlows', () => {
  test.each([
    [3000, 800, ['solar', 'export']],
    [800, 800, ['solar']],
    [500, 800, ['solar', 'import']],
    [30, 800, ['import']],
    [30, 0, []],
  ])('maps pvW %i and loadW %i to %j', (pvW, loadW, expectedFlows) => {
    expect(getFlows({ pvW, loadW }, 'sunny')).toEqual(expectedFlows);
  });

  test.each([
    [89, ['solar', 'charge']],
    [90, ['solar', 'export']],
  ])('maps a surplus at socPct %i to %j', (socPct, expectedFlows) => {
    expect(getFlows({ pvW: 3000, loadW: 800, socPct }, 'sunny')).toEqual(expectedFlows);
  });

  test.each([
    [11, ['discharge']],
    [10, ['import']],
  ])('maps a deficit at socPct %i to %j', (socPct, expectedFlows) => {
    expect(getFlows({ pvW: 0, loadW: 800, socPct }, 'night')).toEqual(expectedFlows);
  });

  test('draws no solar flow under a night sky', () => {
    expect(getFlows({ pvW: 3000, loadW: 800 }, 'night')).toEqual([]);
  });
});
