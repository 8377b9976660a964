import { DAY, periodOfDay, shiftPeriod } from '../support/calendar.js';
import { addAdjustments } from './drafting/adjustments.js';
import { hasEnded, loadApprovedBefore } from './drafting/inputs.js';
import { Sheets } from './drafting/sheets.js';
import { draftRun } from './drafts.js';
import { isLetWithin, monthsOf } from './pricing/spans.js';
import { findRunOfPeriod } from './runs.js';

function lastEndedPeriod(estate, now) {
  // No zone is a whole day ahead of UTC.
  let period = periodOfDay(Math.floor(now / DAY) + 1);
  while (!hasEnded(estate, period, now)) period = shiftPeriod(period, -1);
  return period;
}

function hasStays(estate, period) {
  const monthAt = monthsOf(period);
  return [...estate.meters.values()].some((meter) => isLetWithin(meter, monthAt(meter.site)));
}

async function owesAdjustments(platform, orgId, period) {
  const { db } = platform;
  const approved = await loadApprovedBefore(db, orgId, period);
  const estate = await platform.estates.get(orgId);
  const sheets = new Sheets(estate, period);
  await addAdjustments({ db, estate, now: platform.now() }, approved, sheets);
  return !sheets.isEmpty;
}

// A preview can never be approved. Any other draft may be under review, so it is left alone.
const isPreview = (run) => run.status === 'draft' && !JSON.parse(run.inputs).monthEnded;

async function draftLastMonthOf(platform, orgId) {
  const estate = await platform.estates.get(orgId);
  const period = lastEndedPeriod(estate, platform.now());
  const isWanted =
    (await findRunOfPeriod(platform.db, orgId, period)) ||
    hasStays(estate, period) ||
    (await owesAdjustments(platform, orgId, period));
  if (isWanted) await draftRun(platform, { orgId }, period, isPreview);
}

/** Makes each organisation's draft once its month has ended at every site. */
export async function draftLastMonth(platform) {
  const failures = [];
  for (const { id } of await platform.db.selectFrom('organisations').select('id').execute()) {
    await draftLastMonthOf(platform, id).catch((error) => failures.push(error));
  }
  if (failures.length > 0) throw failures[0];
}
