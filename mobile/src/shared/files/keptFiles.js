import { keepsDataOnDevice, openBytes, sealBytes } from '../auth';
import { disk } from './disk';

async function readKept(key) {
  const sealed = await disk.read(key);
  return sealed && openBytes(sealed);
}

const keep = async (key, bytes) => disk.write(key, await sealBytes(bytes));

/**
 * For a file that never changes: fetches it once and keeps it sealed under the account's key.
 * A full or failing disk only means fetching it again next time.
 */
export async function keptOrFetched(key, fetchBytes) {
  if (!keepsDataOnDevice()) return fetchBytes();
  const kept = await readKept(key).catch(() => null);
  if (kept) return kept;
  const bytes = await fetchBytes();
  await keep(key, bytes).catch(() => {});
  return bytes;
}

export const eraseKeptFiles = () => disk.erase();
