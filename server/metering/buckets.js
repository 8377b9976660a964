import { dateOfDay, dayOfDate, SLOT } from '../support/calendar.js';
import { MICRO } from './amounts.js';
import { ESTIMATED, KNOWN } from './slots.js';

const FIRST_DAY_OF = {
  day: (day) => day,
  month: (day) => dayOfDate(`${dateOfDay(day).slice(0, 7)}-01`),
  year: (day) => dayOfDate(`${dateOfDay(day).slice(0, 4)}-01-01`),
};

/** Adds up day rows by 15 minutes, day, month or year of a site's calendar. */
export class Buckets {
  #calendar;
  #firstDay;
  #starts = [];
  #bucketOfDay = [];

  constructor(calendar, { interval, firstDay, endDay }) {
    this.#calendar = calendar;
    this.#firstDay = firstDay;
    this.needsSlots = interval === '15m';
    const starts = this.#starts;
    for (let day = firstDay; day < endDay; day += 1) {
      if (this.needsSlots) {
        this.#bucketOfDay.push(starts.length);
        const end = calendar.startOfDay(day + 1);
        for (let start = calendar.startOfDay(day); start < end; start += SLOT) starts.push(start);
      } else {
        const start = calendar.startOfDay(FIRST_DAY_OF[interval](day));
        if (start !== starts.at(-1)) starts.push(start);
        this.#bucketOfDay.push(starts.length - 1);
      }
    }
    this.sums = new Float64Array(starts.length);
    this.flags = new Uint8Array(starts.length);
  }

  /** `scale` takes the row's amounts to millionths of the answer's unit. */
  add(row, scale) {
    const { sums, flags } = this;
    const first = this.#bucketOfDay[row.day - this.#firstDay];
    if (!this.needsSlots) {
      sums[first] += row.total * scale;
      flags[first] |= row.flags;
      return;
    }
    const { values, slotFlags } = row;
    for (let slot = 0; slot < values.length; slot += 1) {
      sums[first + slot] += values[slot] * scale;
      flags[first + slot] |= slotFlags[slot];
    }
  }

  toSeries() {
    const { sums, flags } = this;
    return {
      total: Math.round(sums.reduce((sum, amount) => sum + amount, 0)) / MICRO,
      items: this.#starts.map((start, index) => ({
        start: this.#calendar.isoAt(start),
        value: flags[index] & KNOWN ? Math.round(sums[index]) / MICRO : null,
        estimated: Boolean(flags[index] & ESTIMATED),
      })),
    };
  }
}
