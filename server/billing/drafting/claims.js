import { lumpSumLine, sumOfLines, toCents } from '../pricing/lines.js';

// A claim is what a run charges a tenant, before tax, for one meter (or one credit or charge) in
// one month at one tax rate. It names no stay, so it outlives any change to the stays.

export const claimKey = ({ tenantId, meterId, taxRate }) => `${tenantId} ${meterId} ${taxRate}`;

/** Adds up the claims that share a key; `sign` -1 takes them away. */
export function addClaims(totals, claims, sign = 1) {
  for (const claim of claims) {
    const key = claimKey(claim);
    if (!totals.has(key)) totals.set(key, { ...claim, cents: 0, thousandthsUsed: 0 });
    totals.get(key).cents += sign * claim.cents;
    totals.get(key).thousandthsUsed += sign * claim.thousandthsUsed;
  }
  return totals;
}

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
