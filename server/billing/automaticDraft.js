import { DAY, periodOfDay, shiftPeriod } from '../support/calendar.js';
import { hasEnded } from './drafting/inputs.js';
import { draftRun } from './drafts.js';
import { isLetWithin } from './pricing/spans.js';

function lastEndedPeriod(estate, now) {
  // No zone is a whole day ahead of UTC.
  let period = periodOfDay(Math.floor(now / DAY) + 1);
  while (!hasEnded(estate, period, now)) period = shiftPeriod(period, -1);
  return period;
}

const hasSomeoneToBill = (estate, period) =>
  [...estate.sites.values()].some((site) => {
    const { from, to } = site.calendar.spanOfPeriod(period);
    return site.meters.some((meter) => isLetWithin(meter, { from, to }));
  });

// A preview can never be approved. Any other draft may be under review, so it is left alone.
const isPreview = (run) => run.status === 'draft' && !JSON.parse(run.inputs).monthEnded;

async function draftLastMonthOf(platform, orgId) {
  const estate = await platform.estates.get(orgId);
  const period = lastEndedPeriod(estate, platform.now());
  if (hasSomeoneToBill(estate, period)) await draftRun(platform, { orgId }, period, isPreview);
}

/** Makes each organisation's draft once its month has ended at every site. */
export async function draftLastMonth(platform) {
  const failures = [];
  for (const { id } of await platform.db.selectFrom('organisations').select('id').execute()) {
    await draftLastMonthOf(platform, id).catch((error) => failures.push(error));
  }
  if (failures.length > 0) throw failures[0];
}
