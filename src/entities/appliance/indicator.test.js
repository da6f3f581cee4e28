import {
  getApplianceState,
  getAvailableSurplusW,
  hasBatteryBonus,
  isSnapshotStale,
} from './indicator';

describe('getApplianceState', () => {
  test.each([
    [3000, 'good'],
    [2800, 'good'],
    [2799, 'marginal'],
    [1800, 'marginal'],
    [1799, 'wait'],
    [1500, 'wait'],
    [30, 'wait'],
  ])('rates pvW %i with loadW 800 and powerW 2000 as %s', (pvW, expectedState) => {
    expect(getApplianceState({ pvW, loadW: 800, socPct: 50 }, 2000)).toBe(expectedState);
  });

  test.each([
    [49, 'wait'],
    [50, 'good'],
  ])('rates pvW %i with loadW 0 and powerW 50 as %s', (pvW, expectedState) => {
    expect(getApplianceState({ pvW, loadW: 0, socPct: null }, 50)).toBe(expectedState);
  });

  test('returns wait under 50 W of production even with a full battery', () => {
    expect(getApplianceState({ pvW: 49, loadW: 0, socPct: 100 }, 50)).toBe('wait');
  });
});

describe('getAvailableSurplusW', () => {
  test('adds 500 W at socPct 90', () => {
    expect(getAvailableSurplusW({ pvW: 2000, loadW: 800, socPct: 90 })).toBe(1700);
  });

  test('adds nothing under socPct 90', () => {
    expect(getAvailableSurplusW({ pvW: 2000, loadW: 800, socPct: 89.9 })).toBe(1200);
  });

  test('adds nothing without a battery', () => {
    expect(getAvailableSurplusW({ pvW: 2000, loadW: 800, socPct: null })).toBe(1200);
  });

  test('returns 0 for a deficit', () => {
    expect(getAvailableSurplusW({ pvW: 300, loadW: 800, socPct: null })).toBe(0);
  });
});

describe('hasBatteryBonus', () => {
  test('returns true when the bonus is part of the surplus', () => {
    expect(hasBatteryBonus({ pvW: 700, loadW: 800, socPct: 95 })).toBe(true);
  });

  test('returns false when the panels produce nothing', () => {
    expect(hasBatteryBonus({ pvW: 0, loadW: 100, socPct: 95 })).toBe(false);
  });
});

describe('isSnapshotStale', () => {
  const snapshot = { at: '2026-06-16T12:00:00Z' };

  test('returns false at exactly 15 minutes', () => {
    expect(isSnapshotStale(snapshot, Date.parse('2026-06-16T12:15:00Z'))).toBe(false);
  });

  test('returns true past 15 minutes', () => {
    expect(isSnapshotStale(snapshot, Date.parse('2026-06-16T12:15:01Z'))).toBe(true);
  });
});
