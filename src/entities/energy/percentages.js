function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

/**
 * Returns each value's whole percentage of the sum. The largest remainders are rounded up, so that
 * the result totals 100. Every percentage is null when the sum is 0. `fixedPercentages` holds, by
 * index, one percentage that is already rounded.
 */
export function getPercentages(values, fixedPercentages = []) {
  const total = sumValues(values);
  if (total === 0) {
    return values.map(() => null);
  }

  const percentages = values.map(
    (value, index) => fixedPercentages[index] ?? Math.floor((value * 100) / total),
  );
  const roundedUpIndexes = values
    .map((value, index) => ({ index, remainder: (value * 100) % total }))
    .filter(({ index }) => fixedPercentages[index] === undefined)
    .sort((first, second) => second.remainder - first.remainder || first.index - second.index)
    .slice(0, 100 - sumValues(percentages))
    .map(({ index }) => index);

  return percentages.map((percentage, index) =>
    roundedUpIndexes.includes(index) ? percentage + 1 : percentage,
  );
}
