import { readFile, stat } from 'node:fs/promises';
import { invalid } from './errors.js';

/** The bytes of a file that a person named, refused unread if it is over `largestMb`. */
export async function readInputFile(file, largestMb) {
  const found = await stat(file).catch(() => null);
  if (!found || found.isDirectory()) throw invalid(`${file}: there is no such file.`);
  if (found.size > largestMb * 1024 * 1024) {
    throw invalid(`${file}: it is over ${largestMb} MB, the most that is taken.`, 'too_large');
  }
  return readFile(file);
}
