import { MICRO } from './amounts.js';
import { MeasureList } from './measureList.js';
import { byStart, OVERLAP_DEPTH } from './overlaps.js';
import { pageDayOf } from './page.js';
import { PageStore } from './pageStore.js';
import { RegisterCleaner } from './registerCleaner.js';

const hasRegisters = (page) => page.hasRegisters;
const hasCleanerState = (page) => page.cleanerState !== null;

export function extentOf(spans) {
  const extent = { from: Infinity, to: -Infinity };
  for (const { from, to } of spans) {
    if (from < extent.from) extent.from = from;
    if (to > extent.to) extent.to = to;
  }
  return extent;
}

export const reachesBeyond = (span, window) => span.from < window.from || span.to > window.to;

function addIntervals(measures, page, window) {
  const { times, values, durations } = page.intervals;
  // Values finer than a millionth carry their rounding forward, so that a day loses nothing.
  let carried = 0;
  for (let index = 0; index < times.length; index += 1) {
    const exact = values[index] * MICRO + carried;
    const amount = Math.round(exact) + 0;
    carried = exact - amount;
    const from = page.start + times[index];
    const to = from + durations[index];
    if (to <= window.from || from >= window.to) continue;
    measures.add(from, to, amount, 0, NaN, NaN);
  }
}

export const newLists = () => ({ steps: new MeasureList(), intervals: new MeasureList() });

/** Everything that one meter has sent, read as measures. */
export class Timeline {
  // The steps from one page to the last read, where `reclean` has just found them.
  #cleaned = null;
  #lists;

  /** Timelines that are worked on one after another may share their `lists`. */
  constructor(db, meter, state, lists = newLists()) {
    this.#lists = lists;
    this.meter = meter;
    this.state = state;
    this.pages = new PageStore(db, state);
  }

  /** The pages that reading `window` will usually need, for `PageStore.preload`. */
  pagesFor({ from, to }) {
    const first = pageDayOf(from - (this.state.intervalOverhang ?? 0));
    return { store: this.pages, first, last: pageDayOf(to) };
  }

  #registerPageFrom(day) {
    const { firstRegisterDay, lastRegisterDay: to } = this.state;
    const from = Math.max(day, firstRegisterDay);
    return this.pages.find({ from, to, direction: 1 }, hasRegisters);
  }

  /** The latest page, up to `day`, from which cleaning can resume; else the first of all. */
  async #resumePoint(day) {
    const { firstRegisterDay: to, lastRegisterDay } = this.state;
    const from = Math.min(day, lastRegisterDay);
    const page = await this.pages.find({ from, to, direction: -1 }, hasCleanerState);
    return page ?? this.#registerPageFrom(to);
  }

  /**
   * Cleans again after register reads between `from` and `to` changed, until the cleaner meets a
   * state that it was in before. Gives the span in which use may have changed, or null.
   */
  async reclean({ from, to }) {
    const { meter, state } = this;
    const { calendar } = meter.site;
    // Use is derived by whole days, so the steps are wanted from the start of this one.
    const first = await this.#resumePoint(pageDayOf(calendar.startOfDay(calendar.dayOf(from))));
    const cleaner = new RegisterCleaner(meter, first.cleanerState, this.#lists.steps.cleared());
    let page = first;
    let lastGoodBefore;
    let lastReadAt;
    for (; page; page = await this.#registerPageFrom(page.day + 1)) {
      const saved = (page === first && page.cleanerState) || cleaner.save();
      if (page.start > to && page.cleanerState === saved) break;
      page.changed ||= page.cleanerState !== saved;
      page.cleanerState = saved;
      const { times } = page.registers;
      const firstChanged = times.findIndex((time) => page.start + time >= from);
      const splitAt = firstChanged === -1 ? times.length : firstChanged;
      cleaner.readPage(page, 0, splitAt);
      if (lastGoodBefore === undefined && firstChanged !== -1) lastGoodBefore = cleaner.position.at;
      cleaner.readPage(page, splitAt);
      lastReadAt = page.start + times.at(-1);
    }
    const start = lastGoodBefore ?? Math.min(from, meter.swaps[0]?.at ?? Infinity);
    if (page) return { from: start, to: lastReadAt };

    cleaner.finish();
    this.#cleaned = { day: first.day, steps: cleaner.steps };
    const { at, value, fellAt } = cleaner.position;
    const end = Math.max(at, state.registerAt ?? at);
    Object.assign(state, { register: value, registerAt: at, fellAt });
    return end > start ? { from: start, to: end } : null;
  }

  /** Every step from the one that reaches `from` to the one that reaches `to`, and some more. */
  async #stepsAround({ from, to }) {
    let page = await this.#resumePoint(pageDayOf(from));
    if (this.#cleaned?.day <= page.day) return this.#cleaned.steps;
    const cleaner = new RegisterCleaner(this.meter, page.cleanerState);
    for (; page; page = await this.#registerPageFrom(page.day + 1)) {
      cleaner.readPage(page);
      if (cleaner.position.at >= to) return cleaner.steps;
    }
    cleaner.finish();
    return cleaner.steps;
  }

  async #registerSteps(window) {
    if (this.state.firstRegisterDay === null) return new MeasureList();
    return (await this.#stepsAround(window)).trimmedTo(window);
  }

  async #intervals(window) {
    const { from, to } = window;
    const intervals = this.#lists.intervals.cleared();
    if (this.state.intervalOverhang === null) return intervals;
    const [first, last] = [pageDayOf(from - this.state.intervalOverhang), pageDayOf(to - 1)];
    await this.pages.load(first, last);
    for (let day = first; day <= last; day += 1) {
      const page = this.pages.get(day);
      if (page) addIntervals(intervals, page, window);
    }
    return intervals;
  }

  async #overlapping(window) {
    const steps = await this.#registerSteps(window);
    const intervals = await this.#intervals(window);
    if (steps.length === 0) return intervals;
    if (intervals.length === 0) return steps;
    return MeasureList.of([...steps.toArray(), ...intervals.toArray()].sort(byStart));
  }

  /**
   * The measures in a window, with those outside it that bear on their shares. The list holds only
   * until the next call.
   */
  async measures(window) {
    let measures = await this.#overlapping(window);
    if (this.state.intervalOverhang === null) return measures;
    for (let depth = 0, covered = window; depth < OVERLAP_DEPTH; depth += 1) {
      const extent = extentOf([covered, measures.extent]);
      if (!reachesBeyond(extent, covered)) break;
      measures = await this.#overlapping((covered = extent));
    }
    return measures;
  }
}
