import { invalid } from '../support/errors.js';
import { parseJson } from '../support/parseJson.js';
import { sortOut } from './sentReadings.js';
import { storeArrivals } from './storeReadings.js';

function readingsIn(body) {
  const readings = parseJson(body)?.readings;
  if (!Array.isArray(readings)) throw invalid('Send JSON with a list named "readings".');
  return readings;
}

/** Stores a gateway's good readings, and says what is wrong with each of the others. */
export async function ingest(platform, { orgId, siteId }, body) {
  const { metersBySerial, sites } = await platform.estates.get(orgId);
  const sender = { metersBySerial, site: sites.get(siteId), now: platform.now() };
  const { arrivals, rejected } = sortOut(readingsIn(body), sender);
  return { ...(await storeArrivals(platform, arrivals, { live: true })), rejected };
}
