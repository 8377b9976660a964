import { pageOf, pageQuery } from '../http/paging.js';
import * as s from '../http/schemas.js';

const optional = (longest, description) => ({ ...s.nullable(s.typed(longest, 0)), description });
const localTime = (description) =>
  optional(40, `${description}, as YYYY-MM-DD or YYYY-MM-DD HH:MM on the site's clocks`);

const stayTerms = {
  tariffId: optional(100, 'A stay with no tariff cannot be billed'),
  from: localTime('The first day or moment'),
  to: localTime('The last day, or the moment of leaving'),
};

const tenant = s.object({ id: s.text, ref: s.text, name: s.text, email: s.nullable(s.text) });
const swap = s.object({ id: s.text, at: s.timestamp, closing: s.number, opening: s.number });
const stay = s.object({
  id: s.text,
  meterId: s.text,
  tenantId: s.text,
  tenantName: s.text,
  tariffId: s.nullable(s.text),
  tariffRef: s.nullable(s.text),
  state: s.oneOf(['past', 'current', 'future']),
  from: stayTerms.from,
  to: stayTerms.to,
  startsAt: s.timestamp,
  endsAt: s.nullable(s.timestamp),
});

const route = (summary, answer, schema) => ({
  config: { access: 'operator' },
  schema: { summary, ...schema, response: answer ? { 200: answer } : { 204: s.noContent } },
});
const list = (summary, item, schema) =>
  route(summary, pageOf(item), { querystring: s.object(pageQuery), ...schema });
const params = s.byId;

export const listTenants = list('Tenants, by name', tenant, {
  querystring: s.object({ ...pageQuery, search: s.typed(200, 0) }),
});
export const getTenant = route('A tenant', tenant, { params });
export const inviteTenant = route(
  "Make a link that signs a tenant's person in, once",
  s.object({ email: s.text, code: s.text, link: s.text, expiresAt: s.timestamp }),
  { params, body: s.object({ email: s.typed(254) }, ['email']) },
);
export const listTariffs = list('Tariffs, by ref', s.object({ id: s.text, ref: s.text }));

export const listStays = list("A meter's stays, latest first", stay, { params });
export const moveIn = route('Move a tenant in', stay, {
  params,
  body: s.object(
    {
      tenantId: optional(100, 'An existing tenant'),
      tenantName: optional(200, 'Without tenantId: the name of a new tenant'),
      email: optional(254, "Where a new tenant's bills are sent"),
      ...stayTerms,
    },
    ['from'],
  ),
});
export const changeStay = route('Move a tenant out, or correct a stay', stay, {
  description: 'A field that is absent is kept. A null `to` reopens the stay.',
  params,
  body: s.object(stayTerms),
});
export const removeStay = route('Remove a stay that was entered by mistake', null, { params });

export const listSwaps = list("A meter's swaps, latest first", swap, { params });
export const recordSwap = route('Record that a meter was replaced', swap, {
  params,
  body: s.object({ at: localTime('When'), closing: s.number, opening: s.number }, [
    'at',
    'closing',
    'opening',
  ]),
});
export const removeSwap = route('Remove a swap that was recorded by mistake', null, {
  params: s.object({ id: s.id, swapId: s.id }, ['id', 'swapId']),
});
