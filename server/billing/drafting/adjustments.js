import { formatPeriod } from '#rules/formatDates';
import { groupBy } from '../../support/collections.js';
import { repricedStayChecks } from '../checks/stayChecks.js';
import { lumpSumLine } from '../pricing/lines.js';
import { figure, measure, nameOfMeter } from '../wording.js';
import { claimOfEntry, claimsOfStay, differencesByRate, useIn } from './claims.js';
import { loadWrittenSince } from './inputs.js';
import { measureMonth } from './measureMonth.js';
import { metersWithChangedTerms } from './terms.js';

// An approved month was last compared with its claims by the run in `reconciledBy`. Only a meter
// that has changed since, or that was on a held bill, can owe anything: the rest are not read.
async function metersToReprice(db, estate, approved, carried) {
  const orgId = estate.organisation.id;
  const suspects = new Map(approved.map(({ period }) => [period, new Set()]));
  for (const { period, meterId } of carried) if (meterId) suspects.get(period).add(meterId);

  for (const [id, runs] of groupBy(approved, (run) => run.reconciledBy)) {
    const reconciler = await db
      .selectFrom('billingRuns')
      .select(['id', 'period', 'inputs'])
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    const inputs = JSON.parse(reconciler.inputs);
    const periods = runs.map((run) => run.period);
    for (const { period, meterId } of await loadWrittenSince(db, orgId, inputs.readings, periods)) {
      suspects.get(period).add(meterId);
    }
    if (inputs.estate === estate.organisation.revision) continue;
    for (const meterId of await metersWithChangedTerms(db, estate, reconciler)) {
      for (const period of periods) suspects.get(period).add(meterId);
    }
  }
  return suspects;
}

const loadBilled = (db, orgId, period, meterIds) =>
  db
    .selectFrom('claims')
    .select(['tenantId', 'period', 'meterId', 'entryId', 'taxRate', 'cents', 'thousandthsUsed'])
    .where('orgId', '=', orgId)
    .where('state', '=', 'billed')
    .where('period', '=', period)
    .where('meterId', 'in', meterIds)
    .execute();

function whatChanged(owed, billed, { unit }) {
  const [now, before] = [useIn(owed), useIn(billed)];
  if (billed.length === 0) return `${measure(now, unit)}, not billed before`;
  if (now === before) return `The same ${measure(now, unit)}, priced again`;
  return `${measure(now, unit)}, where ${figure(before)} had been billed`;
}

const adjustmentLine = (claim, subject, note) =>
  lumpSumLine({
    kind: 'adjustment',
    description: `Adjustment for ${formatPeriod(claim.period)}: ${subject}`,
    cents: claim.cents,
    taxRate: claim.taxRate,
    meterId: claim.meterId,
    note,
  });

/** One tenant's month on one meter: their `stays` as priced now, against the claims `billed`. */
function settle(sheets, { tenantId, meter, period, stays, billed }) {
  const owed = stays.flatMap((stay) => claimsOfStay(stay, period));
  const differences = differencesByRate(owed, billed);
  for (const claim of differences) {
    const note = whatChanged(owed, billed, meter);
    sheets.of(tenantId).adjust(claim, adjustmentLine(claim, nameOfMeter(meter), note));
  }

  const standing = { isAdjusted: differences.length > 0, wasBilled: billed.length > 0 };
  const checks = stays.flatMap((stay) => repricedStayChecks(stay, standing));
  if (checks.length === 0) return;
  const sheet = sheets.of(tenantId);
  sheet.checks.push(...checks.map((check) => inMonth(check, period)));
  // If this bill is held too, its claim has the next draft look at the meter again.
  if (!standing.isAdjusted) sheet.claims.push({ ...owed[0], cents: 0, thousandthsUsed: 0 });
}

async function reprice(job, period, meters, sheets) {
  const { db, estate } = job;
  for await (const batch of measureMonth(job, meters, period)) {
    const ids = batch.map(({ meter }) => meter.id);
    const claims = await loadBilled(db, estate.organisation.id, period, ids);
    const claimsByMeter = groupBy(claims, (claim) => claim.meterId);
    for (const { meter, stays } of batch) {
      const staysOf = groupBy(stays, (stay) => stay.tenant.id);
      const billedTo = groupBy(claimsByMeter.get(meter.id) ?? [], (claim) => claim.tenantId);
      for (const tenantId of new Set([...staysOf.keys(), ...billedTo.keys()])) {
        const account = {
          stays: staysOf.get(tenantId) ?? [],
          billed: billedTo.get(tenantId) ?? [],
        };
        settle(sheets, { tenantId, meter, period, ...account });
      }
    }
  }
}

const inMonth = (check, period) => ({
  ...check,
  message: `Carried from ${formatPeriod(period)}. ${check.message}`,
});

/** Adds to the tenants' sheets whatever the `approved` months now owe beyond what was billed. */
export async function addAdjustments(job, approved, sheets) {
  const { db, estate } = job;
  if (approved.length === 0) return;
  const carried = await db
    .selectFrom('claims')
    .leftJoin('billEntries', 'billEntries.id', 'claims.entryId')
    .select(['period', 'meterId', 'entryId as id', 'reason'])
    .select(['claims.tenantId', 'claims.cents', 'claims.taxRate'])
    .where('claims.orgId', '=', estate.organisation.id)
    .where('state', '=', 'carried')
    .where(
      'period',
      'in',
      approved.map((run) => run.period),
    )
    .orderBy('period')
    .orderBy('position')
    .execute();

  for (const [period, ids] of await metersToReprice(db, estate, approved, carried)) {
    // A meter newer than this copy of the estate has no stays in it either.
    const meters = [...ids].sort().flatMap((id) => estate.meters.get(id) ?? []);
    await reprice(job, period, meters, sheets);
  }
  for (const entry of carried.filter((row) => row.id)) {
    const claim = claimOfEntry(entry, entry.period);
    sheets
      .of(entry.tenantId)
      .adjust(claim, adjustmentLine(claim, entry.reason, 'From a held bill'));
  }
}
