// Adds a small database in the current format to those that every later version must still open.
// Run it for a release that has a new migration, and keep the files of earlier releases.
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { setPassword } from '../server/accounts/passwords.js';
import { backUp } from '../server/operations/backUp.js';
import { busyHarbour, NOW } from '../server/operations/testing/busyHarbour.js';
import { STORED_FOLDER, STORED_PASSWORD } from '../server/operations/testing/storedDatabases.js';
import { testApi } from '../server/testing/testApi.js';

const dataDir = mkdtempSync(path.join(tmpdir(), 'emc-'));
const cleanUps = [() => rmSync(dataDir, { recursive: true })];
try {
  const settings = { dataDir, databaseUrl: null };
  const api = await testApi({ after: (step) => cleanUps.unshift(step) }, { now: NOW, settings });
  const { operator } = await busyHarbour(api);
  await setPassword(api.platform, operator.user, STORED_PASSWORD);
  const { file } = await backUp(api.platform, path.join(dataDir, 'backup.sqlite'));

  const migrations = api.platform.db.selectFrom('kysely_migration').select('name');
  const latest = await migrations.orderBy('name', 'desc').executeTakeFirstOrThrow();
  const stored = path.join(STORED_FOLDER, `${latest.name}.sqlite.gz`);
  mkdirSync(STORED_FOLDER, { recursive: true });
  writeFileSync(stored, gzipSync(readFileSync(file), { level: 9 }));
  console.log(`Wrote ${path.relative('.', stored)}`);
} finally {
  for (const step of cleanUps) await step();
}
