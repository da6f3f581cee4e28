import { findHomeWithSimilarMeter } from './meterMatch';

const createHome = (meterId, flags = ['no_data']) => ({ meterId, flags });

test.each([
  ['a wrong character', '0004I250'],
  ['two swapped digits', '00041205'],
  ['dropped leading zeros', '41250'],
  ['added separators', '00 04 12 50'],
])('finds the home despite %s', (_name, meterId) => {
  expect(findHomeWithSimilarMeter([createHome('00041250')], meterId)?.meterId).toBe('00041250');
});

test('prefers the closest meter id', () => {
  const homes = [createHome('41299'), createHome('41259')];

  expect(findHomeWithSimilarMeter(homes, '41250').meterId).toBe('41259');
});

test('ignores a meter id that is three edits away', () => {
  expect(findHomeWithSimilarMeter([createHome('41999')], '41250')).toBeUndefined();
});

test('ignores a home that reports', () => {
  expect(
    findHomeWithSimilarMeter([createHome('41251', ['missing_intervals'])], '41250'),
  ).toBeUndefined();
});
