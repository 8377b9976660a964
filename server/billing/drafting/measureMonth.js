import { setImmediate as letOthersRun } from 'node:timers/promises';
import { loadUseWithin } from '../../metering/useWithin.js';
import { chunksOf } from '../../support/collections.js';
import { priceMeter } from '../pricing/priceMeter.js';
import { monthsOf, spansOfMonth } from '../pricing/spans.js';

// Few enough that other requests wait only milliseconds, and that slots never pile up in memory.
const METERS_AT_ONCE = 50;

/** Yields batches of `{meter, spans, stays}`: each meter's month, measured and priced. */
export async function* measureMonth(db, meters, period) {
  const monthAt = monthsOf(period);
  for (const batch of chunksOf(meters, METERS_AT_ONCE)) {
    const cut = batch.map((meter) => spansOfMonth(meter, monthAt(meter.site)));
    const allSpans = cut.flat();
    const days = await loadUseWithin(db, allSpans);
    allSpans.forEach((span, index) => (span.days = days[index]));
    yield batch.map((meter, index) => {
      const spans = cut[index];
      return { meter, spans, stays: priceMeter(spans, monthAt(meter.site)) };
    });
    await letOthersRun();
  }
}
