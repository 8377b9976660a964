import { existsSync } from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** EMC_CHROMIUM, else the first Chromium on PATH, else undefined. */
export function findChromium(env = process.env) {
  if (env.EMC_CHROMIUM) return env.EMC_CHROMIUM;
  const folders = (env.PATH ?? '').split(path.delimiter);
  return NAMES.flatMap((name) => folders.map((folder) => path.join(folder, name))).find(existsSync);
}
