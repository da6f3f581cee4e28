import { readFileSync } from 'node:fs';

/** Returns a new copy of `fixtures/<name>.json`. */
export function loadFixture(name) {
  return JSON.parse(readFileSync(new URL(`fixtures/${name}.json`, import.meta.url), 'utf8'));
}
