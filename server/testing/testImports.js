import { applySetup } from '../estate/applySetup.js';
import { importMeters } from '../imports/importMeters.js';
import { importReadings } from '../imports/importReadings.js';
import { harbour } from './harbour.js';
import { scratchFiles } from './scratchFiles.js';
import { testPlatform } from './testPlatform.js';

/** The harbour, whose meter E-1 takes `meter`'s keys, and both importers for text or for a file. */
export async function testImports(t, { timeZone = 'Europe/London', meter } = {}) {
  const platform = await testPlatform(t, { now: '2026-01-01T00:00:00Z' });
  const document = harbour();
  document.sites[0].timeZone = timeZone;
  Object.assign(document.meters[0], meter);
  const { orgId } = await applySetup(platform, document);
  const write = await scratchFiles(t);
  const estate = () => platform.estates.get(orgId);
  const readingsFile = async (file, options) =>
    importReadings(platform, await estate(), file, {
      meter: 'E-1',
      as: 'interval',
      unit: 'kWh',
      ...options,
    });
  return {
    platform,
    estate,
    readingsFile,
    readings: async (text, options) => readingsFile(await write('in.csv', text), options),
    meters: async (text, options) =>
      importMeters(platform, await estate(), await write('in.csv', text), options),
    hasReadings: async () =>
      Boolean(await platform.db.selectFrom('readingPages').select('day').executeTakeFirst()),
  };
}
