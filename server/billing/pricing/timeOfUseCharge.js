import { rememberFor } from '../remember.js';
import { timetableOf } from './clockBands.js';
import { measured } from './spans.js';

const timetables = rememberFor((bands) => timetableOf(bands.map((band) => band.when)));

function totalsByBand(bands, { meter, days }) {
  const stretchesOf = timetables(bands)(meter.site.calendar);
  const totals = bands.map(() => 0);
  for (const { day, values } of days) {
    for (const { band, start, end } of stretchesOf(day)) {
      let sum = 0;
      for (let slot = start; slot < end; slot += 1) sum += values[slot];
      totals[band] += sum;
    }
  }
  return totals;
}

/** A line for each band in which something was used, or the last band's alone if nothing was. */
export function timeOfUseCharge({ name, bands }, span) {
  const { meter } = span;
  const totals = totalsByBand(bands, span);
  const lines = bands.map((band, index) => ({
    description: `${name}: ${band.name}`,
    quantity: measured(meter, totals[index]),
    unit: meter.unit,
    unitPrice: band.price,
  }));
  const used = lines.filter((line) => line.quantity !== 0);
  return used.length > 0 ? used : lines.slice(-1);
}
