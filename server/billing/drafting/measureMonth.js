import { setImmediate as letOthersRun } from 'node:timers/promises';
import { loadUseWithin } from '../../metering/useWithin.js';
import { chunksOf } from '../../support/collections.js';
import { priceMeter } from '../pricing/priceMeter.js';
import { spansOfMonth } from '../pricing/spans.js';

// Few enough that other requests wait only milliseconds, and that slots never pile up in memory.
const METERS_AT_ONCE = 50;

/** Yields batches of `{meter, spans, stays}`: each meter's month, measured and priced. */
export async function* measureMonth(db, meters, period) {
  const months = new Map();
  const monthAt = ({ calendar }) =>
    months.get(calendar) ?? months.set(calendar, calendar.spanOfPeriod(period)).get(calendar);

  for (const batch of chunksOf(meters, METERS_AT_ONCE)) {
    const cut = batch.map((meter) => ({ meter, spans: spansOfMonth(meter, monthAt(meter.site)) }));
    const spans = cut.flatMap((each) => each.spans);
    const days = await loadUseWithin(db, spans);
    spans.forEach((span, index) => (span.days = days[index]));
    yield cut.map((each) => ({ ...each, stays: priceMeter(each.spans, period) }));
    await letOthersRun();
  }
}
