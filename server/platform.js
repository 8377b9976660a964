import { openDatabase } from './db/openDatabase.js';
import { newWriteQueue } from './db/writeQueue.js';
import { createEstateCache } from './estate/estateCache.js';

const logToStandardError = (message) =>
  process.stderr.write(`${new Date().toISOString()} ${message}\n`);

/** What every route, job and command works with. */
export async function openPlatform(
  settings,
  { now = Date.now, log = logToStandardError, writeQueue = newWriteQueue() } = {},
) {
  const db = await openDatabase(settings, writeQueue);
  const estates = createEstateCache(db);
  return { db, settings, now, log, estates, writeQueue, close: () => db.destroy() };
}
