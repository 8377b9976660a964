import Big from 'big.js';
import { roundTo } from '#rules/money';
import { convertUnit, liveUnit, unitFamily } from '#rules/units';
import { quantityOf } from '../../metering/amounts.js';
import { ESTIMATED } from '../../metering/slots.js';
import { HOUR, SLOT } from '../../support/calendar.js';
import { measure, nameOfInstant } from '../wording.js';
import { timetableOf } from './clockBands.js';

// A meter with a longer interval has it spread evenly over its slots, so the highest slot is
// also that interval's mean.
function highestSlot(when, { meter, days }) {
  const { calendar } = meter.site;
  const stretchesOf = timetableOf([when], calendar);
  let highest = 0;
  let at = null;
  for (const { day, values, slotFlags } of days) {
    for (const { start, end } of stretchesOf(day)) {
      for (let slot = start; slot < end; slot += 1) {
        if (values[slot] <= highest || slotFlags[slot] & ESTIMATED) continue;
        highest = values[slot];
        at = calendar.startOfDay(day) + slot * SLOT;
      }
    }
  }
  return { highest, at };
}

export function demandCharge({ name, price, when }, span) {
  const { meter, share } = span;
  const { highest, at } = highestSlot(when, span);
  const perHour = quantityOf(meter, highest * (HOUR / SLOT)).toNumber();
  const isEnergy = unitFamily(meter.unit) === 'energy';
  const peak = roundTo(isEnergy ? convertUnit(perHour, meter.unit, 'kWh') : perHour, 3);
  const unit = liveUnit(meter.unit);
  const scaled = share === 1 ? '' : `, × ${share} of the month`;
  return [
    {
      description: name,
      quantity: roundTo(new Big(peak).times(share), 3),
      unit,
      unitPrice: price,
      note:
        at && `Peak ${measure(peak, unit)} on ${nameOfInstant(meter.site.calendar, at)}${scaled}`,
    },
  ];
}
