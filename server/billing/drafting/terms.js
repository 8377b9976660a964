import { setImmediate as letOthersRun } from 'node:timers/promises';
import { shiftPeriod } from '../../support/calendar.js';
import { chunksOf } from '../../support/collections.js';
import { digest } from '../digest.js';

/**
 * By meter id, a fingerprint of everything but readings that prices the meter up to the end of
 * `period`. Later moves and tariff versions leave it alone, so they reprice nothing.
 */
export async function termsThrough(estate, period) {
  const nextMonth = `${shiftPeriod(period, 1)}-01`;
  const prices = new Map();
  for (const tariff of estate.tariffs.values()) {
    prices.set(tariff, digest(tariff.versions.filter((version) => version.from < nextMonth)));
  }
  const terms = new Map();
  for (const site of estate.sites.values()) {
    const end = site.calendar.spanOfPeriod(period).to;
    for (const meters of chunksOf(site.meters, 1000)) {
      for (const { id, unit, multiplier, stays } of meters) {
        const begun = stays
          .filter((stay) => stay.startsAt < end)
          .map(({ tenantId, startsAt, endsAt, tariff }) => [
            tenantId,
            startsAt,
            Math.min(endsAt ?? end, end),
            prices.get(tariff),
          ]);
        if (begun.length > 0)
          terms.set(id, digest([site.id, site.timeZone, unit, multiplier, begun]));
      }
      await letOthersRun();
    }
  }
  return terms;
}

/** The ids of the meters whose terms are no longer those that `run` was calculated with. */
export async function metersWithChangedTerms(db, estate, run) {
  const stored = await db
    .selectFrom('runMeters')
    .select('terms')
    .where('runId', '=', run.id)
    .executeTakeFirstOrThrow();
  const before = new Map(JSON.parse(stored.terms));
  const now = await termsThrough(estate, run.period);
  return [...estate.meters.keys()].filter((id) => before.get(id) !== now.get(id));
}
