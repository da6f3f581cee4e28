import { ENERGY } from '../../testing/historyFixtures';
import { getConsumptionSeries, getProductionSeries } from './series';

test('splits consumption in four for a home with storage', () => {
  expect(getConsumptionSeries(ENERGY, true)).toEqual([
    { key: 'directSolar', wh: 4000 },
    { key: 'battery', wh: 1200 },
    { key: 'schemeShare', wh: 800 },
    { key: 'grid', wh: 2000 },
  ]);
});

test('counts battery energy as direct solar for a home without storage', () => {
  expect(getConsumptionSeries(ENERGY, false)).toEqual([
    { key: 'directSolar', wh: 5200 },
    { key: 'schemeShare', wh: 800 },
    { key: 'grid', wh: 2000 },
  ]);
});

test('counts the battery charge as self-consumed production', () => {
  expect(getProductionSeries(ENERGY)).toEqual([
    { key: 'selfConsumed', wh: 6000 },
    { key: 'shared', wh: 2500 },
    { key: 'surplus', wh: 1500 },
    { key: 'pendingExport', wh: 0 },
  ]);
});
