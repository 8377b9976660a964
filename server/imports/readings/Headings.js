import { headingKey } from '../table/readTable.js';

/** What the rows above a table's readings call its columns. `headers` has the nearest row first. */
export class Headings {
  constructor(table, headers) {
    this.table = table;
    this.headers = headers;
    [this.header] = headers;
  }

  textOf(index) {
    return this.header?.cells[index] ?? '';
  }

  /** Columns as a person would pass them, with their headings: `1,2 (Date, Time)`. */
  nameOf(indexes) {
    const texts = indexes.map((index) => this.textOf(index)).filter(Boolean);
    return `${indexes.map((index) => index + 1)}${texts.length > 0 ? ` (${texts.join(', ')})` : ''}`;
  }

  #headed(name) {
    // Exactly first, since "A+" and "A-" differ only in what `headingKey` leaves out.
    for (const keyOf of [(text) => text.trim().toLowerCase(), headingKey]) {
      for (const { cells } of this.headers) {
        const matches = cells.flatMap((text, index) => (keyOf(text) === keyOf(name) ? index : []));
        if (matches.length > 0) return matches;
      }
    }
    return [];
  }

  has(name) {
    return this.#headed(name).length > 0;
  }

  /** The index of the column with this heading, or this number counted from 1. */
  columnOf(name) {
    const { table, header } = this;
    const number = /^\s*[1-9]\d*\s*$/.test(name) && Number(name);
    if (number && table.rows.some(({ cells }) => cells.length >= number)) return number - 1;
    const matches = this.#headed(name);
    if (matches.length === 1) return matches[0];
    if (matches.length > 1) {
      throw table.refuse(header, `several columns are headed "${name}". Give its number.`);
    }
    const known = header ? ` The columns are: ${header.cells.filter(Boolean).join(', ')}.` : '';
    throw table.refuse(header, `there is no column "${name}".${known}`);
  }

  /** The one entry of `choices`, each a list of columns, or a refusal that says how to choose. */
  theOnly(choices, { subject, option, ifNone }) {
    if (choices.length === 1) return choices[0];
    if (choices.length === 0)
      throw this.table.refuse(null, `no column holds ${subject}. ${ifNone}`);
    const options = choices.map((choice) => `${option} ${this.nameOf(choice)}`).join(' or ');
    throw this.table.refuse(this.header, `several columns hold ${subject}. Add ${options}.`);
  }
}
