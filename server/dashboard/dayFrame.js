import { SLOT } from '../support/calendar.js';

const clocksOf = (calendar, day) =>
  Array.from({ length: calendar.slotsIn(day) }, (_, slot) =>
    calendar.clockAt(calendar.startOfDay(day) + slot * SLOT),
  );

/**
 * One zone's today beside the same weekday a week before. The two are matched by the wall clock,
 * since either may be a day on which the clocks change.
 */
export class DayFrame {
  #pastClocks;
  #pastSlots;

  constructor(calendar, now) {
    this.calendar = calendar;
    this.day = calendar.dayOf(now);
    this.pastDay = this.day - 7;
    this.start = calendar.startOfDay(this.day);
    this.end = calendar.startOfDay(this.day + 1);
    this.pastStart = calendar.startOfDay(this.pastDay);
    this.clocks = clocksOf(calendar, this.day);
    this.#pastClocks = clocksOf(calendar, this.pastDay);
    this.#pastSlots = this.clocks.map((clock) => {
      const slot = this.#pastClocks.findIndex((past) => past >= clock);
      return slot < 0 ? this.#pastClocks.length : slot;
    });
  }

  holds(instant) {
    return instant >= this.start && instant < this.end;
  }

  /** When the clocks showed this slot's time a week ago. Null if they skipped it. */
  pastInstantOf(slot) {
    const pastSlot = this.#pastSlots[slot];
    const wasShown = this.#pastClocks[pastSlot] === this.clocks[slot];
    return wasShown ? this.pastStart + pastSlot * SLOT : null;
  }

  /** How many of last week's slots, with a fraction, had passed at this instant's time of day. */
  pastSlotsBy(instant) {
    const position = Math.max(0, instant - this.start) / SLOT;
    const slot = Math.floor(position);
    return this.#pastSlots[slot] + (this.pastInstantOf(slot) === null ? 0 : position - slot);
  }

  /** The days of another zone's `calendar` that overlap these two. */
  daysIn(calendar) {
    const pastEnd = this.calendar.startOfDay(this.pastDay + 1);
    return [this.start, this.end - 1, this.pastStart, pastEnd - 1].map((at) => calendar.dayOf(at));
  }
}
