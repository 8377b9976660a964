import { SLOT } from '../support/calendar.js';
import { packSeries, unpackSeries } from './seriesBytes.js';

/** One day's received values of one kind, in time order. Times are milliseconds into the UTC day. */
export class Series {
  constructor(bytes, { hasDurations = false } = {}) {
    const [values, times, durations] = bytes
      ? unpackSeries(bytes, hasDurations ? 2 : 1)
      : [[], [], []];
    this.values = values;
    this.times = times;
    this.durations = hasDurations ? durations : null;
  }

  get length() {
    return this.times.length;
  }

  /** Of intervals, in milliseconds from the start of the day. */
  get latestEnd() {
    const { times, durations } = this;
    let end = -Infinity;
    for (let index = 0; index < times.length; index += 1) {
      if (times[index] + durations[index] > end) end = times[index] + durations[index];
    }
    return end;
  }

  toBytes() {
    return packSeries(this.values, this.durations ? [this.times, this.durations] : [this.times]);
  }

  #compare(index, time, duration) {
    return this.times[index] - time || (this.durations ? this.durations[index] - duration : 0);
  }

  /** Adds or corrects a value. False where it was there already. */
  put(time, value, duration) {
    let low = 0;
    let high = this.length;
    if (high === 0 || this.#compare(high - 1, time, duration) < 0) {
      this.times.push(time);
      this.values.push(value);
      this.durations?.push(duration);
      return true;
    }
    while (low < high) {
      const middle = (low + high) >> 1;
      if (this.#compare(middle, time, duration) < 0) low = middle + 1;
      else high = middle;
    }
    if (this.#compare(low, time, duration) === 0) {
      if (this.values[low] === value) return false;
      this.values[low] = value;
      return true;
    }
    this.times.splice(low, 0, time);
    this.values.splice(low, 0, value);
    this.durations?.splice(low, 0, duration);
    return true;
  }

  #isCrowded(most) {
    const { times } = this;
    for (let index = most; index < times.length; index += 1) {
      if (times[index] - times[index - most] < SLOT) return true;
    }
    return false;
  }

  /**
   * Where a slot has more than `most` values, keeps those at the indexes that `choose` gives. Slots
   * that hold any of the newest `spare` values are left whole.
   */
  thin({ most, spare = 0, choose }) {
    if (!this.#isCrowded(most)) return;
    const { times, values } = this;
    let kept = 0;
    const keep = (index) => {
      times[kept] = times[index];
      values[kept] = values[index];
      kept += 1;
    };
    for (let start = 0, end = 0; start < times.length; start = end) {
      const slotEnd = times[start] - (times[start] % SLOT) + SLOT;
      while (end < times.length && times[end] < slotEnd) end += 1;
      if (end - start > most && end <= times.length - spare)
        choose(start, end, values).forEach(keep);
      else for (let index = start; index < end; index += 1) keep(index);
    }
    times.length = kept;
    values.length = kept;
  }
}
