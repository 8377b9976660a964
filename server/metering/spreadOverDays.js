import { SLOT } from '../support/calendar.js';
import { amountBefore, MICRO, toMicro } from './amounts.js';
import { isRegisterStep, withoutOverlaps } from './overlaps.js';
import { dayFromSlots, ESTIMATED, KNOWN, PARTIAL, RESET } from './slots.js';

function spreadOverSlots(pieces, { from, to }, origin, count) {
  const buffer = new ArrayBuffer(count * 13);
  const values = new Float64Array(buffer, 0, count);
  const covered = new Uint32Array(buffer, count * 8, count);
  const flags = new Uint8Array(buffer, count * 12, count);
  for (const piece of pieces) {
    const end = Math.min(piece.to, to);
    const flag = piece.estimated ? KNOWN | ESTIMATED : KNOWN;
    let start = Math.max(piece.from, from);
    let spent = amountBefore(piece, start);
    for (let slot = Math.floor((start - origin) / SLOT); start < end; slot += 1) {
      const next = Math.min(origin + (slot + 1) * SLOT, end);
      const spentByNext = amountBefore(piece, next);
      values[slot] += spentByNext - spent;
      covered[slot] += next - start;
      flags[slot] |= piece.reset && next === piece.to ? flag | RESET : flag;
      start = next;
      spent = spentByNext;
    }
  }
  for (let slot = 0; slot < count; slot += 1) {
    if (flags[slot] && covered[slot] < SLOT) flags[slot] |= PARTIAL;
  }
  return { values, flags };
}

function registerAt(step, instant, wrapsAt) {
  if (instant <= step.from) return step.opening;
  const micro = toMicro(step.closing) - (step.amount - amountBefore(step, instant));
  return (micro < 0 ? micro + toMicro(wrapsAt) : micro) / MICRO;
}

/** A meter's use within a window, as a row for each site-local day that the window touches. */
export function spreadOverDays(meter, measures, window) {
  const { calendar } = meter.site;
  const firstDay = calendar.dayOf(window.from);
  const endDay = calendar.dayOf(window.to - 1) + 1;
  const origin = calendar.startOfDay(firstDay);
  const slotAtStartOf = (day) => (calendar.startOfDay(day) - origin) / SLOT;
  const pieces = withoutOverlaps(measures);
  const { values, flags } = spreadOverSlots(pieces, window, origin, slotAtStartOf(endDay));

  const rows = [];
  for (let day = firstDay; day < endDay; day += 1) {
    const range = [slotAtStartOf(day), slotAtStartOf(day + 1)];
    rows.push(dayFromSlots(day, values.subarray(...range), flags.subarray(...range)));
  }

  const steps = measures.filter(isRegisterStep);
  let first = 0;
  for (const row of rows) {
    const from = Math.max(calendar.startOfDay(row.day), window.from);
    const to = Math.min(calendar.startOfDay(row.day + 1), window.to);
    while (first < steps.length && steps[first].to <= from) first += 1;
    if (first === steps.length || steps[first].from >= to) continue;
    let last = first;
    while (last + 1 < steps.length && steps[last + 1].from < to) last += 1;
    row.opening = registerAt(steps[first], from, meter.wrapsAt);
    row.closing = registerAt(steps[last], to, meter.wrapsAt);
  }
  return rows;
}
