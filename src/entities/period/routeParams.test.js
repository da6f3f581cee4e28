import { parsePeriodParams, toPeriodParams } from './routeParams';

const TODAY = '2026-06-16';
const CURRENT_DAY = { type: 'day', from: TODAY, to: TODAY };

test('expands any date to its whole month', () => {
  expect(parsePeriodParams({ period: 'month', from: '2026-05-18' }, TODAY)).toEqual({
    type: 'month',
    from: '2026-05-01',
    to: '2026-05-31',
  });
});

test.each([
  ['no params', undefined],
  ['an unknown type', { period: 'decade' }],
  ['an impossible date', { period: 'day', from: '2026-02-30' }],
  ['a future date', { period: 'day', from: '2026-06-17' }],
  ['a custom range without an end', { period: 'custom', from: '2026-01-01' }],
  ['a custom range of four years', { period: 'custom', from: '2022-01-01', to: '2025-12-31' }],
])('falls back to the current day for %s', (_, params) => {
  expect(parsePeriodParams(params, TODAY)).toEqual(CURRENT_DAY);
});

test('omits the dates of the current period', () => {
  expect(toPeriodParams(CURRENT_DAY, TODAY)).toEqual({ period: 'day' });
});

test('keeps the dates of a custom range that contains today', () => {
  expect(toPeriodParams({ type: 'custom', from: '2026-06-10', to: TODAY }, TODAY)).toEqual({
    period: 'custom',
    from: '2026-06-10',
    to: TODAY,
  });
});
