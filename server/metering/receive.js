import { DAY, HOUR, SLOT } from '../support/calendar.js';
import { pageDayOf } from './page.js';

// An older reading is history being caught up, and says nothing of whether the meter is live.
const LIVE_WITHIN = HOUR;

const earliest = (known, instant) => (known === null || instant < known ? instant : known);
const latest = (known, instant) => (known === null || instant > known ? instant : known);

function widen(span, from, to) {
  if (from < span.from) span.from = from;
  if (to > span.to) span.to = to;
}

function noteArrival(state, seenAt, now) {
  if (now - seenAt < LIVE_WITHIN && seenAt > state.liveSeenAt) {
    const wait = state.liveSeenAt === null ? null : now - state.arrivedAt;
    // The shorter of two waits, so that one outage is not taken for the meter's pace.
    state.usualWait = Math.min(wait, state.lastWait);
    state.lastWait = wait;
    state.liveSeenAt = seenAt;
  }
  state.arrivedAt = now;
}

/**
 * Puts one meter's arrival into its loaded pages and state. Gives how many were
 * new or corrections, and the spans in which intervals and register reads changed.
 */
export function receive({ pages, state }, { times, durations, amounts, powers }, { now, live }) {
  const intervals = { from: Infinity, to: -Infinity };
  const registers = { from: Infinity, to: -Infinity };
  let accepted = 0;
  let newest = -Infinity;
  let overhang = state.intervalOverhang ?? 0;
  let page = null;
  for (let index = 0; index < times.length; index += 1) {
    const at = times[index];
    if (page === null || at >= page.start + DAY) page = pages.open(pageDayOf(at));
    // Times and durations go in as integers, like unpacked ones: mixed arrays are slower.
    const time = (at - page.start) | 0;
    const duration = durations[index];
    const amount = amounts[index];
    const power = powers[index];
    const isInterval = !Number.isNaN(duration);
    let changed = false;
    if (isInterval && page.intervals.put(time, amount, duration >>> 0)) {
      changed = true;
      widen(intervals, at, at + duration);
      overhang = Math.max(overhang, time + duration - DAY);
    }
    if (!isInterval && !Number.isNaN(amount) && page.registers.put(time, amount)) {
      changed = true;
      widen(registers, at, at);
    }
    if (!Number.isNaN(power) && page.powers.put(time, power)) {
      changed = true;
      if (at >= (state.powerAt ?? at)) [state.power, state.powerAt] = [power, at];
    }
    if (!changed) continue;
    accepted += 1;
    page.changed = true;
    newest = Math.max(newest, isInterval ? at + duration : at);
  }
  if (accepted === 0) return { accepted };

  for (const changedPage of pages.changedPages()) {
    changedPage.thin();
    state.firstDay = earliest(state.firstDay, changedPage.day);
    state.lastDay = latest(state.lastDay, changedPage.day);
  }
  const seenAt = Math.min(newest, now);
  state.lastSeenAt = latest(state.lastSeenAt, seenAt);
  if (live) noteArrival(state, seenAt, now);

  if (intervals.from < intervals.to) {
    state.intervalOverhang = overhang;
    // Rounding carries forward, so the later intervals of a page may move by a millionth.
    for (const { start, intervals: series } of pages.changedPages()) {
      widen(intervals, intervals.from, start + series.latestEnd);
    }
  }
  if (registers.from <= registers.to) {
    // Thinning may have dropped other reads in the same slots.
    registers.from -= registers.from % SLOT;
    state.firstRegisterDay = earliest(state.firstRegisterDay, pageDayOf(registers.from));
    state.lastRegisterDay = latest(state.lastRegisterDay, pageDayOf(registers.to));
  }
  return {
    accepted,
    intervals: intervals.from < intervals.to ? intervals : null,
    registers: registers.from <= registers.to ? registers : null,
  };
}
