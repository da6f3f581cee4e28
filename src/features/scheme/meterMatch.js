import { distance } from 'fastest-levenshtein';

// Two swapped characters count as two edits.
const MAX_EDIT_DISTANCE = 2;

// Meter ids are often consecutive, so a home that receives its readings is never a candidate.
const MISSING_READING_FLAGS = ['no_data', 'missing_intervals'];

/** Returns the home without readings whose meter id is closest to `meterId`, or undefined. */
export function findHomeWithSimilarMeter(homes, meterId) {
  const [closest] = homes
    .filter((home) => home.flags.some((flag) => MISSING_READING_FLAGS.includes(flag)))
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
