import { openBackOffice } from '../../backOffice/backOffice.js';
import { buildServer } from '../../http/buildServer.js';

// Later than any step that they would get in the way of.
const LAST = [
  /^DELETE .*\/.*\/.*\/:/,
  /^DELETE /,
  /\/approve$/,
  /\/publish$/,
  /\/send$/,
  /\/retry$/,
];
const turnOf = ({ method, name }) =>
  method === 'GET' ? -2 : LAST.findIndex((pattern) => pattern.test(name));

/** Every route that the server registers under /api, in an order in which each can do its work. */
export async function routeTable(platform) {
  const found = [];
  const prepare = (app) => app.addHook('onRoute', (route) => found.push(route));
  const app = await buildServer(platform, { backOffice: openBackOffice(platform), prepare });
  await app.close();
  return found
    .filter(({ method, url }) => method !== 'HEAD' && url.startsWith('/api/'))
    .map(({ method, url, config, schema = {}, bodyLimit }) => {
      const path = url.slice('/api'.length);
      return { name: `${method} ${path}`, method, path, access: config?.access, schema, bodyLimit };
    })
    .sort((a, b) => turnOf(a) - turnOf(b));
}

const ID_AFTER = {
  sites: 'siteId',
  buildings: 'buildingId',
  floors: 'floorId',
  meters: 'meterId',
  stays: 'stayId',
  tenants: 'tenantId',
  bills: 'issuedBillId',
  'billing-runs': 'runId',
  'alarm-rules': 'ruleId',
  alarms: 'alarmId',
};

function exampleParams({ name, path }, ids) {
  const pairs = [...path.matchAll(/([\w-]+)\/:(\w+)/g)].map(([, collection, param]) => {
    const id = ids[param === 'id' ? ID_AFTER[collection] : param];
    if (!id) throw new Error(`${name}: add a record for :${param} to the busy harbour.`);
    return [param, id];
  });
  return Object.fromEntries(pairs);
}

/** Believable values for a busy harbour, by the name of the field. */
export const exampleFields = (ids) => ({
  ...ids,
  ids: [ids.alarmId],
  scopeId: ids.siteId,
  period: '2020-02',
  date: '2020-02-01',
  from: '2020-02-01',
  to: '2020-02-29',
  at: '2020-03-12 09:00',
  email: 'lee@harbour.example',
  password: 'tide tables at dawn',
  readings: [{ serial: 'E-1', at: '2020-03-14T00:00:00Z', register: 90 }],
});

function exampleOf(schema, fields) {
  if (schema.enum) return schema.enum[0];
  if (schema.type !== 'object')
    return { string: 'text', array: [], boolean: true }[schema.type] ?? 1;
  const valueOf = (name) => fields[name] ?? exampleOf(schema.properties[name], fields);
  return Object.fromEntries((schema.required ?? []).map((name) => [name, valueOf(name)]));
}

// What a route needs that its schema cannot say.
const ALSO_NEEDED = {
  'GET /readings': ({ meterId }) => ({ query: { meterId } }),
  'POST /meters/:id/stays': ({ tenantId }) => ({ body: { tenantId } }),
  'POST /billing-runs/:id/acknowledge': () => ({ body: { kind: 'estimate' } }),
};

/** `{params, query, body}` that fit a route's schema and name the records in `ids`. */
export function exampleRequest(route, ids) {
  const { querystring, body } = route.schema;
  const fields = exampleFields(ids);
  const also = ALSO_NEEDED[route.name]?.(ids) ?? {};
  return {
    params: exampleParams(route, ids),
    query: { ...(querystring && exampleOf(querystring, fields)), ...also.query },
    body: body && { ...exampleOf(body, fields), ...also.body },
  };
}

/** Sends it as one of `testApi`'s callers. */
export async function send(app, caller, { method, path }, { params, query, body }, headers) {
  const token = caller.key ?? (await caller.currentToken?.());
  const filled = path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name]));
  return app.inject({
    method,
    url: `/api${filled}?${new URLSearchParams(query)}`,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'content-type': 'application/json' }),
      ...headers,
    },
    payload: JSON.stringify(body),
  });
}
