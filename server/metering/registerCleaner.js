import { DAY, MINUTE } from '../support/calendar.js';
import { toMicro } from './amounts.js';
import { flagsOf, MeasureList } from './measureList.js';

const CLIMBS_TO_CONFIRM = 2;
const NEVER_A_GAP = 20 * MINUTE;
const GAP_IN_USUAL_STEPS = 1.5;
const STEPS_TO_SHOW_PACE = 3;

// An unknown number is NaN here and null when saved: fields that only hold numbers change in place.
class CleanerState {
  constructor({ at, value, lastStep, stepBefore, held = [], fellAt = null, restart = null }) {
    this.at = at ?? NaN; // The last good read, and its value.
    this.value = value ?? NaN;
    this.lastStep = lastStep ?? NaN; // The last two steps' lengths: how often the meter is read.
    this.stepBefore = stepBefore ?? NaN;
    this.held = held; // A meter's first steps, which wait until they show that pace between them.
    this.fellAt = fellAt;
    this.restart = restart; // Reads near zero that may turn out to follow a reset or a wrap.
  }

  get isFresh() {
    return Number.isNaN(this.at);
  }
}

/**
 * Turns register reads, given in time order, into `steps` of use. It can be saved between any two
 * reads and resumed from there.
 */
export class RegisterCleaner {
  #wrapsAt;
  #swaps;
  #state;

  constructor({ wrapsAt, swaps = [] }, saved, steps = new MeasureList()) {
    this.steps = steps;
    this.#wrapsAt = wrapsAt;
    this.#state = new CleanerState(JSON.parse(saved ?? '{}'));
    this.#swaps = swaps.filter((swap) => this.#state.isFresh || swap.at > this.#state.at);
  }

  save() {
    return JSON.stringify(this.#state);
  }

  /** The read up to which steps have been given out, and since when reads have been too low. */
  get position() {
    const { at, value, fellAt, held, isFresh } = this.#state;
    if (isFresh) return { at: null, value: null, fellAt };
    return { at: held?.[0]?.from ?? at, value: held?.[0]?.opening ?? value, fellAt };
  }

  #read(at, value) {
    while (this.#swaps.length > 0 && this.#swaps[0].at <= at) this.#swap();
    // A read at the very moment of a swap could be of either meter, so the swap's figures stand.
    if (at !== this.#state.at) this.#take(at, value);
  }

  /** Reads a page's series, from index `first` up to `end`. */
  readPage({ start, registers: { times, values } }, first = 0, end = times.length) {
    for (let index = first; index < end; index += 1)
      this.#read(start + times[index], values[index]);
  }

  /** There are no more reads. */
  finish() {
    while (this.#swaps.length > 0) this.#swap();
    this.#assumeWrap();
    if (this.#state.held) this.#releaseHeld();
  }

  #swap() {
    const { at, closing, opening } = this.#swaps.shift();
    this.#take(at, closing);
    this.#assumeWrap();
    this.#settle(at, opening);
  }

  #take(at, value) {
    const state = this.#state;
    if (state.isFresh) this.#settle(at, value);
    else if (value >= state.value) this.#step(at, value, toMicro(value) - toMicro(state.value));
    else this.#fall(at, value);
  }

  #fall(at, value) {
    const state = this.#state;
    state.fellAt ??= at;
    const { restart } = state;
    const latest = restart?.reads.at(-1).value;
    if (restart && value >= latest) {
      // Of a run of equal reads only the ends matter.
      if (value === latest && restart.reads.at(-2)?.value === latest) restart.reads.pop();
      restart.reads.push({ at, value });
      if (value > latest) restart.climbs += 1;
      if (restart.climbs === CLIMBS_TO_CONFIRM) this.#acceptRestart();
      return;
    }
    const range = this.#wrapsAt;
    const wrapped = Boolean(range) && state.value >= range * 0.9 && value < range / 10;
    const isNearZero = wrapped || value < state.value / 10;
    state.restart = isNearZero ? { wrapped, climbs: 0, reads: [{ at, value }] } : null;
  }

  /** A wrap counts at once, where a reset must be confirmed. A return to the old high undoes it. */
  #assumeWrap() {
    if (this.#state.restart?.wrapped) this.#acceptRestart();
  }

  #acceptRestart() {
    const state = this.#state;
    const { wrapped, reads } = state.restart;
    const [first, ...later] = reads;
    const toTheTop = wrapped ? Math.max(0, toMicro(this.#wrapsAt) - toMicro(state.value)) : 0;
    this.#step(first.at, first.value, toTheTop + toMicro(first.value), !wrapped);
    for (const { at, value } of later) this.#take(at, value);
  }

  #step(to, closing, amount, reset = false) {
    const { at: from, value: opening, held } = this.#state;
    if (held) this.#hold({ from, to, amount, opening, closing, estimated: false, reset });
    else this.steps.add(from, to, amount, flagsOf(this.#isGap(to - from), reset), opening, closing);
    this.#settle(to, closing);
  }

  #hold(step) {
    if (this.#state.held.push(step) === STEPS_TO_SHOW_PACE) this.#releaseHeld();
  }

  #releaseHeld() {
    const { held } = this.#state;
    const pace = Math.min(DAY, ...held.map(({ from, to }) => to - from));
    Object.assign(this.#state, { lastStep: pace, stepBefore: pace, held: null });
    for (const step of held) {
      step.estimated = this.#isGap(step.to - step.from);
      this.steps.addMeasure(step);
    }
  }

  /** Judges a step by the pace so far, and takes its length into that pace. */
  #isGap(length) {
    const state = this.#state;
    const usual = Math.min(state.lastStep, state.stepBefore, DAY);
    state.stepBefore = state.lastStep;
    state.lastStep = length;
    return length > NEVER_A_GAP && length > usual * GAP_IN_USUAL_STEPS;
  }

  #settle(at, value) {
    const state = this.#state;
    state.at = at;
    state.value = value;
    state.fellAt = null;
    state.restart = null;
  }
}
