import { act, renderHook } from '@testing-library/react-native';

import { setAppState } from '../../testing/device';
import { useNow, useToday } from './hooks';

beforeEach(() => {
  jest.setSystemTime(Date.parse('2026-06-16T23:50:00+02:00'));
});

test('useToday advances at midnight in Paris', () => {
  const { result } = renderHook(useToday);

  act(() => jest.advanceTimersByTime(10 * 60_000));

  expect(result.current).toBe('2026-06-17');
});

test('useNow advances with its interval', () => {
  const { result } = renderHook(() => useNow(30_000));

  act(() => jest.advanceTimersByTime(30_000));

  expect(result.current).toBe(Date.parse('2026-06-16T23:50:30+02:00'));
});

test('useNow advances on return to the foreground', async () => {
  const { result } = renderHook(() => useNow());
  await setAppState('background');
  jest.setSystemTime(Date.parse('2026-06-17T07:00:00+02:00'));

  await setAppState('active');

  expect(result.current).toBe(Date.parse('2026-06-17T07:00:00+02:00'));
});
