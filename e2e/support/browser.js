import { existsSync } from 'node:fs';
import path from 'node:path';

function findChromium() {
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser'].map((name) => path.join(directory, name)),
    )
    .find(existsSync);
  if (!executablePath) throw new Error('chromium is not on PATH; set CHROMIUM_PATH to its binary');
  return executablePath;
}

export function getLaunchOptions() {
  return { executablePath: process.env.CHROMIUM_PATH ?? findChromium() };
}
