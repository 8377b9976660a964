import { blanks, prepared } from '../db/prepared.js';
import { groupBy } from '../support/collections.js';
import { dayLists } from './dayRanges.js';
import { Page } from './page.js';

const DAYS_PER_SEARCH = 16;

const pagesOn = prepared((db, meterCount, dayCount) =>
  db
    .selectFrom('readingPages')
    .selectAll()
    .where('meterId', 'in', blanks(meterCount))
    .where('day', 'in', blanks(dayCount)),
);

async function selectPages(db, meterIds, firstDay, lastDay) {
  const rows = [];
  for (const days of dayLists(firstDay, lastDay + 1)) {
    rows.push(await pagesOn(db, [...meterIds, ...days], meterIds.length, days.length));
  }
  return rows.flat();
}

/** One meter's pages, read from the database as far as they are needed. */
export class PageStore {
  #db;
  #meterId;
  #stored;
  #loaded = null;
  #pages = new Map();

  constructor(db, { meterId, firstDay, lastDay }) {
    this.#db = db;
    this.#meterId = meterId;
    this.#stored = { first: firstDay ?? Infinity, last: lastDay ?? -Infinity };
  }

  /** Loads `{store, first, last}` ranges, in one query where they are alike. */
  static async preload(db, wanted) {
    const ranges = wanted
      .map(({ store, first, last }) => ({ store, ...store.#withinStored(first, last) }))
      .filter(({ first, last }) => first <= last);
    for (const group of groupBy(ranges, ({ first, last }) => `${first} ${last}`).values()) {
      const { first, last } = group[0];
      const stores = new Map(group.map(({ store }) => [store.#meterId, store]));
      for (const row of await selectPages(db, [...stores.keys()], first, last)) {
        stores.get(row.meterId).#pages.set(row.day, new Page(row));
      }
      for (const store of stores.values()) store.#loaded = { first, last };
    }
  }

  #withinStored(first, last) {
    return { first: Math.max(first, this.#stored.first), last: Math.min(last, this.#stored.last) };
  }

  async #fetch(first, last) {
    for (const row of await selectPages(this.#db, [this.#meterId], first, last)) {
      this.#pages.set(row.day, new Page(row));
    }
  }

  #has(firstDay, lastDay) {
    const { first, last } = this.#withinStored(firstDay, lastDay);
    return first > last || (this.#loaded?.first <= first && last <= this.#loaded.last);
  }

  /** Extends what is loaded, which is always one unbroken range of days. */
  async load(firstDay, lastDay) {
    if (this.#has(firstDay, lastDay)) return;
    const { first, last } = this.#withinStored(firstDay, lastDay);
    const loaded = this.#loaded ?? { first, last: first - 1 };
    if (first < loaded.first) await this.#fetch(first, loaded.first - 1);
    if (last > loaded.last) await this.#fetch(loaded.last + 1, last);
    this.#loaded = { first: Math.min(first, loaded.first), last: Math.max(last, loaded.last) };
  }

  /** The page of a day that has been loaded, if there is one. */
  get(day) {
    return this.#pages.get(day);
  }

  open(day) {
    if (!this.#pages.has(day)) this.#pages.set(day, new Page({ meterId: this.#meterId, day }));
    return this.#pages.get(day);
  }

  /** The first page that passes `test`, going from day `from` to day `to` by `direction` (±1). */
  async find({ from, to, direction }, test) {
    for (let day = from; (to - day) * direction >= 0; day += direction) {
      if (!this.#has(day, day)) {
        const far = day + direction * DAYS_PER_SEARCH;
        await this.load(Math.min(day, far), Math.max(day, far));
      }
      const page = this.#pages.get(day);
      if (page && test(page)) return page;
    }
    return null;
  }

  changedPages() {
    return [...this.#pages.values()].filter((page) => page.changed);
  }
}
