import { openDatabase } from './db/openDatabase.js';
import { createEstateCache } from './estate/estateCache.js';

const logToStandardError = (message) =>
  process.stderr.write(`${new Date().toISOString()} ${message}\n`);

/** What every route, job and command works with. */
export async function openPlatform(settings, { now = Date.now, log = logToStandardError } = {}) {
  const db = await openDatabase(settings);
  return { db, settings, now, log, estates: createEstateCache(db), close: () => db.destroy() };
}
