import { NO_READINGS } from '../../testing/historyFixtures';
import { createSchemeHome } from '../../testing/scheme';
import { sortHomes } from './homeSort';

function getSortedLabels(homes, key, order = 'ascending') {
  return sortHomes(homes, key, order).map((home) => home.label);
}

const RATED_HOMES = [
  createSchemeHome('none', { totals: NO_READINGS }),
  createSchemeHome('high', { totals: { selfConsumptionRate: 0.8 } }),
  createSchemeHome('zero', { totals: { selfConsumptionRate: 0 } }),
];

test('sorts labels in natural order, ignoring case and accents', () => {
  const homes = ['12 rue', 'Zénith', '2 rue', 'église'].map((label) => createSchemeHome(label));

  expect(getSortedLabels(homes, 'label')).toEqual(['2 rue', '12 rue', 'église', 'Zénith']);
});

test('sorts by status with the most severe flag first', () => {
  const homes = [
    createSchemeHome('healthy'),
    createSchemeHome('rate', { flags: ['low_self_consumption'] }),
    createSchemeHome('yield', { flags: ['low_self_consumption', 'low_yield'] }),
    createSchemeHome('no data', { flags: ['no_data'] }),
  ];

  expect(getSortedLabels(homes, 'status')).toEqual(['no data', 'yield', 'rate', 'healthy']);
});

test('sorts a null rate last in ascending order', () => {
  expect(getSortedLabels(RATED_HOMES, 'rate')).toEqual(['zero', 'high', 'none']);
});

test('sorts a null rate last in descending order', () => {
  expect(getSortedLabels(RATED_HOMES, 'rate', 'descending')).toEqual(['high', 'zero', 'none']);
});

test('sorts production numerically', () => {
  const homes = [
    createSchemeHome('large', { totals: { energy: { productionWh: 10_000 } } }),
    createSchemeHome('small', { totals: { energy: { productionWh: 900 } } }),
  ];

  expect(getSortedLabels(homes, 'production')).toEqual(['small', 'large']);
});

test('sorts a home that never reported before the oldest reading', () => {
  const homes = [
    createSchemeHome('new', { lastReadingAt: '2026-06-16T11:30:00Z' }),
    createSchemeHome('old', { lastReadingAt: '2026-06-16T12:00:00+02:00' }),
    createSchemeHome('never', { lastReadingAt: null }),
  ];

  expect(getSortedLabels(homes, 'lastReading')).toEqual(['never', 'old', 'new']);
});

test('keeps equal values in ascending label order when the order is descending', () => {
  const homes = [createSchemeHome('12 rue'), createSchemeHome('2 rue')];

  expect(getSortedLabels(homes, 'rate', 'descending')).toEqual(['2 rue', '12 rue']);
});
