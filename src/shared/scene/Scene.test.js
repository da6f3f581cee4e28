import { act, render } from '@testing-library/react-native';
import { AccessibilityInfo, Animated } from 'react-native';

import { Scene } from './Scene';

/** Returns how many dot animations are running once the scene has rendered. */
async function countRunningAnimations({ isAnimated, isMotionReduced }) {
  let runningCount = 0;
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(isMotionReduced);
  jest.spyOn(Animated, 'loop').mockReturnValue({
    start: () => (runningCount += 1),
    reset: () => (runningCount -= 1),
  });

  render(<Scene sky="sunny" flows={['solar']} isAnimated={isAnimated} />);
  await act(() => jest.advanceTimersByTimeAsync(0));
  return runningCount;
}

test('moves the dots of a flow', async () => {
  expect(await countRunningAnimations({ isAnimated: true, isMotionReduced: false })).toBe(1);
});

test('keeps the dots still without isAnimated', async () => {
  expect(await countRunningAnimations({ isAnimated: false, isMotionReduced: false })).toBe(0);
});

test('keeps the dots still when the system asks for reduced motion', async () => {
  expect(await countRunningAnimations({ isAnimated: true, isMotionReduced: true })).toBe(0);
});
