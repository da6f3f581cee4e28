import { getLegendRows } from './legend';

function listPercentages(whByKey) {
  const series = Object.entries(whByKey).map(([key, wh]) => ({ key, wh }));
  const energy = { productionWh: 1000, exportWh: 666, consumptionWh: 1000, gridImportWh: 335 };
  const totals = { energy, readingCount: 96, pendingIntervalCount: 0 };
  return getLegendRows(series, totals).map(({ percentage }) => percentage);
}

test('Self-consumed reads 33 % beside a self-consumption rate of 33.4 %', () => {
  expect(listPercentages({ selfConsumed: 334, shared: 333, surplus: 333 })).toEqual([33, 34, 33]);
});

test('Grid reads 33 % beside a self-sufficiency rate of 66.5 %, which rounds up', () => {
  expect(listPercentages({ directSolar: 333, schemeShare: 332, grid: 335 })).toEqual([34, 33, 33]);
});

test('marks the surplus while some intervals await their allocation', () => {
  const totals = { energy: {}, readingCount: 96, pendingIntervalCount: 4 };

  expect(getLegendRows([{ key: 'surplus', wh: 300 }], totals)[0].allocationState).toBe('partial');
});
