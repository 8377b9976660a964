import { isDeepStrictEqual } from 'node:util';
import { insertRows } from '../../db/bulk.js';
import { indexBy } from '../../support/collections.js';
import { invalid } from '../../support/errors.js';
import { newId } from '../../support/ids.js';
import { folded } from '../folded.js';

// In the order in which they can be written.
const COLUMNS = {
  sites: 'id ref name type timeZone',
  buildings: 'id siteId name',
  floors: 'id buildingId name planHash',
  tenants: 'id ref name email address taxId',
  tariffs: 'id ref versions',
  meters:
    'id siteId floorId serial name kind unit direction multiplier wrapsAt parentId gateway x y mqtt',
  meterSwaps: 'meterId at closing opening',
  stays: 'id meterId tenantId tariffId startsAt endsAt formerDates',
};

const stored = (value) =>
  typeof value === 'object' && value !== null ? JSON.stringify(value) : (value ?? null);
const byRef = (records) => indexBy(records.values(), (record) => record.ref);
const placeKey = (parent, name) => `${parent.id} ${folded(name)}`;

export function requireKeys(given, keys, subject) {
  const absent = keys.filter((key) => given[key] === undefined);
  if (absent.length > 0) throw invalid(`${subject} is new, so it needs: ${absent.join(', ')}.`);
}

/** A ref that only looks new would split one record in two. */
export function refuseLookalike(ref, lookalike) {
  if (!lookalike) return;
  throw invalid(`"${ref}" and "${lookalike}" differ only in case or spacing. Use one spelling.`);
}

/** Changes to a private copy of an estate, checked as a whole before any is written. */
export class EstateDraft {
  /** What the person should know about a change that went through. */
  notes = [];
  /** Ids of the meters whose stored readings now work out differently. */
  recounted = new Set();
  /** For each table, the records touched and whether each is "created" or "updated". */
  #touched = Object.fromEntries(Object.keys(COLUMNS).map((table) => [table, new Map()]));
  #places = new Map();
  #refs = {};

  constructor(estate) {
    this.orgId = estate.organisation.id;
    this.sites = byRef(estate.sites);
    this.tenants = byRef(estate.tenants);
    this.tariffs = byRef(estate.tariffs);
    this.meters = estate.metersBySerial;
    for (const one of estate.buildings.values())
      this.#places.set(placeKey(one.site, one.name), one);
    for (const one of estate.floors.values()) {
      this.#places.set(placeKey(one.building, one.name), one);
    }
  }

  create(table, fields) {
    const record = { id: newId(), ...fields };
    this.#touched[table].set(record, 'created');
    return record;
  }

  /** A site, tenant, tariff or meter. */
  add(table, ref, fields) {
    this.#refs[table] ??= indexBy(this[table].keys(), folded);
    const lookalike = this.#refs[table].get(folded(ref));
    refuseLookalike(ref, lookalike);
    this.#refs[table].set(folded(ref), ref);
    return this[table].set(ref, this.create(table, fields)).get(ref);
  }

  /** Sets the columns that `fields` gives, and answers which of them changed. */
  update(table, record, fields) {
    const changed = Object.keys(fields).filter(
      (key) => fields[key] !== undefined && !isDeepStrictEqual(fields[key], record[key] ?? null),
    );
    for (const key of changed) record[key] = fields[key];
    if (changed.length > 0 && !this.#touched[table].has(record)) {
      this.#touched[table].set(record, 'updated');
    }
    return changed;
  }

  /** The site, tenant, tariff or meter that `ref` names. */
  find(table, ref) {
    const record = this[table].get(ref);
    if (record) return record;
    const known = this[table].size <= 10 ? [...this[table].keys()].join(', ') : '';
    const wayOut = known
      ? `The ${table} are: ${known}.`
      : `Add it to the setup file under "${table}".`;
    throw invalid(`There is no ${table.slice(0, -1)} "${ref}". ${wayOut}`);
  }

  /** Buildings and floors come into being by being named. */
  floorOf(site, buildingName, floorName) {
    const building = this.#place('buildings', site, buildingName, { siteId: site.id, site });
    return this.#place('floors', building, floorName, { buildingId: building.id, building });
  }

  #place(table, parent, name, fields) {
    const key = placeKey(parent, name);
    if (!this.#places.has(key)) this.#places.set(key, this.create(table, { name, ...fields }));
    return this.#places.get(key);
  }

  /** Writes what changed, and counts it: `{created: {meters: 2, …}, updated: {…}}`. */
  async save(trx) {
    const counts = { created: {}, updated: {} };
    for (const [table, touched] of Object.entries(this.#touched)) {
      const columns = COLUMNS[table].split(' ');
      const rows = [];
      for (const [record, how] of touched) {
        const row = { orgId: this.orgId };
        for (const column of columns) row[column] = stored(record[column]);
        rows.push(row);
        counts[how][table] = (counts[how][table] ?? 0) + 1;
      }
      const replaceOn = table === 'meterSwaps' ? ['meterId', 'at'] : ['id'];
      await insertRows(trx, table, rows, { replaceOn });
    }
    return counts;
  }
}
