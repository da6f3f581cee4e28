import { getRecommendedWindow, hasWindowPassed } from './recommendedWindow';

const NOON_INDEX = 48;

function buildProfile(startIndex, valuesW) {
  return Array.from({ length: 96 }, (_, index) => valuesW[index - startIndex] ?? 0);
}

describe('getRecommendedWindow', () => {
  test('returns the window with the most surplus', () => {
    const profileW = buildProfile(NOON_INDEX, [500, 900, 1500, 1400, 600]);

    expect(getRecommendedWindow(profileW, { powerW: 2000, cycleMin: 30 })).toEqual({
      startMinute: 750,
      endMinute: 780,
    });
  });

  test('returns the earliest of equal windows', () => {
    const profileW = buildProfile(NOON_INDEX, [900, 900, 900]);

    expect(getRecommendedWindow(profileW, { powerW: 2000, cycleMin: 15 })).toEqual({
      startMinute: 720,
      endMinute: 735,
    });
  });

  test('weights a partial last interval by its minutes', () => {
    const profileW = buildProfile(NOON_INDEX, [900, 1000, 800]);

    expect(getRecommendedWindow(profileW, { powerW: 2000, cycleMin: 20 })).toEqual({
      startMinute: 735,
      endMinute: 755,
    });
  });

  test('returns a window that covers exactly 10 % of the cycle', () => {
    const profileW = buildProfile(NOON_INDEX, [200, 200]);

    expect(getRecommendedWindow(profileW, { powerW: 2000, cycleMin: 30 })).toEqual({
      startMinute: 720,
      endMinute: 750,
    });
  });

  test('returns null when the surplus covers under 10 % of the cycle', () => {
    const profileW = buildProfile(NOON_INDEX, [199, 200]);

    expect(getRecommendedWindow(profileW, { powerW: 2000, cycleMin: 30 })).toBeNull();
  });

  test('does not count surplus above powerW as coverage', () => {
    const profileW = buildProfile(NOON_INDEX, [3000]);

    expect(getRecommendedWindow(profileW, { powerW: 100, cycleMin: 300 })).toBeNull();
  });

  test('returns null without a profile', () => {
    expect(getRecommendedWindow(null, { powerW: 2000, cycleMin: 120 })).toBeNull();
  });
});

describe('hasWindowPassed', () => {
  test('returns false while the window is open', () => {
    expect(hasWindowPassed({ startMinute: 735, endMinute: 825 }, 824)).toBe(false);
  });

  test('returns true from endMinute', () => {
    expect(hasWindowPassed({ startMinute: 735, endMinute: 825 }, 825)).toBe(true);
  });
});
