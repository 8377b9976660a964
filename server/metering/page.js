import { DAY } from '../support/calendar.js';
import { Series } from './series.js';

// Chosen by time alone, so the same reads are kept whatever order they come in.
const FIRST_AND_LAST_FOUR = {
  most: 5,
  choose: (start, end) => [start, end - 4, end - 3, end - 2, end - 1],
};

// Enough to tell whether power crossed a threshold within the slot.
const ENDS_AND_EXTREMES = {
  most: 4,
  // Alarms need to know exactly when a recent crossing happened.
  spare: 64,
  choose(start, end, values) {
    let lowest = start;
    let highest = start;
    for (let index = start; index < end; index += 1) {
      if (values[index] <= values[lowest]) lowest = index;
      if (values[index] >= values[highest]) highest = index;
    }
    return [...new Set([start, lowest, highest, end - 1])].sort((a, b) => a - b);
  },
};

export const pageDayOf = (instant) => Math.floor(instant / DAY);

/** What one meter sent for one UTC day. Each series is unpacked when it is first used. */
export class Page {
  #row;
  #registers;
  #intervals;
  #powers;
  changed = false;

  constructor(row) {
    this.#row = row;
    this.day = row.day;
    this.start = row.day * DAY;
    /** The register cleaner's state on reaching this page; null where it has none yet. */
    this.cleanerState = row.cleanerState ?? null;
  }

  get registers() {
    return (this.#registers ??= new Series(this.#row.registers));
  }

  get intervals() {
    return (this.#intervals ??= new Series(this.#row.intervals, { hasDurations: true }));
  }

  get powers() {
    return (this.#powers ??= new Series(this.#row.powers));
  }

  get hasRegisters() {
    return this.#registers ? this.#registers.length > 0 : this.#row.registers != null;
  }

  thin() {
    this.#registers?.thin(FIRST_AND_LAST_FOUR);
    this.#powers?.thin(ENDS_AND_EXTREMES);
  }

  toRow() {
    const row = this.#row;
    return {
      meterId: row.meterId,
      day: this.day,
      cleanerState: this.cleanerState,
      registers: this.#registers ? this.#registers.toBytes() : row.registers,
      intervals: this.#intervals ? this.#intervals.toBytes() : row.intervals,
      powers: this.#powers ? this.#powers.toBytes() : row.powers,
    };
  }
}
