import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { Kysely, Migrator, sql } from 'kysely';
import { up } from '../db/migrations/001-estate.js';
import { openDatabase, sqliteFileIn } from '../db/openDatabase.js';
import { sqliteDialect } from '../db/sqliteDialect.js';
import { applySetup } from '../estate/applySetup.js';
import { harbour } from '../testing/harbour.js';
import { hostedSignIn } from '../testing/hostedSignIn.js';
import { testInstallation } from '../testing/installation.js';
import { testApi } from '../testing/testApi.js';
import { restore } from './restore.js';
import { allRows, assertSameRows } from './testing/allRows.js';
import { NOW } from './testing/busyHarbour.js';
import { approvalOf, bodyOf } from './testing/steadyHarbour.js';
import { STORED_FOLDER, STORED_PASSWORD } from './testing/storedDatabases.js';

async function unpack(t, name) {
  const dataDir = path.join((await testInstallation(t, { sqlite: true })).folder, 'stored');
  await mkdir(dataDir);
  await writeFile(
    sqliteFileIn(dataDir),
    gunzipSync(await readFile(path.join(STORED_FOLDER, name))),
  );
  return dataDir;
}

async function schemaIn(dataDir) {
  const db = await openDatabase({ dataDir });
  const { rows } = await sql`select sql from sqlite_schema where sql is not null`.execute(db);
  await db.destroy();
  return rows.map((row) => row.sql);
}

/** What was stored can be read, and the work in hand can be finished. */
async function assertCarriesOn({ app, setUp }) {
  const credentials = { email: 'operator@harbour.example', password: STORED_PASSWORD };
  assert.equal((await hostedSignIn(app).submit(credentials)).statusCode, 303);
  const organisation = await setUp({ organisation: { ref: 'harbour' } });
  const [operator, tenant] = [
    await organisation.operator(),
    await organisation.tenant('chandlery'),
  ];

  const gateway = await organisation.gateway('north');
  const readings = [{ serial: 'E-2', at: '2020-03-02T00:00:00Z', register: 1464 }];
  await bodyOf(gateway.post('/ingest', { readings }));
  const range = `meterId=${(await organisation.meter('E-2')).id}&from=2020-01-01&to=2020-03-31`;
  const { items: months } = await bodyOf(operator.get(`/readings?interval=month&${range}`));
  assert.deepEqual(
    months.map(({ value }) => value),
    [744, 696, 24],
  );

  const draft = await bodyOf(operator.post('/billing-runs', { period: '2020-02' }));
  await bodyOf(operator.post(`/billing-runs/${draft.id}/approve`, approvalOf(draft)));
  await bodyOf(operator.post(`/billing-runs/${draft.id}/publish`));
  const { items: bills } = await bodyOf(tenant.get('/bills'));
  assert.deepEqual(
    bills.map(({ number, total }) => `${number} ${total}`),
    ['INV-0004 169', 'INV-0002 186'],
  );
  assert.match(`${await bodyOf(tenant.get(`/bills/${bills[1].id}/pdf`))}`, /^%PDF/);
  assert.equal((await bodyOf(operator.get('/alarms'))).items[0].name, 'High load');
}

for (const name of readdirSync(STORED_FOLDER)) {
  test(`${name} migrates to the same schema as a new database, and carries on`, async (t) => {
    const dataDir = await unpack(t, name);
    // A difference means that a released migration was edited. Add a new one instead.
    assertSameRows(await schemaIn(dataDir), await schemaIn(null));
    await assertCarriesOn(await testApi(t, { now: NOW, settings: { dataDir, databaseUrl: null } }));
  });

  test(`${name} restores as a backup, and carries on`, async (t) => {
    const api = await testApi(t, { now: NOW });
    await restore(api.platform, sqliteFileIn(await unpack(t, name)));
    await assertCarriesOn(api);
  });
}

test('a backup that lacks later migrations is restored without being changed', async (t) => {
  const { platform, folder } = await testInstallation(t);
  const file = path.join(folder, 'old.sqlite');
  const old = new Kysely({ dialect: sqliteDialect(file) });
  const migrations = { '001-estate': { up: (db) => up(db, { blob: 'blob' }) } };
  await new Migrator({ db: old, provider: { getMigrations: () => migrations } }).migrateUp();
  const organisation = { id: 'first', ref: 'harbour', name: 'Harbour', currency: 'GBP' };
  await old.insertInto('organisations').values(organisation).execute();
  await old.destroy();
  const bytes = await readFile(file);

  await restore(platform, file);
  assert.equal((await platform.estates.get('first')).organisation.name, 'Harbour');
  assert.ok(bytes.equals(await readFile(file)));
});

test('a database from a newer version is refused untouched', async (t) => {
  const { platform, emc } = await testInstallation(t);
  await applySetup(platform, harbour());
  const later = { name: '999-later', timestamp: '2099-01-01T00:00:00.000Z' };
  await platform.db.insertInto('kysely_migration').values(later).execute();
  const before = await allRows(platform.db);

  const answers = await Promise.all([emc('serve', '--port', '0'), emc('key', '--site', 'north')]);
  for (const { status, stderr } of answers) {
    assert.equal(status, 1);
    assert.match(stderr, /written by a newer version of emc/);
  }
  assertSameRows(await allRows(platform.db), before);
});
