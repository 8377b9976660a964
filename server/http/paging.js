import { invalid } from '../support/errors.js';
import { arrayOf, nullable, object, text, typed } from './schemas.js';

export const pageQuery = {
  cursor: typed(400),
  limit: { type: 'integer', minimum: 1, maximum: 500, default: 100 },
};

export const pageOf = (item, extra) =>
  object({ items: arrayOf(item), next: nullable(text), ...extra });

const badCursor = () => invalid('That cursor did not come from this list.', 'bad_cursor');

function offsetOf(cursor = '0') {
  if (!/^\d{1,9}$/.test(cursor)) throw badCursor();
  return Number(cursor);
}

/** A page of a list that is already in memory. */
export function pageOfArray(items, { cursor, limit }) {
  const end = offsetOf(cursor) + limit;
  return { items: items.slice(end - limit, end), next: end < items.length ? `${end}` : null };
}

/** A page of a query that has an order. */
export async function pageOfQuery(query, { cursor, limit }) {
  const offset = offsetOf(cursor);
  const rows = await query
    .limit(limit + 1)
    .offset(offset)
    .execute();
  return { items: rows.slice(0, limit), next: rows.length > limit ? `${offset + limit}` : null };
}

/** A page of a query, by an integer `column` falling and then `id`, steady while rows are added. */
export async function pageNewestFirst(query, column, { cursor, limit }) {
  let page = query.orderBy(column, 'desc').orderBy('id', 'desc');
  if (cursor) {
    const [, position, id] = /^(\d{1,15})_([\w-]+)$/.exec(cursor) ?? [];
    if (!id) throw badCursor();
    page = page.where((row) =>
      row(row.refTuple(column, 'id'), '<', row.tuple(Number(position), id)),
    );
  }
  const rows = await page.limit(limit + 1).execute();
  const last = rows[limit - 1];
  return {
    items: rows.slice(0, limit),
    next: rows.length > limit ? `${last[column]}_${last.id}` : null,
  };
}
