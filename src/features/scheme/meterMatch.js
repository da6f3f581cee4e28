import { distance } from 'fastest-levenshtein';

// Two swapped characters count as two edits.
const MAX_EDIT_DISTANCE = 2;

/**
 * Returns the home with no data whose meter id is closest to `meterId`, or undefined. Meter ids are
 * often consecutive, so a home that reports is never a candidate.
 */
export function findHomeWithSimilarMeter(homes, meterId) {
  const [closest] = homes
    .filter((home) => home.flags.includes('no_data'))
    .map((home) => ({
      home,
      editCount: distance(toComparable(home.meterId), toComparable(meterId)),
    }))
    .filter(({ editCount }) => editCount <= MAX_EDIT_DISTANCE)
    .sort((first, second) => first.editCount - second.editCount);

  return closest?.home;
}

/** Drops case, separators and the leading zeros that a spreadsheet removes. */
function toComparable(meterId) {
  return meterId
    .toLowerCase()
    .replace(/[\s._-]/g, '')
    .replace(/^[0o]+/, '');
}
