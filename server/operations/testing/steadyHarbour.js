import assert from 'node:assert/strict';
import { ensureAccount } from '../../accounts/accounts.js';
import { createGatewayKey } from '../../accounts/gatewayKeys.js';
import { startSession } from '../../accounts/sessions.js';
import { applySetup } from '../../estate/applySetup.js';
import { calendarOf, HOUR, toIso } from '../../support/calendar.js';
import { harbour } from '../../testing/harbour.js';
import { callApi } from '../../testing/installation.js';

export const FIRST_PERIOD = '2020-01';

const calendar = calendarOf('Europe/London');
const EPOCH = calendar.spanOfPeriod(FIRST_PERIOD).from;
const READ_EVERY = 12 * HOUR;

export const oneTo = (count) => Array.from({ length: count }, (_, index) => index + 1);

/** Register reads that cover a month, for a meter that draws a steady 1 kW. */
export function steadyReadings(serial, period) {
  const { from, to } = calendar.spanOfPeriod(period);
  const instants = period === FIRST_PERIOD ? [from] : [];
  for (let at = from + READ_EVERY; at < to; at += READ_EVERY) instants.push(at);
  return [...instants, to].map((at) => ({ serial, at: toIso(at), register: (at - EPOCH) / HOUR }));
}

/** What such a meter costs for the month, at 0.25 a kWh. */
export function steadyTotal(period) {
  const { from, to } = calendar.spanOfPeriod(period);
  return (to - from) / HOUR / 4;
}

export const approvalOf = ({ version, checks }) => ({
  version,
  acknowledge: checks.map((check) => check.id),
});

export async function bodyOf(answering) {
  const { status, body } = await answering;
  assert.ok(status < 300, `Answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** Sets up an organisation of `tenantCount` tenants, and gives ways to call any server of it. */
export async function steadyHarbour(platform, tenantCount) {
  const document = harbour({ tenants: oneTo(tenantCount).map((number) => `berth-${number}`) });
  const { orgId } = await applySetup(platform, document);
  const [site] = (await platform.estates.get(orgId)).sites.values();
  const key = await createGatewayKey(platform, site);
  const account = { orgId, email: 'sam@harbour.example', name: 'Sam', role: 'operator' };
  const operator = await ensureAccount(platform.db, account);
  let token;
  const signIn = async () => (token = (await startSession(platform, operator)).access_token);
  await signIn();
  return {
    site,
    key,
    signIn,
    serials: document.meters.map((meter) => meter.serial),
    ingest: (server, readings) => callApi(server, key, '/ingest', { readings }),
    call: (server, path, payload) => callApi(server, token, path, payload),
  };
}
