import { setImmediate as letOthersRun } from 'node:timers/promises';
import { CHECK_KINDS } from '#rules/checkKinds';
import { chunksOf, groupBy, indexBy } from '../../support/collections.js';
import { newId } from '../../support/ids.js';
import { billChecks, monthOpenCheck } from '../checks/billChecks.js';
import { subMeterChecks, vacantUseChecks } from '../checks/meterChecks.js';
import { stayChecks } from '../checks/stayChecks.js';
import { totalAndCompare } from '../comparison.js';
import { digest } from '../digest.js';
import { totalOfDays } from '../pricing/spans.js';
import { addAdjustments } from './adjustments.js';
import { coverageOf, describeStay } from './describeStay.js';
import { hasEnded, lastIssuedOf, loadApprovedBefore, loadReadingsRevisions } from './inputs.js';
import { loadFalls, loadLastMonth, loadPreviousBills } from './lookBack.js';
import { measureMonth } from './measureMonth.js';
import { Sheets } from './sheets.js';
import { termsThrough } from './terms.js';

const BILLS_AT_ONCE = 200;

/** Adds the month's own stays to the sheets, and gives the checks that belong to no bill. */
async function addStays({ db, estate, period, now }, sheets) {
  const falls = await loadFalls(db, estate.organisation.id);
  const totals = new Map();
  const checks = [];
  for await (const batch of measureMonth(db, [...estate.meters.values()], period)) {
    const ids = batch.map(({ meter }) => meter.id);
    const lastMonths = await loadLastMonth(db, estate, ids, period);
    for (const { meter, spans, stays } of batch) {
      const days = spans.flatMap((span) => span.days);
      if (days.length > 0) totals.set(meter, totalOfDays(days));
      checks.push(...vacantUseChecks(meter, spans));
      for (const stay of stays) {
        const sheet = sheets.of(stay.tenant.id);
        const coverage = coverageOf(stay, now);
        const facts = {
          coverage,
          fellAt: falls.get(meter.id),
          lastMonth: lastMonths.get(meter.id),
        };
        sheet.addStay(stay, describeStay(stay, coverage), period);
        sheet.checks.push(...stayChecks(stay, facts));
      }
    }
  }
  return checks.concat(subMeterChecks(totals));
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
  return { billsByTenant: indexBy(bills, (bill) => bill.tenantId), entries };
}

function composeBill({ tenant, sheet, currency, previous, existing }) {
  const { lines, totalCents, makeUp, comparison } = totalAndCompare({
    lines: sheet.lines,
    meters: sheet.meters,
    currency,
    previous,
  });
  const { name, ref, address, taxId, email } = tenant;
  const recipient = { name, ref, address, taxId, email };
  const names = sheet.stays.flatMap((stay) => [stay.serial, stay.name]);
  const id = existing?.id ?? newId();
  const checks = [...sheet.checks, ...billChecks({ lines, comparison }, currency)];
  return {
    row: {
      id,
      tenantId: tenant.id,
      tenantName: name,
      searchText: [...new Set([name, ref, ...names])].join('\n').toLowerCase(),
      held: existing?.held ?? 0,
      totalCents,
      previousCents: previous?.totalCents ?? null,
      makeUp,
    },
    document: JSON.stringify({ recipient, lines, stays: sheet.stays, comparison }),
    claims: sheet.claims,
    checks: checks.map((check) => ({ ...check, billId: id })),
  };
}

async function composeBills({ db, estate, lastIssued }, sheets, billsByTenant) {
  const { currency } = estate.organisation;
  const tenants = [...estate.tenants.values()].filter((tenant) => sheets.has(tenant.id));
  const bills = [];
  for (const batch of chunksOf(tenants, BILLS_AT_ONCE)) {
    const ids = batch.map((tenant) => tenant.id);
    const previousBills = await loadPreviousBills(db, ids, lastIssued);
    for (const tenant of batch) {
      const previous = previousBills.get(tenant.id);
      const existing = billsByTenant.get(tenant.id);
      bills.push(
        composeBill({ tenant, sheet: sheets.get(tenant.id), currency, previous, existing }),
      );
      sheets.delete(tenant.id);
    }
    await letOthersRun();
  }
  return bills;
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
  const estate = await platform.estates.get(orgId);
  const { billsByTenant, entries } = await loadDecisions(db, runId);
  const lastIssued = lastIssuedOf(approved);
  const monthEnded = hasEnded(estate, period, now);

  const sheets = new Sheets();
  const meterChecks = await addStays({ db, estate, period, now }, sheets);
  await addAdjustments(db, estate, approved, sheets);
  for (const entry of entries) sheets.of(entry.tenantId).addEntry(entry, period);
  const bills = await composeBills({ db, estate, lastIssued }, sheets, billsByTenant);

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
    terms: JSON.stringify(await termsThrough(estate, period)),
    bills,
    claims,
    checks: inReadingOrder([
      ...(monthEnded ? [] : [monthOpenCheck(period)]),
      ...bills.flatMap((bill) => bill.checks),
      ...meterChecks,
    ]),
  };
}
