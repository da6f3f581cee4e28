const NUMBER_WIDTH = 12;

/** Lower case, without accents, and with one form of apostrophe and of the œ ligature. */
function normalizeText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/’/g, "'")
    .replace(/œ/g, 'oe')
    .trim();
}

/** The homes whose label and meter id, together, contain every word of `query`. */
export function searchHomes(homes, query) {
  const words = normalizeText(query).split(/\s+/);

  return homes.filter((home) => {
    const text = normalizeText(`${home.label} ${home.meterId}`);
    return words.every((word) => text.includes(word));
  });
}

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
