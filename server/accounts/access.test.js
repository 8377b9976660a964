import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertSameRows, rowReader } from '../operations/testing/allRows.js';
import { busyHarbour, NOW } from '../operations/testing/busyHarbour.js';
import { exampleRequest, routeTable, send } from '../operations/testing/routeTable.js';
import { harbour } from '../testing/harbour.js';
import { testApi } from '../testing/testApi.js';
import { ensureAccount } from './accounts.js';
import { startSession } from './sessions.js';

const LET_IN = {
  public: ['nobody', 'newcomer', 'tenant', 'otherTenant', 'operator', 'outsider', 'gateway'],
  session: ['newcomer', 'tenant', 'otherTenant', 'operator', 'outsider'],
  member: ['tenant', 'otherTenant', 'operator', 'outsider'],
  operator: ['operator', 'outsider'],
  tenant: ['tenant', 'otherTenant'],
  gateway: ['gateway'],
};

// Opening a route to anyone but operators has to be said twice: at the route, and here.
const OPEN_BEYOND_OPERATORS = {
  public: /^(GET \/(ping|openapi\.json)|POST \/crash|(GET|POST) \/auth\/.*)$/,
  session: /^(GET \/me|PUT \/auth\/password)$/,
  member:
    /^(GET \/(meters|bills)(\/:id(\/pdf)?)?|GET \/readings|\w+ \/(notices.*|notification-settings|devices))$/,
  tenant: /^GET \/usage$/,
  gateway: /^POST \/ingest$/,
};

const mentioning = (secrets) => (text) => secrets.some((secret) => text.includes(secret));

async function arrange(t) {
  const api = await testApi(t, { now: NOW });
  const { orgId, ids, ...callers } = await busyHarbour(api);
  // The same refs and serials, as two real organisations may have.
  const outsider = await (await api.setUp(harbour({ ref: 'mall' }))).operator();
  const account = await ensureAccount(api.platform.db, {
    orgId,
    email: 'new@harbour.example',
    name: 'New',
  });
  const { access_token } = await startSession(api.platform, account);
  const newcomer = { currentToken: () => access_token };
  await Promise.all([outsider, callers.otherTenant].map((caller) => caller.currentToken()));
  const { swapId, ...recordIds } = ids;
  return {
    ...api,
    ids,
    callers: { ...callers, outsider, newcomer, nobody: {} },
    hiddenFrom: {
      outsider: [orgId, ...Object.values(recordIds)],
      otherTenant: [
        ids.tenantId,
        ids.meterId,
        ids.stayId,
        ids.billId,
        ids.issuedBillId,
        'chandlery',
      ],
    },
  };
}

/** The route's example, and the same with each filter that it takes set to a real record. */
function requestsFor(route, ids) {
  const example = exampleRequest(route, ids);
  const filters = Object.keys(route.schema.querystring?.properties ?? {}).filter(
    (name) => ids[name],
  );
  const { meterId, ...unfiltered } = example.query;
  return [
    example,
    ...filters.map((name) => ({ ...example, query: { ...unfiltered, [name]: ids[name] } })),
  ];
}

test('every route, called by every kind of caller', async (t) => {
  const { app, platform, ids, callers, hiddenFrom } = await arrange(t);
  const routes = await routeTable(platform);
  const readRows = await rowReader(platform.db);
  const call = (who, route, request = exampleRequest(route, ids)) =>
    send(app, callers[who], route, request);
  const openTo = (who) =>
    routes.filter(({ access }) => access !== 'public' && LET_IN[access].includes(who));

  await t.test('states its rule', () => {
    assert.ok(routes.length > 50);
    for (const { name, access, schema } of routes) {
      assert.ok(access in LET_IN, `${name} has no stated rule in config.access`);
      assert.ok(schema.summary, `${name} has no summary`);
      if (access !== 'operator') assert.match(name, OPEN_BEYOND_OPERATORS[access]);
    }
  });

  await t.test('refuses those whom the rule leaves out, and changes nothing', async () => {
    const before = await readRows();
    for (const route of routes) {
      for (const who of LET_IN.public.filter((each) => !LET_IN[route.access].includes(each))) {
        const { statusCode } = await call(who, route);
        assert.equal(statusCode, who === 'nobody' ? 401 : 403, `${route.name} as ${who}`);
      }
    }
    assertSameRows(await readRows(), before);
  });

  for (const [who, secrets] of Object.entries(hiddenFrom)) {
    await t.test(`neither shows nor changes another's records as ${who}`, async () => {
      const guardedRows = async () => (await readRows()).filter(mentioning(secrets));
      const before = await guardedRows();
      for (const route of openTo(who)) {
        for (const request of requestsFor(route, ids)) {
          const { statusCode, body } = await call(who, route, request);
          const context = `${route.name} ${JSON.stringify(request.query)} gave ${statusCode} ${body}`;
          if (route.path.includes(':')) assert.equal(statusCode, 404, context);
          if (route.path === '/readings') assert.ok([403, 404].includes(statusCode), context);
          assert.ok(statusCode < 500 && !mentioning(secrets)(body), context);
        }
      }
      assertSameRows(await guardedRows(), before);
    });
  }

  await t.test('hides a draft bill from its own tenant', async () => {
    for (const path of [`/bills/${ids.billId}`, `/bills/${ids.billId}/pdf`]) {
      assert.equal((await callers.tenant.get(path)).status, 404);
    }
  });

  // Last, as it changes things. It shows that the refusals above were of requests that can work.
  await t.test('lets the owner in', async () => {
    for (const who of ['gateway', 'tenant', 'operator']) {
      for (const route of openTo(who)) {
        const { statusCode, body } = await call(who, route);
        const fits = route.method === 'GET' ? /200/ : /20.|400|409/;
        assert.match(`${statusCode}`, fits, `${route.name} as ${who} gave ${statusCode} ${body}`);
      }
    }
  });
});
