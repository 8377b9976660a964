import { ESTIMATED, RESET } from './slots.js';

// From, to, amount, flags, opening and closing. An interval's last two are NaN.
const WIDTH = 6;

export const flagsOf = (estimated, reset) => (estimated ? ESTIMATED : 0) | (reset ? RESET : 0);

/**
 * A measure is an amount of use between two instants: an interval, or a step from one register read
 * to the next. These are in order of their starts, and held as plain numbers: a write derives whole
 * days, and an object for each measure would be most of its garbage.
 */
export class MeasureList {
  #numbers = [];
  #offset = 0;
  length = 0;

  static of(measures) {
    const list = new MeasureList();
    for (const measure of measures) list.addMeasure(measure);
    return list;
  }

  /** Empties the list, and keeps its memory for the next measures. */
  cleared() {
    this.length = 0;
    return this;
  }

  add(from, to, amount, flags, opening, closing) {
    const numbers = this.#numbers;
    const place = this.#offset + this.length * WIDTH;
    numbers[place] = from;
    numbers[place + 1] = to;
    numbers[place + 2] = amount;
    numbers[place + 3] = flags;
    numbers[place + 4] = opening;
    numbers[place + 5] = closing;
    this.length += 1;
  }

  addMeasure({ from, to, amount, estimated, reset, opening, closing }) {
    this.add(from, to, amount, flagsOf(estimated, reset), opening ?? NaN, closing ?? NaN);
  }

  #number(index, column) {
    return this.#numbers[this.#offset + index * WIDTH + column];
  }

  from(index) {
    return this.#number(index, 0);
  }

  to(index) {
    return this.#number(index, 1);
  }

  amount(index) {
    return this.#number(index, 2);
  }

  /** `ESTIMATED` and `RESET`, as a slot has them. */
  flags(index) {
    return this.#number(index, 3);
  }

  isRegisterStep(index) {
    return !Number.isNaN(this.#number(index, 5));
  }

  get(index) {
    const isStep = this.isRegisterStep(index);
    return {
      from: this.from(index),
      to: this.to(index),
      amount: this.amount(index),
      opening: isStep ? this.#number(index, 4) : null,
      closing: isStep ? this.#number(index, 5) : null,
      estimated: (this.flags(index) & ESTIMATED) !== 0,
      reset: (this.flags(index) & RESET) !== 0,
    };
  }

  toArray() {
    return Array.from({ length: this.length }, (_, index) => this.get(index));
  }

  get extent() {
    let to = -Infinity;
    for (let index = 0; index < this.length; index += 1) {
      if (this.to(index) > to) to = this.to(index);
    }
    return { from: this.length > 0 ? this.from(0) : Infinity, to };
  }

  get hasOverlap() {
    for (let index = 1; index < this.length; index += 1) {
      if (this.from(index) < this.to(index - 1)) return true;
    }
    return false;
  }

  get resets() {
    const resets = [];
    for (let index = 0; index < this.length; index += 1) {
      if (this.flags(index) & RESET) resets.push(this.get(index));
    }
    return resets;
  }

  /** A view, not to be added to, without the measures at either end that miss a window. */
  trimmedTo({ from, to }) {
    let [first, end] = [0, this.length];
    while (first < end && this.to(first) <= from) first += 1;
    while (first < end && this.from(end - 1) >= to) end -= 1;
    const view = new MeasureList();
    view.#numbers = this.#numbers;
    view.#offset = this.#offset + first * WIDTH;
    view.length = end - first;
    return view;
  }
}
