/** Hashes integer `keys` to a number in [0, 1), so that a day simulates the same in any order. */
export function getRandom(...keys) {
  let hash = 0x9e3779b9;
  for (const key of keys) {
    hash = Math.imul(hash ^ key, 0x85ebca6b);
    hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
    hash ^= hash >>> 16;
  }
  return (hash >>> 0) / 2 ** 32;
}

/** Noise in [0, 1) that varies continuously with `position`, about once per unit. */
export function getSmoothRandom(position, ...keys) {
  const index = Math.floor(position);
  const fraction = position - index;
  return getRandom(index, ...keys) * (1 - fraction) + getRandom(index + 1, ...keys) * fraction;
}
