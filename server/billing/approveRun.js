import { isOpenCheck } from '#rules/checkKinds';
import { countOf } from '#rules/formatNumbers';
import { conflict } from '../support/errors.js';
import { checksWithIds, isBlocker, loadChecks, markAcknowledged } from './acknowledgements.js';
import { isStale, loadApprovedBefore } from './drafting/inputs.js';
import { requireVersion, takeStep, updateRun } from './runs.js';
import { describeRunTotal } from './wording.js';

function requireCleared(checks, acknowledged) {
  const open = checks.filter(isOpenCheck);
  const blocker = open.find(isBlocker);
  if (blocker) throw conflict(`This run cannot be approved yet. ${blocker.message}`, 'blocked');
  const left = open.filter((check) => !acknowledged.has(check)).length;
  if (left > 0) {
    throw conflict(`Acknowledge ${countOf(left, 'warning')} before approving.`, 'unacknowledged');
  }
}

// This run compared each earlier month with its claims as they then stood. Where they still stand,
// later drafts need look only at what has changed since, and at what this run leaves carried.
async function takeOverEarlierMonths(trx, run, inputs, approved) {
  for (const { id, period, claimsRevision } of approved) {
    if (inputs.claims[period] !== claimsRevision) continue;
    const rise = inputs.adjusts.includes(period) ? 1 : 0;
    await updateRun(trx, id, { reconciledBy: run.id, claimsRevision: claimsRevision + rise });
    await trx
      .deleteFrom('claims')
      .where('orgId', '=', run.orgId)
      .where('state', '=', 'carried')
      .where('period', '=', period)
      .execute();
  }
}

async function makeClaims(trx, runId) {
  const heldTenants = trx
    .selectFrom('bills')
    .select('tenantId')
    .where('runId', '=', runId)
    .where('held', '=', 1);
  await trx
    .updateTable('claims')
    .set((claim) => ({
      state: claim.case().when('tenantId', 'in', heldTenants).then('carried').else('billed').end(),
    }))
    .where('runId', '=', runId)
    .execute();
  await updateRun(trx, runId, { reconciledBy: runId });
}

/** Freezes exactly `version`. Whatever has changed since it was calculated is adjusted later. */
export const approveRun = (platform, actor, runId, { version, acknowledge = [] }) =>
  takeStep(platform, actor, runId, 'approve', async (change) => {
    const { trx, run } = change;
    requireVersion(run, version);
    const inputs = JSON.parse(run.inputs);
    const approved = await loadApprovedBefore(trx, run.orgId, run.period);
    if (isStale(inputs, approved)) {
      throw conflict(
        'Another run has claimed adjustments that this draft carries. Recalculate it first.',
        'stale_draft',
      );
    }
    const checks = await loadChecks(trx, runId);
    const acknowledged = checksWithIds(checks, acknowledge);
    requireCleared(checks, new Set(acknowledged));
    await markAcknowledged(change, { actor, at: platform.now() }, acknowledged);

    await takeOverEarlierMonths(trx, run, inputs, approved);
    await makeClaims(trx, runId);
    return `Approved version ${version}: ${describeRunTotal(run)}`;
  });
