import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { testInstallation } from '../testing/installation.js';
import { testApi } from '../testing/testApi.js';
import { assertSameRows, rowReader } from './testing/allRows.js';
import { arbitraryRequest } from './testing/arbitraryRequests.js';
import { busyHarbour, NOW } from './testing/busyHarbour.js';
import { exampleRequest, routeTable, send } from './testing/routeTable.js';
import { steadyHarbour } from './testing/steadyHarbour.js';

// For a longer search: EMC_FUZZ_RUNS=1000 EMC_FUZZ_SEED=2 node --test server/operations/badInput.test.js
const SEARCH = {
  numRuns: Number(process.env.EMC_FUZZ_RUNS ?? 12),
  seed: Number(process.env.EMC_FUZZ_SEED ?? 1),
  // Requests change the data, so a smaller one would not meet the same state.
  endOnFailure: true,
};
const LARGEST_BODY = 16 * 1024 * 1024;

test('any request to any route', async (t) => {
  const api = await testApi(t, { now: NOW });
  const { app, platform } = api;
  const { ids, operator, tenant, gateway } = await busyHarbour(api);
  const routes = await routeTable(platform);
  const callersOf = ({ access }) =>
    ({ gateway: [gateway], member: [operator, tenant], tenant: [tenant] })[access] ?? [operator];
  // A refused password is counted on purpose.
  const readRows = await rowReader(platform.db, { except: ['attempts'] });

  await t.test('is refused unread past the limit of its body', async () => {
    for (const route of routes.filter(({ method }) => method !== 'GET')) {
      const request = { ...exampleRequest(route, ids), body: {} };
      // It claims a size that it never sends, so only a refusal by the header can answer 413.
      const claim = { 'content-length': LARGEST_BODY + 1 };
      const { statusCode } = await send(app, callersOf(route)[0], route, request, claim);
      assert.equal(statusCode, 413, route.name);
    }
  });

  for (const route of routes) {
    await t.test(`${route.name} gives no 5xx, and writes nothing when it refuses`, async () => {
      const writes = route.method !== 'GET';
      let rows = writes && (await readRows());
      async function check(caller, request) {
        const { statusCode, body } = await send(app, caller, route, request);
        assert.ok(statusCode < 500, `${statusCode} ${body} ${platform.logged.at(-1)}`);
        if (!writes) return;
        const before = rows;
        rows = await readRows();
        if (statusCode >= 400) assertSameRows(rows, before);
      }
      const caller = fc.constantFrom(...callersOf(route).keys());
      const holds = fc.asyncProperty(caller, arbitraryRequest(route, ids), (index, request) =>
        check(callersOf(route)[index], request),
      );
      await fc.assert(holds, { ...SEARCH, includeErrorInReport: true });
    });
  }

  await t.test('leaves data that every list can still show', async () => {
    for (const route of routes.filter(({ method }) => method === 'GET')) {
      const { statusCode } = await send(app, operator, route, exampleRequest(route, ids));
      assert.ok(statusCode < 500, `${route.name}: ${platform.logged.at(-1)}`);
    }
  });
});

test('a body that would swell when parsed is refused, by a server with little memory', async (t) => {
  const { platform, serve } = await testInstallation(t);
  const { key, call } = await steadyHarbour(platform, 1);
  const server = await serve({ env: { NODE_OPTIONS: '--max-old-space-size=150' } });
  for (const items of [`${'{},'.repeat(5e6)}{}`, '['.repeat(7e6) + ']'.repeat(7e6)]) {
    const { status } = await fetch(`${server.url}/api/ingest`, {
      method: 'POST',
      headers: { authorization: `Bearer ${key}`, 'content-type': 'application/json' },
      body: `{"readings": [${items}]}`,
    });
    assert.equal(status, 413);
  }
  assert.equal((await call(server, '/dashboard')).status, 200);
});
