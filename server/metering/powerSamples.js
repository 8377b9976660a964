import { dayLists } from './dayRanges.js';
import { kwOf } from './meterStates.js';
import { Page, pageDayOf } from './page.js';

/** The powers that a meter sent between two instants, both included, as `{at, kw}` in time order. */
export async function loadPowerSamples(db, meter, from, to) {
  const ofMeter = db
    .selectFrom('readingPages')
    .select(['day', 'powers'])
    .where('meterId', '=', meter.id)
    .orderBy('day');
  const rows = [];
  for (const days of dayLists(pageDayOf(from), pageDayOf(to) + 1)) {
    rows.push(...(await ofMeter.where('day', 'in', days).execute()));
  }
  return rows
    .map((row) => new Page(row))
    .flatMap(({ start, powers: { times, values } }) =>
      times.map((time, index) => ({ at: start + time, kw: kwOf(meter, values[index]) })),
    )
    .filter(({ at }) => at >= from && at <= to);
}
