import { timetableOf } from './clockBands.js';
import { measured } from './spans.js';

/** A line for each band in which something was used, or the last band's alone if nothing was. */
export function timeOfUseCharge({ name, bands }, { meter, days }) {
  const stretchesOf = timetableOf(
    bands.map((band) => band.when),
    meter.site.calendar,
  );
  const totals = new Float64Array(bands.length);
  for (const { day, values } of days) {
    for (const { band, start, end } of stretchesOf(day)) {
      let sum = 0;
      for (let slot = start; slot < end; slot += 1) sum += values[slot];
      totals[band] += sum;
    }
  }
  const lines = bands.map((band, index) => ({
    description: `${name}: ${band.name}`,
    quantity: measured(meter, totals[index]),
    unit: meter.unit,
    unitPrice: band.price,
  }));
  const used = lines.filter((line) => line.quantity !== 0);
  return used.length > 0 ? used : lines.slice(-1);
}
