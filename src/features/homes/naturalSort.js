import { normalizeText } from './normalizeText';

const NUMBER_WIDTH = 12;

// Hermes does not support the `numeric` option of Intl.Collator on every phone.
export function getSortKey(label) {
  return normalizeText(label).replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, '0'));
}

/** Returns a copy of `items` sorted by the text in `propertyName`: "2 rue" before "12 rue". */
export function sortNaturally(items, propertyName) {
  return items
    .map((item) => ({ item, key: getSortKey(item[propertyName]) }))
    .sort((left, right) => Number(left.key > right.key) - Number(left.key < right.key))
    .map(({ item }) => item);
}
