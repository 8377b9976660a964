import { SLOT } from '../support/calendar.js';
import { amountBefore, MICRO, partBefore, toMicro } from './amounts.js';
import { withoutOverlaps } from './overlaps.js';
import { dayFromSlots, KNOWN, packSlots, PARTIAL, RESET } from './slots.js';

// Typed arrays cost more to make than to fill, so each length of day has one set to work in.
const worksheets = new Map();

function blankWorksheet(count) {
  if (!worksheets.has(count)) {
    worksheets.set(count, {
      values: new Float64Array(count),
      covered: new Float64Array(count),
      slotFlags: new Uint8Array(count),
    });
  }
  const sheet = worksheets.get(count);
  sheet.values.fill(0);
  sheet.covered.fill(0);
  sheet.slotFlags.fill(0);
  return sheet;
}

/** Spreads what pieces from index `first` on measured between two instants of one day. */
function spreadOverSlots({ values, covered, slotFlags }, origin, pieces, first, from, to) {
  let slot = 0;
  let slotEnd = origin + SLOT;
  for (let index = first; index < pieces.length; index += 1) {
    const pieceFrom = pieces.from(index);
    if (pieceFrom >= to) break;
    const pieceTo = pieces.to(index);
    const amount = pieces.amount(index);
    const flags = KNOWN | pieces.flags(index);
    const end = Math.min(pieceTo, to);
    let start = Math.max(pieceFrom, from);
    let spent = partBefore(start, pieceFrom, pieceTo, amount);
    while (start < end) {
      for (; slotEnd <= start; slotEnd += SLOT) slot += 1;
      const next = Math.min(slotEnd, end);
      const spentByNext = partBefore(next, pieceFrom, pieceTo, amount);
      values[slot] += spentByNext - spent;
      covered[slot] += next - start;
      slotFlags[slot] |= next === pieceTo ? flags : flags & ~RESET;
      start = next;
      spent = spentByNext;
    }
  }
  for (slot = 0; slot < values.length; slot += 1) {
    if (slotFlags[slot] && covered[slot] < SLOT) slotFlags[slot] |= PARTIAL;
  }
}

const partOfDay = (calendar, day, window) => ({
  from: Math.max(calendar.startOfDay(day), window.from),
  to: Math.min(calendar.startOfDay(day + 1), window.to),
});

function registerAt(step, instant, wrapsAt) {
  if (instant <= step.from) return step.opening;
  const micro = toMicro(step.closing) - (step.amount - amountBefore(step, instant));
  return (micro < 0 ? micro + toMicro(wrapsAt) : micro) / MICRO;
}

/** Gives each day that register steps touch the register at its two ends. */
function addEndReads(rows, { site: { calendar }, wrapsAt }, measures, window) {
  let first = 0;
  for (const row of rows) {
    const { from, to } = partOfDay(calendar, row.day, window);
    for (; first < measures.length; first += 1) {
      if (measures.isRegisterStep(first) && measures.to(first) > from) break;
    }
    let last = null;
    for (let index = first; index < measures.length && measures.from(index) < to; index += 1) {
      if (measures.isRegisterStep(index)) last = index;
    }
    if (last === null) continue;
    row.opening = registerAt(measures.get(first), from, wrapsAt);
    row.closing = registerAt(measures.get(last), to, wrapsAt);
    first = last;
  }
}

/** A meter's use within a window, as a row of `meterDays` for each day that the window touches. */
export function spreadOverDays(meter, measures, window) {
  const { calendar } = meter.site;
  const lastDay = calendar.dayOf(window.to - 1);
  const pieces = withoutOverlaps(measures);
  const rows = [];
  let first = 0;
  for (let day = calendar.dayOf(window.from); day <= lastDay; day += 1) {
    const { from, to } = partOfDay(calendar, day, window);
    while (first < pieces.length && pieces.to(first) <= from) first += 1;
    const sheet = blankWorksheet(calendar.slotsIn(day));
    spreadOverSlots(sheet, calendar.startOfDay(day), pieces, first, from, to);
    const { total, flags, knownSlots } = dayFromSlots(day, sheet.values, sheet.slotFlags);
    const slots = packSlots(sheet);
    rows.push({
      meterId: meter.id,
      day,
      total,
      flags,
      knownSlots,
      opening: null,
      closing: null,
      slots,
    });
  }
  addEndReads(rows, meter, measures, window);
  return rows;
}
