import assert from 'node:assert/strict';
import { readdir, readFile, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { sqliteFileIn } from '../db/openDatabase.js';
import { applySetup } from '../estate/applySetup.js';
import { harbour } from '../testing/harbour.js';
import { testInstallation } from '../testing/installation.js';
import { testApi } from '../testing/testApi.js';
import { backUp } from './backUp.js';
import { restore } from './restore.js';
import { allRows, assertSameRows } from './testing/allRows.js';
import { busyHarbour, NOW } from './testing/busyHarbour.js';
import { bodyOf } from './testing/steadyHarbour.js';

/** A busy organisation in a database that commands can reach too, and a name for its backup. */
async function busyInstallation(t, options) {
  const installation = await testInstallation(t, options);
  const { databaseUrl, dataDir } = installation.platform.settings;
  const api = await testApi(t, { now: NOW, settings: { databaseUrl, dataDir } });
  const file = path.join(installation.folder, 'backup.sqlite');
  return { ...installation, api, file, ...(await busyHarbour(api)) };
}

const ownedRows = ({ db }) => allRows(db, { except: ['locks', 'installation'] });

test('emc backup and emc restore move every row from SQLite to this database and back', async (t) => {
  const source = await busyInstallation(t, { sqlite: true });
  const [middle, last] = [await testInstallation(t), await testInstallation(t, { sqlite: true })];
  assert.deepEqual((await source.emc('backup', source.file, '--json')).json.organisations, [
    'harbour',
  ]);
  assert.equal((await stat(source.file)).mode & 0o777, 0o600);
  assert.match((await middle.emc('restore', source.file)).stdout, /Restored harbour/);
  assertSameRows(await allRows(middle.platform.db), await allRows(source.platform.db));

  await backUp(middle.platform, source.file, { force: true });
  await restore(last.platform, source.file);
  assertSameRows(await allRows(last.platform.db), await allRows(source.platform.db));
  assert.deepEqual((await readdir(source.folder)).sort(), ['backup.sqlite', 'data']);
});

test('one organisation is backed up alone, and joins another in its database', async (t) => {
  const source = await busyInstallation(t);
  const expected = await ownedRows(source.platform);
  const mall = await busyHarbour(source.api, 'mall');
  await backUp(source.platform, source.file, { org: 'harbour' });
  assert.ok(!(await readFile(source.file)).includes(mall.ids.meterId));

  const target = await testInstallation(t);
  await applySetup(target.platform, harbour({ ref: 'office' }));
  expected.push(...(await ownedRows(target.platform)));
  await restore(target.platform, source.file);
  assertSameRows(await ownedRows(target.platform), expected);
});

test('a backup holds one moment, while writes go on', async (t) => {
  const { platform, file, gateway } = await busyInstallation(t);
  const before = await ownedRows(platform);
  const readings = [{ serial: 'E-2', at: '2020-03-14T00:00:00Z', register: 2000 }];
  // Lands after the first table has been copied and before the readings have.
  let writing;
  const onProgress = () => (writing ??= bodyOf(gateway.post('/ingest', { readings })));
  await backUp(platform, file, { org: 'harbour', onProgress });
  assert.equal((await writing).accepted, 1);

  const target = await testInstallation(t);
  await restore(target.platform, file);
  assertSameRows(await ownedRows(target.platform), before);
});

test('restoring over an organisation needs --replace, which a running server sees', async (t) => {
  const { platform, api, file, operator, gateway, ids } = await busyInstallation(t);
  const mall = await busyHarbour(api, 'mall');
  await backUp(platform, file);
  const change = async (name, power) => {
    await api.setUp({ organisation: { ref: 'harbour' }, sites: [{ ref: 'north', name }] });
    await gateway.post('/ingest', { readings: [{ serial: 'E-2', at: NOW, power }] });
  };
  const shown = async () => {
    const { liveKw, sites } = await bodyOf(operator.get('/dashboard'));
    return [sites[0].name, liveKw];
  };
  await change('Renamed', 5);
  await mall.operator.delete(`/alarm-rules/${mall.ids.ruleId}`);
  assert.deepEqual(await shown(), ['Renamed', 85]);

  await assert.rejects(restore(platform, file), /already holds (harbour, mall|mall, harbour)/);
  await restore(platform, file, { org: 'harbour', replace: true });
  // As many changes again, so that a count of them would look unchanged.
  await change('Renamed again', 7);
  assert.deepEqual(await shown(), ['Renamed again', 87]);
  assert.equal((await operator.get(`/bills/${ids.issuedBillId}`)).body.number, 'INV-0002');
  assert.deepEqual((await mall.operator.get('/alarm-rules')).body.items, []);
});

test('what cannot be done is refused, and changes nothing', async (t) => {
  const source = await busyInstallation(t, { sqlite: true });
  const { platform: target } = await testInstallation(t);
  const { file, folder } = source;
  await assert.rejects(backUp(target, file), /holds no organisation/);
  await backUp(source.platform, file);
  const whole = await readFile(file);
  await assert.rejects(backUp(source.platform, file), /exists/);
  const live = sqliteFileIn(source.env.EMC_DATA);
  await assert.rejects(backUp(source.platform, live, { force: true }), /the database itself/);
  await assert.rejects(restore(target, file, { org: 'mall' }), /only: harbour/);
  await assert.rejects(restore(target, path.join(folder, 'absent')), /no such file/);

  const edited = (statement) => new Database(whole).exec(statement).serialize();
  for (const [bytes, refusal] of [
    ['some text', /is damaged/],
    [whole.subarray(0, whole.length / 2), /is damaged/],
    [edited("insert into kysely_migration values ('999-later', '')"), /newer version/],
    // Fails part of the way through.
    [edited('pragma foreign_keys = off; delete from tenants'), /foreign key/i],
  ]) {
    await writeFile(file, bytes);
    await assert.rejects(restore(target, file), refusal);
  }
  assert.deepEqual(await allRows(target.db), []);
});
