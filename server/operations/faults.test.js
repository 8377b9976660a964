import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { test } from 'node:test';
import { sql } from 'kysely';
import { openDatabase } from '../db/openDatabase.js';
import { asOutage } from '../db/outages.js';
import { withLock } from '../db/transactions.js';
import { testInstallation } from '../testing/installation.js';
import { cableTo } from './testing/cable.js';
import { killRepeatedly } from './testing/killRounds.js';
import { approvalOf, bodyOf, steadyHarbour, steadyReadings } from './testing/steadyHarbour.js';

test('SIGKILL during ingest, Approve, Publish and Send loses nothing', async (t) => {
  const { outcomes, bills, mailed } = await killRepeatedly(await testInstallation(t), {
    kills: 4,
    tenants: 30,
  });
  assert.deepEqual(
    outcomes.map(({ step }) => step),
    ['ingest', 'approve', 'publish', 'send'],
  );
  assert.deepEqual([bills, mailed], [30, 30]);
});

/** Checks that writes are refused with `code` during an outage, and that the same ones work after. */
async function survives({ platform }, server, { code, begin, during, end }) {
  const { ingest, call } = await steadyHarbour(platform, 1);
  await bodyOf(ingest(server, steadyReadings('E-1', '2020-01')));
  const run = await bodyOf(call(server, '/billing-runs', { period: '2020-01' }));
  const february = steadyReadings('E-1', '2020-02');
  const write = async () => [
    await ingest(server, february),
    await call(server, `/billing-runs/${run.id}/approve`, approvalOf(run)),
  ];

  await begin();
  for (const { status, body } of await write()) assert.deepEqual([status, body.code], [503, code]);
  await during((path) => call(server, path));
  await end();

  const [stored, approved] = await write();
  assert.equal(stored.body.accepted, february.length);
  assert.equal(approved.body.status, 'reviewed');
}

const noPrlimit = spawnSync('prlimit', ['--version']).error && 'prlimit is not installed';

test('a full disk refuses writes, still reads, and recovers', { skip: noPrlimit }, async (t) => {
  const installation = await testInstallation(t, { sqlite: true });
  const server = await installation.serve();
  // With no room for any file to grow, every write fails as it would on a full disk.
  const limitFiles = (size) => spawnSync('prlimit', [`--pid=${server.pid}`, `--fsize=${size}:`]);
  await survives(installation, server, {
    code: 'storage_full',
    begin: () => limitFiles(0),
    during: (read) => bodyOf(read('/dashboard')),
    end: () => limitFiles('unlimited'),
  });
  assert.match(server.log(), /disk is full/);
});

const noPostgres = !process.env.TEST_DATABASE_URL && 'TEST_DATABASE_URL is not set';

for (const [fault, begin, end] of [
  ['goes away', 'cut', 'mend'],
  ['hangs', 'stall', 'resume'],
]) {
  test(`a database that ${fault} is a 503 until it is back`, { skip: noPostgres }, async (t) => {
    const installation = await testInstallation(t);
    const cable = await cableTo(t, installation.env.DATABASE_URL);
    const server = await installation.serve({ env: { DATABASE_URL: cable.url } });
    await survives(installation, server, {
      code: 'database_unavailable',
      begin: cable[begin],
      // Not 401, which would sign a phone out.
      during: async (read) => assert.equal((await read('/dashboard')).status, 503),
      end: cable[end],
    });
  });
}

test(
  'a transaction that times out is undone, and takes no later write with it',
  { skip: noPostgres },
  async (t) => {
    const { env, platform } = await testInstallation(t);
    const db = await openDatabase({ databaseUrl: env.DATABASE_URL, queryTimeoutMs: 1000 });
    const slow = withLock(db, 'undone', (trx) => sql`select pg_sleep(2.5)`.execute(trx));
    await assert.rejects(slow, (error) => asOutage(error).code === 'database_unavailable');
    await db.insertInto('locks').values({ name: 'kept' }).execute();
    await db.destroy();
    assert.deepEqual(await platform.db.selectFrom('locks').select('name').execute(), [
      { name: 'kept' },
    ]);
  },
);
