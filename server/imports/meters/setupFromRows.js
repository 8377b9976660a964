import { folded } from '../../estate/folded.js';
import { groupBy } from '../../support/collections.js';

/** Gives a function from a cell to the ref that it means: a ref or a name, in any letter case. */
function refFinder(table, records, subject) {
  const all = [...records.values()];
  const exact = new Set(all.map(({ ref }) => ref));
  const byRef = groupBy(all, ({ ref }) => folded(ref));
  const byName = groupBy(all, ({ name = '' }) => folded(name));
  return (row, text) => {
    if (text === undefined || exact.has(text)) return text;
    const key = folded(text);
    if (!byRef.has(key) && !byName.has(key)) byRef.set(key, [{ ref: text }]);
    const refs = (byRef.get(key) ?? byName.get(key)).map(({ ref }) => ref);
    if (refs.length === 1) return refs[0];
    throw table.refuse(
      row,
      `"${text}" could be the ${subject} ${refs.join(' or ')}. Give the ref.`,
    );
  };
}

/** The setup document that a spreadsheet's records stand for, and the row behind each of its parts. */
export function setupFromRows(table, records, estate) {
  const siteRef = refFinder(table, estate.sites, 'site');
  const tenantRef = refFinder(table, estate.tenants, 'tenant');
  const tariffRef = refFinder(table, estate.tariffs, 'tariff');
  const [meters, tenants, rowOf] = [new Map(), new Map(), new Map()];

  /** A meter or tenant may be on many rows, which must agree wherever they both say something. */
  function gather(entries, id, fields, row) {
    if (!entries.has(id)) rowOf.set(entries.set(id, {}).get(id), row);
    const entry = entries.get(id);
    for (const [key, value] of Object.entries(fields)) {
      if (value === undefined) continue;
      entry[key] ??= value;
      if (entry[key] !== value && folded(`${entry[key]}`) !== folded(`${value}`)) {
        const cause = `the ${key} of ${id} is "${value}" here, but "${entry[key]}" on an earlier row.`;
        throw table.refuse(row, cause);
      }
    }
    return entry;
  }

  for (const { row, fields } of records) {
    const { tenant, tenantName, email, address, taxId, tariff, from, to, ...ofMeter } = fields;
    const meter = gather(
      meters,
      fields.serial,
      { ...ofMeter, site: siteRef(row, fields.site) },
      row,
    );
    const ref = tenantRef(row, tenant ?? tenantName);
    if (!ref && (from || to)) throw table.refuse(row, 'it has dates but no tenant.');
    if (!ref) continue;
    gather(tenants, ref, { ref, name: tenant && tenantName, email, address, taxId }, row);
    const stay = { tenant: ref, tariff: tariffRef(row, tariff), from, to };
    rowOf.set(stay, row);
    (meter.occupancy ??= []).push(stay);
  }

  const knownTenants = new Set([...estate.tenants.values()].map(({ ref }) => ref));
  for (const [ref, tenant] of tenants) if (!knownTenants.has(ref)) tenant.name ??= ref;
  if (estate.sites.size === 1) {
    const [{ ref }] = estate.sites.values();
    for (const meter of meters.values()) meter.site ??= ref;
  }
  const document = {
    organisation: { ref: estate.organisation.ref },
    tenants: [...tenants.values()],
    meters: [...meters.values()],
  };
  return { document, rowOf };
}
