import { groupBy } from '../../support/collections.js';
import { nameOfSpan } from '../wording.js';
import { demandCharge } from './demandCharge.js';
import { energyCharge } from './energyCharge.js';
import { fixedCharge } from './fixedCharge.js';
import { makeLine } from './lines.js';
import { lengthOf, measured, totalOfDays } from './spans.js';
import { tieredCharge } from './tieredCharge.js';
import { timeOfUseCharge } from './timeOfUseCharge.js';

const CHARGES = {
  energy: energyCharge,
  tiered: tieredCharge,
  timeOfUse: timeOfUseCharge,
  demand: demandCharge,
  fixed: fixedCharge,
};

function priceSpan(measuredSpan, month, isWholeStay) {
  const { meter, from, to, days, version } = measuredSpan;
  const used = measured(meter, totalOfDays(days));
  const { dayCount, share } = lengthOf(measuredSpan, month);
  const span = { meter, from, to, version, used, dayCount, share, lines: [] };
  const dates = isWholeStay ? null : nameOfSpan(span);
  for (const charge of version?.charges ?? []) {
    for (const line of CHARGES[charge.type](charge, { meter, days, used, dayCount, share })) {
      line.kind = charge.type;
      line.meterId = meter.id;
      line.taxRate = version.taxRate;
      line.note = dates && line.note ? `${dates}. ${line.note}` : (dates ?? line.note);
      span.lines.push(makeLine(line));
    }
  }
  return span;
}

/** One meter's measured spans as priced stays: `{tenant, meter, from, to, days, spans}`. */
export function priceMeter(spans, month) {
  const occupied = spans.filter((span) => span.stay);
  return [...groupBy(occupied, (span) => span.stay)].map(([{ tenant, meter }, parts]) => ({
    tenant,
    meter,
    from: parts[0].from,
    to: parts.at(-1).to,
    days: parts.length === 1 ? parts[0].days : parts.flatMap((span) => span.days),
    spans: parts.map((span) => priceSpan(span, month, parts.length === 1)),
  }));
}
