import { CHECK_KINDS } from '#rules/checkKinds';
import { groupBy, indexBy } from '../../support/collections.js';
import { monthOpenCheck } from '../checks/billChecks.js';
import { subMeterChecks, vacantUseChecks } from '../checks/meterChecks.js';
import { stayChecks } from '../checks/stayChecks.js';
import { digest } from '../digest.js';
import { totalOfDays } from '../pricing/spans.js';
import { addAdjustments } from './adjustments.js';
import { composeBills } from './composeBills.js';
import { describeStay } from './describeStay.js';
import { hasEnded, lastIssuedOf, loadApprovedBefore, loadReadingsRevisions } from './inputs.js';
import { loadLastUse, useOfMonth } from './lastMonth.js';
import { measureMonth } from './measureMonth.js';
import { Sheets } from './sheets.js';
import { termsThrough } from './terms.js';

/**
 * Adds the month's own stays to the sheets. Each becomes a bill as soon as it has all its stays,
 * so that little more than the text to be stored outlives a batch of meters.
 */
async function billMonth(job, sheets) {
  const { db, estate, period } = job;
  const lastUse = await loadLastUse(db, estate.organisation.id, period);
  const use = [];
  const totals = new Map();
  const meterChecks = [];
  const bills = new Map();
  for await (const batch of measureMonth(job, [...estate.meters.values()], period, lastUse)) {
    const tenantIds = [];
    for (const { meter, spans, stays } of batch) {
      if (spans.some((span) => span.days.length > 0)) {
        totals.set(
          meter,
          spans.reduce((sum, span) => sum + totalOfDays(span.days), 0),
        );
      }
      use.push(useOfMonth(meter, spans));
      meterChecks.push(...vacantUseChecks(meter, spans));
      for (const stay of stays) {
        const sheet = sheets.of(stay.tenant.id);
        sheet.addStay(stay, describeStay(stay), period);
        sheet.checks.push(...stayChecks(stay));
        tenantIds.push(stay.tenant.id);
      }
    }
    await composeBills(job, sheets.takeComplete(tenantIds), bills);
  }
  // What is left has no stay in the month: only adjustments, credits or charges.
  await composeBills(job, sheets.takeComplete(), bills);
  return {
    bills: [...estate.tenants.keys()].flatMap((id) => bills.get(id) ?? []),
    meterChecks: meterChecks.concat(subMeterChecks(totals)),
    use: use.filter(Boolean),
  };
}

/** What the operator has done to the draft so far, which a recalculation keeps. */
async function loadDecisions(db, runId) {
  const bills = await db
    .selectFrom('bills')
    .select(['id', 'tenantId', 'held'])
    .where('runId', '=', runId)
    .execute();
  const entries = await db
    .selectFrom('billEntries')
    .selectAll()
    .where('runId', '=', runId)
    .orderBy('position')
    .execute();
  return { existingBills: indexBy(bills, (bill) => bill.tenantId), entries };
}

// The words hold the figures, so a check keeps its id exactly while the finding is unchanged.
function inReadingOrder(checks) {
  const byKind = groupBy(checks, (check) => check.kind);
  const identified = Object.keys(CHECK_KINDS)
    .flatMap((kind) => byKind.get(kind) ?? [])
    .map(({ kind, message, meterId, billId = null }) => {
      return { id: digest([kind, message, meterId, billId]), kind, message, meterId, billId };
    });
  return [...indexBy(identified, (check) => check.id).values()];
}

/** Works out a run from the organisation's present data. It writes nothing and holds no lock. */
export async function calculateDraft(platform, { id: runId, orgId, period }) {
  const { db } = platform;
  const now = platform.now();
  const approved = await loadApprovedBefore(db, orgId, period);
  const readings = await loadReadingsRevisions(db, orgId);
  const { existingBills, entries } = await loadDecisions(db, runId);
  // Read last, so that it has every tenant that the rows above name.
  const estate = await platform.estates.get(orgId);
  const lastIssued = lastIssuedOf(approved);
  const monthEnded = hasEnded(estate, period, now);

  const job = { db, estate, period, now, lastIssued, existingBills };
  const sheets = new Sheets(estate, period);
  await addAdjustments(job, approved, sheets);
  for (const entry of entries) sheets.of(entry.tenantId).addEntry(entry, period);
  const { bills, meterChecks, use } = await billMonth(job, sheets);

  const claims = bills.flatMap((bill) => bill.claims);
  const { currency, name, address, taxId, contact, howToPay, paymentDays } = estate.organisation;
  return {
    currency,
    issuer: JSON.stringify({ name, address, taxId, contact, howToPay, paymentDays }),
    calculatedAt: now,
    inputs: JSON.stringify({
      estate: estate.organisation.revision,
      readings,
      monthEnded,
      lastIssued: lastIssued?.period ?? null,
      claims: Object.fromEntries(approved.map((run) => [run.period, run.claimsRevision])),
      adjusts: [...new Set(claims.map((claim) => claim.period))].filter((each) => each !== period),
    }),
    terms: JSON.stringify([...(await termsThrough(estate, period))]),
    use: JSON.stringify(use),
    bills,
    claims,
    checks: inReadingOrder([
      ...(monthEnded ? [] : [monthOpenCheck(period)]),
      ...bills.flatMap((bill) => bill.checks),
      ...meterChecks,
    ]),
  };
}
