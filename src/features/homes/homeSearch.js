import { normalizeText } from './normalizeText';

// A shorter word is likely a house number, and most 14-digit meter ids contain it by chance.
const MIN_METER_FRAGMENT_LENGTH = 4;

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
