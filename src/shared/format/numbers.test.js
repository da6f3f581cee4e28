import { createNumberFormatters, parseDecimal } from './numbers';

const english = createNumberFormatters('en');
const french = createNumberFormatters('fr');

test.each([
  [0, '0.0'],
  [6, '0.006'],
  [14, '0.014'],
  [250, '0.25'],
  [999, '1.0'],
  [12_400, '12.4'],
  [99_960, '100'],
  [4_779_000, '4,779'],
])('formats %i Wh as %s kWh', (wh, expected) => {
  expect(english.formatKiloValue(wh)).toBe(expected);
});

test('uses a decimal comma in French', () => {
  expect(french.formatKW(1900)).toBe('1,9\u00a0kW');
});

test('groups thousands with a space in French', () => {
  expect(french.formatKWh(4_779_000)).toBe('4\u202f779\u00a0kWh');
});

test('rounds a rate to a whole percentage', () => {
  expect(english.formatPercent(0.546)).toBe('55\u00a0%');
});

test('shows a dash without a unit for a null rate', () => {
  expect(english.formatPercent(null)).toBe('—');
});

test.each([
  ['3,2', 3.2],
  ['3.2', 3.2],
  [' 1 250 ', 1250],
  [',5', 0.5],
])('parses %p as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['', ' ', '1,2,3', '1,250.5', '1e3', '3 kW'])('rejects %p as a number', (text) => {
  expect(parseDecimal(text)).toBeNull();
});
