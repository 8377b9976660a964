import { CHECK_KINDS, isOpenCheck } from '#rules/checkKinds';
import { countOf } from '#rules/formatNumbers';
import { chunksOf, groupBy, indexBy } from '../support/collections.js';
import { invalid } from '../support/errors.js';
import { changeRun, requireStatus, requireVersion } from './runs.js';

export const isBlocker = ({ kind }) => CHECK_KINDS[kind].severity === 'blocker';

export const loadChecks = (db, runId) =>
  db
    .selectFrom('runChecks')
    .leftJoin('bills', 'bills.id', 'runChecks.billId')
    .select(['runChecks.id', 'kind', 'message', 'meterId', 'billId', 'tenantName', 'held'])
    .select(['acknowledgedBy', 'acknowledgedAt'])
    .where('runChecks.runId', '=', runId)
    .orderBy('runChecks.position')
    .execute();

export function checksWithIds(checks, ids) {
  const byId = indexBy(checks, (check) => check.id);
  const unknown = ids.find((id) => !byId.has(id));
  if (unknown) throw invalid(`This run has no check with the id ${unknown}.`, 'unknown_check');
  return [...new Set(ids)].map((id) => byId.get(id));
}

/** Records who acknowledged the warnings. One that is already acknowledged keeps its name. */
export async function markAcknowledged({ trx, run, note }, { actor, at }, checks) {
  const warnings = checks.filter((check) => !isBlocker(check) && !check.acknowledgedAt);
  for (const chunk of chunksOf(warnings, 500)) {
    await trx
      .updateTable('runChecks')
      .set({
        acknowledgedBy: actor.name ?? null,
        acknowledgedByUserId: actor.userId ?? null,
        acknowledgedAt: at,
      })
      .where('runId', '=', run.id)
      .where(
        'id',
        'in',
        chunk.map((check) => check.id),
      )
      .execute();
  }
  for (const [kind, group] of groupBy(warnings, (check) => check.kind)) {
    const what =
      group.length === 1
        ? `a warning: ${group[0].message}`
        : `${countOf(group.length, 'warning')}: ${CHECK_KINDS[kind].title}`;
    await note('acknowledged', `Acknowledged ${what}`);
  }
}

function chosenChecks(checks, { checkIds, kind }) {
  if (Boolean(checkIds) === Boolean(kind)) throw invalid('Give either checkIds or a kind.');
  const chosen = checkIds
    ? checksWithIds(checks, checkIds)
    : checks.filter((check) => check.kind === kind && isOpenCheck(check));
  const isGroup = Boolean(kind) || chosen.length > 1;
  if (isGroup && chosen.some((check) => CHECK_KINDS[check.kind].oneByOne)) {
    throw invalid('Each implausible jump must be acknowledged on its own.', 'one_by_one');
  }
  return chosen;
}

/** Acknowledges warnings ahead of Approve: those in `checkIds`, or all open ones of a `kind`. */
export const acknowledgeChecks = (platform, actor, runId, { version, ...choice }) =>
  changeRun(platform, actor, runId, async (change) => {
    requireStatus(change.run, 'draft', 'changed');
    requireVersion(change.run, version);
    const chosen = chosenChecks(await loadChecks(change.trx, runId), choice);
    if (chosen.some(isBlocker)) {
      throw invalid('A blocker cannot be acknowledged. Put it right, then recalculate.', 'blocker');
    }
    await markAcknowledged(change, { actor, at: platform.now() }, chosen);
  });
