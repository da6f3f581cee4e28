import { getPercentages } from './percentages';

test('rounds up the largest remainder so that the percentages total 100', () => {
  expect(getPercentages([20_497, 10_436, 18_553])).toEqual([41, 21, 38]);
});

test('rounds up the first of equal remainders', () => {
  expect(getPercentages([1, 1, 1])).toEqual([34, 33, 33]);
});

test('never rounds up a zero', () => {
  expect(getPercentages([0, 2, 1])).toEqual([0, 67, 33]);
});

test('returns nulls when the sum is zero', () => {
  expect(getPercentages([0, 0])).toEqual([null, null]);
});

test('keeps a fixed percentage and gives its point to the next remainder', () => {
  expect(getPercentages([334, 333, 333], [33])).toEqual([33, 34, 33]);
});
