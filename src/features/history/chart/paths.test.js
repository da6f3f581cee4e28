import { getChartPaths } from './paths';

const PLOT = { left: 0, top: 0, width: 10, height: 100 };

test('stacks each series on the one before it', () => {
  const segments = [
    { key: 'directSolar', value: 20 },
    { key: 'grid', value: 30 },
  ];

  expect(getChartPaths([{ total: 50, segments }], 100, PLOT).series).toEqual({
    directSolar: 'M1.5 80h7v20h-7Z',
    grid: 'M1.5 50h7v30h-7Z',
  });
});

test('draws a gap as a band over its whole column', () => {
  const paths = getChartPaths([{ total: null, segments: [], isGap: true }], 100, PLOT);

  expect(paths).toMatchObject({ gaps: 'M0 0h10v100h-10Z', zeros: '' });
});

test('draws a zero as a mark on the baseline', () => {
  const paths = getChartPaths([{ total: 0, segments: [], isGap: false }], 100, PLOT);

  expect(paths).toMatchObject({ gaps: '', zeros: 'M1.5 98h7v2h-7Z' });
});
