import { groupBy } from '../../support/collections.js';
import { lumpSumLine, sumOfLines, toCents } from '../pricing/lines.js';

// A claim is what a run charges a tenant, before tax, for one meter (or one credit or charge) in
// one month at one tax rate. It names no stay, so it outlives any change to the stays.

const sumBy = (claims, key) => claims.reduce((sum, claim) => sum + claim[key], 0);

/** What is `owed` beyond what was `billed`, for one tenant, meter and month: a claim for each rate. */
export function differencesByRate(owed, billed) {
  const reversed = billed.map((claim) => ({
    ...claim,
    cents: -claim.cents,
    thousandthsUsed: -claim.thousandthsUsed,
  }));
  return [...groupBy(owed.concat(reversed), (claim) => claim.taxRate).values()]
    .map((claims) => ({
      ...claims[0],
      cents: sumBy(claims, 'cents'),
      thousandthsUsed: sumBy(claims, 'thousandthsUsed'),
    }))
    .filter((claim) => claim.cents !== 0);
}

export const useIn = (claims) => sumBy(claims, 'thousandthsUsed') / 1000;

export const claimsOfStay = ({ tenant, meter, spans }, period) =>
  spans.map(({ version, used, lines }) => ({
    tenantId: tenant.id,
    period,
    meterId: meter.id,
    entryId: null,
    taxRate: String(version?.taxRate ?? 0),
    cents: toCents(sumOfLines(lines)),
    thousandthsUsed: version ? Math.round(used * 1000) : 0,
  }));

export const claimOfEntry = ({ id, tenantId, taxRate, cents }, period) => ({
  tenantId,
  period,
  meterId: null,
  entryId: id,
  taxRate,
  cents,
  thousandthsUsed: 0,
});

export const draftClaimRow = (claim, { orgId, runId }) => ({
  orgId,
  runId,
  tenantId: claim.tenantId,
  period: claim.period,
  meterId: claim.meterId,
  entryId: claim.entryId,
  taxRate: claim.taxRate,
  cents: claim.cents,
  thousandthsUsed: claim.thousandthsUsed,
  state: 'draft',
});

export const lineOfEntry = ({ id, reason, cents, taxRate }) =>
  lumpSumLine({
    kind: cents < 0 ? 'credit' : 'charge',
    description: reason,
    cents,
    taxRate,
    entryId: id,
  });
