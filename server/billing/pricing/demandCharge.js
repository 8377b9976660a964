import { roundProduct } from '#rules/money';
import { convertUnit, liveUnit, unitFamily } from '#rules/units';
import { MICRO } from '../../metering/amounts.js';
import { ESTIMATED } from '../../metering/slots.js';
import { HOUR, SLOT } from '../../support/calendar.js';
import { rememberFor } from '../remember.js';
import { measure, nameOfInstant } from '../wording.js';
import { timetableOf } from './clockBands.js';

const timetables = rememberFor((charge) => timetableOf([charge.when]));

// A meter with a longer interval has it spread evenly over its slots, so the highest slot is
// also that interval's mean.
function highestSlot(charge, { meter, days }) {
  const { calendar } = meter.site;
  const stretchesOf = timetables(charge)(calendar);
  let highest = 0;
  let peakDay = 0;
  let peakSlot = 0;
  for (const { day, values, slotFlags, highest: highestOfDay } of days) {
    if (highestOfDay <= highest) continue;
    for (const { start, end } of stretchesOf(day)) {
      for (let slot = start; slot < end; slot += 1) {
        if (values[slot] <= highest || slotFlags[slot] & ESTIMATED) continue;
        highest = values[slot];
        peakDay = day;
        peakSlot = slot;
      }
    }
  }
  return { highest, at: highest > 0 ? calendar.startOfDay(peakDay) + peakSlot * SLOT : null };
}

export function demandCharge(charge, span) {
  const { meter, share } = span;
  const { highest, at } = highestSlot(charge, span);
  const unitSize = unitFamily(meter.unit) === 'energy' ? convertUnit(1, meter.unit, 'kWh') : 1;
  const peak = roundProduct([highest, HOUR / SLOT, meter.multiplier, unitSize, 1 / MICRO], 3);
  const unit = liveUnit(meter.unit);
  const scaled = share === 1 ? '' : `, × ${share} of the month`;
  return [
    {
      description: charge.name,
      quantity: roundProduct([peak, share], 3),
      unit,
      unitPrice: charge.price,
      note:
        at && `Peak ${measure(peak, unit)} on ${nameOfInstant(meter.site.calendar, at)}${scaled}`,
    },
  ];
}
