const NUMBER_WIDTH = 12;
// A shorter word is likely a house number, and most 14-digit meter ids contain it by chance.
const MIN_METER_FRAGMENT_LENGTH = 4;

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

function matchesMeterId(meterId, word) {
  return word.length < MIN_METER_FRAGMENT_LENGTH
    ? meterId.startsWith(word)
    : meterId.includes(word);
}

/** The homes whose label or meter id matches each word of `query`. */
export function searchHomes(homes, query) {
  const words = normalizeText(query).split(/\s+/);

  return homes.filter((home) => {
    const label = normalizeText(home.label);
    const meterId = normalizeText(home.meterId);
    return words.every((word) => label.includes(word) || matchesMeterId(meterId, word));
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
