import { sortNaturally } from './naturalSort';

test('sortNaturally orders numbers by value', () => {
  const homes = [{ label: '12 rue A' }, { label: '100 rue A' }, { label: '2 rue A' }];

  expect(sortNaturally(homes, 'label').map((home) => home.label)).toEqual([
    '2 rue A',
    '12 rue A',
    '100 rue A',
  ]);
});
