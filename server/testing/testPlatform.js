import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { openPlatform } from '../platform.js';
import { settingsFrom } from '../settings.js';

async function administer(statement) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database: PostgreSQL where TEST_DATABASE_URL names a server, else SQLite in memory. */
export async function createTestDatabase() {
  if (!process.env.TEST_DATABASE_URL) {
    return { location: { databaseUrl: null, dataDir: null }, drop: async () => {} };
  }
  const name = `emc_test_${randomBytes(8).toString('hex')}`;
  await administer(`create database ${name}`);
  const url = new URL(process.env.TEST_DATABASE_URL);
  url.pathname = name;
  return {
    location: { databaseUrl: url.href, dataDir: null },
    drop: () => administer(`drop database ${name} with (force)`),
  };
}

/**
 * A real platform on an empty database, closed with the test. Its clock stands at `now` until
 * `platform.clock.set(iso)` or `.advance(ms)`; what it logs is in `platform.logged`.
 */
export async function testPlatform(t, { now = '2024-08-15T12:00:00Z', settings } = {}) {
  const { location, drop } = await createTestDatabase();
  let instant = Date.parse(now);
  const logged = [];
  const platform = await openPlatform(
    { ...settingsFrom({}), publicUrl: 'https://energy.example', ...location, ...settings },
    { now: () => instant, log: (message) => logged.push(message) },
  );
  t.after(() => platform.close().then(drop));
  const clock = {
    set: (iso) => (instant = Date.parse(iso)),
    advance: (ms) => (instant += ms),
  };
  return Object.assign(platform, { clock, logged });
}
