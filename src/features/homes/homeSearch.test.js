import { searchHomes } from './homeSearch';

const HOMES = [
  { label: '3 allée des Tilleuls', meterId: '0041250' },
  { label: '8 place de l’Église', meterId: '0099000' },
];

test.each([
  ['case and accents', 'ALLEE', '3 allée des Tilleuls'],
  ['the form of an apostrophe', "l'eglise", '8 place de l’Église'],
  ['word order', 'tilleuls 3', '3 allée des Tilleuls'],
])('searchHomes ignores %s', (_name, query, expectedLabel) => {
  expect(searchHomes(HOMES, query).map((home) => home.label)).toEqual([expectedLabel]);
});

test('searchHomes matches part of a meter id', () => {
  expect(searchHomes(HOMES, '9900')).toEqual([HOMES[1]]);
});

test('searchHomes matches the first digits of a meter id', () => {
  expect(searchHomes(HOMES, '009')).toEqual([HOMES[1]]);
});

test('searchHomes does not match a house number inside a meter id', () => {
  expect(searchHomes(HOMES, '12 allée')).toEqual([]);
});

test('searchHomes returns every home for a blank query', () => {
  expect(searchHomes(HOMES, '  ')).toEqual(HOMES);
});
