import { isIssued } from '#rules/runStates';
import { calendarOf } from '../../support/calendar.js';

export function hasEnded(estate, period, now) {
  const calendars = new Set([...estate.sites.values()].map((site) => site.calendar));
  if (calendars.size === 0) calendars.add(calendarOf('UTC'));
  return [...calendars].every((calendar) => calendar.spanOfPeriod(period).to <= now);
}

/** The approved runs of the months before `period`, oldest first. */
export const loadApprovedBefore = (db, orgId, period) =>
  db
    .selectFrom('billingRuns')
    .select(['id', 'period', 'status', 'claimsRevision', 'reconciledBy'])
    .where('orgId', '=', orgId)
    .where('period', '<', period)
    .where('status', '!=', 'draft')
    .orderBy('period')
    .execute();

export const lastIssuedOf = (runs) => runs.findLast((run) => isIssued(run.status)) ?? null;

/** Read before the readings themselves, so that a write in between counts as not yet seen. */
export async function loadReadingsRevisions(db, orgId) {
  const sites = await db
    .selectFrom('sites')
    .select(['id', 'readingsRevision'])
    .where('orgId', '=', orgId)
    .execute();
  return Object.fromEntries(sites.map((site) => [site.id, site.readingsRevision]));
}

/** `{meterId, period}` for each of those months whose use was written after `revisions`. */
export async function loadWrittenSince(db, orgId, revisions, periods) {
  const written = [];
  for (const [siteId, latest] of Object.entries(await loadReadingsRevisions(db, orgId))) {
    const seen = revisions[siteId] ?? 0;
    if (latest === seen) continue;
    const rows = await db
      .selectFrom('meterMonths')
      .select(['meterId', 'period'])
      .where('siteId', '=', siteId)
      .where('revision', '>', seen)
      .where('period', 'in', periods)
      .execute();
    written.push(rows);
  }
  return written.flat();
}

/** Whether another run has claimed for a month that this draft also adjusts. */
export const isStale = (inputs, approved) =>
  approved.some(
    ({ period, claimsRevision }) =>
      inputs.adjusts.includes(period) && inputs.claims[period] !== claimsRevision,
  );

/** Whether calculating a draft again might give something else. */
export async function isOutdated(platform, run) {
  const { db } = platform;
  const inputs = JSON.parse(run.inputs);
  const estate = await platform.estates.get(run.orgId);
  const approved = await loadApprovedBefore(db, run.orgId, run.period);
  if (
    inputs.estate !== estate.organisation.revision ||
    inputs.monthEnded !== hasEnded(estate, run.period, platform.now()) ||
    inputs.lastIssued !== (lastIssuedOf(approved)?.period ?? null) ||
    approved.some(({ period, claimsRevision }) => inputs.claims[period] !== claimsRevision)
  ) {
    return true;
  }
  const periods = [...approved.map(({ period }) => period), run.period];
  return (await loadWrittenSince(db, run.orgId, inputs.readings, periods)).length > 0;
}
